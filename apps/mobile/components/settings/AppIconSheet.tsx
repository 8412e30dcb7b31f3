import { useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import { OptionCards } from '@/components/paywall/OptionCards';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { APP_ICONS, type AppIcon } from '@/constants/appIcons';
import { colors } from '@/constants/colors';
import { radius, size } from '@/constants/spacing';
import { useAppIcon } from '@/hooks/useAppIcon';
import { showAppIcon } from '@/lib/device/appIcon';
import { changePreferences } from '@/lib/preferences';

export function AppIconSheet({ onClose }: { onClose: () => void }) {
  const [isRefused, setIsRefused] = useState(false);

  async function choose(icon: AppIcon) {
    const isShown = await showAppIcon(icon);
    setIsRefused(!isShown);
    if (isShown) changePreferences({ icon_id: icon.id });
  }

  return (
    <Sheet title="App icon" onClose={onClose}>
      {Platform.OS === 'web' && <AppText tone="muted">In a browser, this is the icon on the tab.</AppText>}
      {isRefused && (
        <Notice
          title="The icon can't be changed here"
          text="It takes the installed app, not Expo Go, on a phone that allows it."
        />
      )}
      <OptionCards
        label="App icon"
        options={APP_ICONS}
        chosenId={useAppIcon().id}
        pictureOf={({ picture }) => <Image aria-hidden source={picture} style={styles.icon} />}
        onChoose={choose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: size.addButton,
    height: size.addButton,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.thumb,
  },
});

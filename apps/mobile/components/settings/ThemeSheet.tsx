import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { OptionCards } from '@/components/paywall/OptionCards';
import { Sheet } from '@/components/ui/Sheet';
import { THEMES } from '@/constants/colors';
import { radius, size } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { changePreferences } from '@/lib/preferences';

export function ThemeSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Theme" onClose={onClose}>
      <OptionCards
        label="Theme"
        options={THEMES}
        chosenId={useTheme().id}
        pictureOf={({ accent, glow }) => (
          <LinearGradient
            colors={[accent, glow]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.swatch}
          />
        )}
        onChoose={({ id }) => changePreferences({ theme_id: id })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: { width: size.touch, height: size.touch, borderRadius: radius.pill },
});

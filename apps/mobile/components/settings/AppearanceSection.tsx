import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useReducedMotion } from 'react-native-reanimated';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useAppIcon } from '@/hooks/useAppIcon';
import { useTheme } from '@/hooks/useTheme';
import { changePreferences } from '@/lib/preferences';
import { useIsPremium, usePreferences } from '@/lib/stores/account';
import { AppIconSheet } from './AppIconSheet';
import { SheetRow } from './SheetRow';
import { ThemeSheet } from './ThemeSheet';

export function AppearanceSection() {
  const theme = useTheme();
  const icon = useAppIcon();
  return (
    <Section title="Appearance">
      <RowsCard>
        <SheetRow
          glyph={Palette}
          title="Theme"
          value={theme.name}
          sheet={(close) => <ThemeSheet onClose={close} />}
        />
        <SheetRow
          glyph={LayoutGrid}
          title="App icon"
          value={icon.name}
          sheet={(close) => <AppIconSheet onClose={close} />}
        />
        <AnimatedBackgroundRow />
      </RowsCard>
    </Section>
  );
}

function AnimatedBackgroundRow() {
  const openPaywall = useOpenPaywall();
  const isPremium = useIsPremium();
  const isStill = useReducedMotion();
  const title = 'Animated background';
  const toggle = (
    <Toggle
      label={title}
      hidesLabel
      isOn={usePreferences().animated_bg}
      onChange={(animated_bg) =>
        isPremium
          ? changePreferences({ animated_bg })
          : openPaywall('background', () => changePreferences({ animated_bg }))
      }
    />
  );
  const stillness = isStill ? 'Still while your device reduces motion' : undefined;
  return (
    <ListRow
      glyph={Sparkles}
      title={title}
      detail={isPremium ? stillness : 'With premium'}
      trailing={toggle}
    />
  );
}

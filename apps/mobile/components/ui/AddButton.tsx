import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { useTabBarTop } from './Screen';
import { Touchable } from './Touchable';

/** What a list adds at its foot to scroll clear of the button. */
export const ADD_BUTTON_ROOM = size.addButton + space.md;

/** Floats over a tab. It is at the right, and a card's price is at the left. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { accent } = useTheme();
  const bottom = useTabBarTop() + space.md;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.circle, { bottom, backgroundColor: accent }]}
    >
      <Plus aria-hidden size={space.xl} color={colors.canvas} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    right: space.lg,
    width: size.addButton,
    height: size.addButton,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: [{ offsetX: 0, offsetY: space.xs, blurRadius: space.lg, color: colors.scrim }],
  },
});

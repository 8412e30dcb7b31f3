import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Reanimated skips these by itself when the system asks for reduced motion. */
export const timing = {
  quick: { duration: 150, easing },
  settle: { duration: 260, easing },
  drift: { duration: 9000, easing: Easing.inOut(Easing.sin) },
} as const;

export const press = { opacity: 0.82, scale: 0.975 } as const;
export const DISABLED_OPACITY = 0.45;

/** A flick counts for as far as it would carry in this time. */
export const FLICK_SECONDS = 0.15;

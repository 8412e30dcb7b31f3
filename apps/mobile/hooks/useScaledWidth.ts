import { useWindowDimensions } from 'react-native';
import { scalable } from '@/constants/typography';

/** A width that grows with the reader's text size, so that a row wraps before a word has to break. */
export const useScaledWidth = (points: number): number => scalable(points * useWindowDimensions().fontScale);

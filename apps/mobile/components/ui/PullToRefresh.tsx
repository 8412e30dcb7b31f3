import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

/** For a list's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps) {
  const { accent } = useTheme();
  return (
    <RefreshControl {...props} tintColor={accent} colors={[accent]} progressBackgroundColor={colors.raised} />
  );
}

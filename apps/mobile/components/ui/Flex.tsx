import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}

import { findAirport } from '@fpt/core/airports';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, withOpacity } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { landPath } from '@/lib/map/land';
import { drawRoute } from '@/lib/map/route';

export interface RouteMapProps {
  origin: string;
  dest: string;
  width: number;
  height: number;
  /** The heights that text takes at the top and at the foot. The route goes between them. */
  above: number;
  below: number;
}

/** Room around the route for its dots. */
const INSET = space.md;
/** With any less the globe would shrink to a dot, so a short card may show only the land. */
const LEAST_ROOM = 72;

/** A route on the globe's coastlines, as a backdrop. */
export const RouteMap = memo(function RouteMap({ origin, dest, width, height, above, below }: RouteMapProps) {
  const { accent } = useTheme();
  const start = findAirport(origin);
  const end = findAirport(dest);
  if (!start || !end) return null;
  const gap = height - above - below;
  const room = Math.max(gap - 2 * INSET, LEAST_ROOM);
  const stage = { top: above + (gap - room) / 2, width: width - 8 * INSET, height: room };
  const { view, top, from, to, line } = drawRoute(start, end, { width, height }, stage);
  const clearsTheText = Math.abs(to.y - from.y) + INSET <= gap;
  return (
    <View aria-hidden testID="route-map" style={styles.backdrop}>
      <Svg width={width} height={height} viewBox={`0 ${top} ${width} ${height}`}>
        <Path
          d={landPath(view)}
          fill={withOpacity(colors.text, 0.07)}
          stroke={withOpacity(colors.text, 0.14)}
          strokeWidth={0.5}
        />
        {clearsTheText && (
          <>
            <Path d={line} stroke={accent} strokeWidth={size.chartLine} strokeLinecap="round" fill="none" />
            <Circle
              cx={from.x}
              cy={from.y}
              r={size.dot / 2}
              fill={colors.canvas}
              stroke={accent}
              strokeWidth={size.chartLine}
            />
            <Circle cx={to.x} cy={to.y} r={space.md} fill={withOpacity(accent, 0.25)} />
            <Circle cx={to.x} cy={to.y} r={size.dot / 2 + 1} fill={accent} />
          </>
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' } });

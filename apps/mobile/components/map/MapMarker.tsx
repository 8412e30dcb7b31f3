import { StyleSheet, View } from 'react-native';
import { CappedText } from '@/components/ui/CappedText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { isCluster, MARKER_HEIGHT, markerLabel, type Marker } from '@/lib/map/markers';

/** A marker's room is fixed, so its text can grow only a little. */
const ONE_LINE = { numberOfLines: 1, mostGrowth: 1.2 };

interface Props extends Pick<TouchableProps, 'onPress' | 'wasDragged'> {
  marker: Marker;
  isNamed: boolean;
}

export function MapMarker({ marker, isNamed, ...touch }: Props) {
  const { accent } = useTheme();
  const { x, y, width, sites } = marker;
  const { code, city, scheduled } = sites[0].airport;
  return (
    <Touchable
      aria-label={markerLabel(marker)}
      {...touch}
      style={[styles.marker, { left: x - width / 2, top: y - MARKER_HEIGHT / 2, width }]}
    >
      {isCluster(marker) ? (
        <View style={[styles.cluster, { borderColor: accent }]}>
          <CappedText variant="cellPrice" {...ONE_LINE}>
            {sites.length}
          </CappedText>
        </View>
      ) : (
        <View style={[styles.pin, { backgroundColor: scheduled ? accent : colors.muted }]}>
          <CappedText variant="tag" style={styles.code} {...ONE_LINE}>
            {code}
          </CappedText>
        </View>
      )}
      <CappedText variant="tag" centered style={[styles.city, { width: 2 * width }]} {...ONE_LINE}>
        {isNamed ? city : '\u00a0'}
      </CappedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    height: MARKER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cluster: {
    minWidth: size.iconWell,
    minHeight: size.iconWell,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: size.chipOutline,
    backgroundColor: colors.glass,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.pill },
  code: { color: colors.canvas },
  // A marker's width is an estimate, so its name may run past it.
  city: { maxWidth: '200%', flexShrink: 0, pointerEvents: 'none' },
});

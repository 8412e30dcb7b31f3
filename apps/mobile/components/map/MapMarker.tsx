import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { MARKER_SIZE, markerLabel, type Marker } from '@/lib/map/markers';

/** A marker's room is fixed, so its text can grow only a little. */
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

export function MapMarker({ marker, onPress }: { marker: Marker; onPress: () => void }) {
  const { accent } = useTheme();
  const { x, y, sites } = marker;
  const { code, city, scheduled } = sites[0].airport;
  return (
    <Touchable
      aria-label={markerLabel(marker)}
      onPress={onPress}
      style={[styles.marker, { left: x, top: y }]}
    >
      {sites.length > 1 ? (
        <View style={[styles.cluster, { borderColor: accent }]}>
          <AppText variant="cellPrice" {...ONE_LINE}>
            {sites.length}
          </AppText>
        </View>
      ) : (
        <View style={[styles.pin, { backgroundColor: scheduled ? accent : colors.muted }]}>
          <AppText variant="tag" style={styles.code} {...ONE_LINE}>
            {code}
          </AppText>
        </View>
      )}
      <AppText variant="tag" style={styles.city} {...ONE_LINE}>
        {city}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: {
    ...MARKER_SIZE,
    position: 'absolute',
    marginLeft: -MARKER_SIZE.width / 2,
    marginTop: -MARKER_SIZE.height / 2,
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
  city: { maxWidth: '100%' },
});

import { getLocales } from 'expo-localization';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { colors } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { useMapCamera } from '@/hooks/useMapCamera';
import { countEvent } from '@/lib/analytics';
import { MAX_ZOOM } from '@/lib/map/camera';
import { landPath } from '@/lib/map/land';
import { cameraInto, hasRoomForName, isCluster, markersIn, type Marker } from '@/lib/map/markers';
import { viewOf, type Size } from '@/lib/map/projection';
import { startingCamera } from '@/lib/map/start';
import { usePreferences } from '@/lib/stores/account';
import { MapMarker } from './MapMarker';

export interface AirportMapProps {
  onPick: (code: string) => void;
}

/** A globe of every airport, which fills its parent and starts near home. */
export function AirportMap({ onPick }: AirportMapProps) {
  const home = usePreferences().home_airport_code;
  const [start] = useState(() => startingCamera(home, getLocales()[0].regionCode));
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const { camera, isGliding, gesture, wasDragged, glideTo, zoomBy } = useMapCamera(start, frame);
  const view = viewOf(camera, frame);
  useEffect(() => countEvent('screen_view', 'map'), []);

  function press(marker: Marker) {
    if (isCluster(marker)) return glideTo(cameraInto(marker, camera, frame));
    countEvent('map_airport_picked');
    onPick(marker.sites[0].airport.code);
  }

  return (
    <Column fill>
      <GestureDetector gesture={gesture}>
        <View
          role="group"
          aria-label="Airport map"
          aria-busy={isGliding}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={styles.map}
        >
          <View aria-hidden style={styles.globe}>
            <Svg width={frame.width} height={frame.height}>
              <Circle cx={frame.width / 2} cy={frame.height / 2} r={view.radius} fill={colors.field} />
              <Path d={landPath(view)} fill={colors.thumb} stroke={colors.faint} strokeWidth={0.5} />
            </Svg>
          </View>
          {markersIn(view).map((marker) => (
            <MapMarker
              key={marker.sites[0].airport.code}
              marker={marker}
              isNamed={hasRoomForName(marker, frame)}
              onPress={() => press(marker)}
              wasDragged={wasDragged}
            />
          ))}
        </View>
      </GestureDetector>
      <Row>
        <AppText variant="secondary" style={styles.hint}>
          Drag to turn the globe. Tap a code to pick it.
        </AppText>
        <IconButton glyph={Minus} label="Zoom out" disabled={camera.zoom <= 0} onPress={() => zoomBy(-1)} />
        <IconButton
          glyph={Plus}
          label="Zoom in"
          disabled={camera.zoom >= MAX_ZOOM}
          onPress={() => zoomBy(1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', marginHorizontal: -space.lg, backgroundColor: colors.canvas },
  globe: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hint: { flex: 1 },
});

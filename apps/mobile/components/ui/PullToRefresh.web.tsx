import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type RefreshControlProps } from 'react-native';
import { size } from '@/constants/spacing';
import { IconWell } from './Icon';

const fingerY = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches[0]?.pageY ?? 0;

/** The web's RefreshControl does nothing, so this follows the finger itself. The list is its child. */
export function PullToRefresh({ onRefresh, style, children }: RefreshControlProps) {
  const startY = useRef<number | null>(null);
  const [pulled, setPulled] = useState(0);
  const isFarEnough = pulled >= size.drag;

  function start(event: GestureResponderEvent) {
    const list = (event.currentTarget as unknown as HTMLElement).firstElementChild;
    // A sheet opened from the list sends its touches through here too.
    const isOnList = list?.contains(event.target as unknown as Node);
    startY.current = isOnList && list && list.scrollTop <= 0 ? fingerY(event) : null;
  }
  function follow(event: GestureResponderEvent) {
    if (startY.current !== null) setPulled(Math.min(Math.max(fingerY(event) - startY.current, 0), size.drag));
  }
  function release() {
    if (isFarEnough) onRefresh?.();
    setPulled(0);
  }

  return (
    <View
      style={style}
      onTouchStart={start}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {pulled > 0 && (
        <View style={[styles.mark, { top: pulled / 2, opacity: pulled / size.drag }]}>
          <IconWell glyph={RefreshCw} tone={isFarEnough ? 'accent' : undefined} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});

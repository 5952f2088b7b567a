import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { noteTouch, useShield } from '@/store/tap-guard.store';

const DOUBLE_TAP_MS = 500;
const REACH = 40;

const styles = StyleSheet.create({
  window: { flex: 1 },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH, userSelect: 'none' },
});

function Shield(): ReactElement | null {
  const { spot } = useShield();
  // The time runs from when the change is drawn, which on a slow phone is long after the tap.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useShield.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: spot.x, top: spot.y }]}
    />
  );
}

function observe({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  noteTouch({ x: pageX, y: pageY });
  return false;
}

/** Fills a window, and keeps the second tap of a double tap off whatever the first one brought there. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.window} onStartShouldSetResponderCapture={observe}>
      {children}
      <Shield />
    </View>
  );
}

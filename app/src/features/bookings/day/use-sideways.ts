import { minutesOf } from '@resource-booking/domain/calendar';
import { useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Animated, Platform, type ScrollView, type ScrollViewProps } from 'react-native';
import { serverNow } from '@/store/clock.store';
import type { Axis } from './grid-layout';
import type { GridScale } from './grid-scale';

const MORNING = minutesOf('08:00');

interface Sideways {
  /** For the view that holds the rows. */
  scroller: Pick<ScrollViewProps, 'contentOffset' | 'onScroll'> & { ref: RefObject<ScrollView | null> };
  scrolled: Animated.Value;
  /** Moves by as many whole hours as are in view. */
  turn: (direction: -1 | 1) => void;
}

/** Today opens on the present hour, and another day on its morning. */
function openingOffset(axis: Axis | undefined, { place, fullWidth, viewWidth }: GridScale): number {
  const now = serverNow();
  const hour =
    axis?.hours.find(({ start, end }) => start <= now && now < end) ??
    axis?.hours.find(({ time }) => minutesOf(time) >= MORNING);
  return hour ? Math.min(place(hour).left, fullWidth - viewWidth) : 0;
}

/** The grid's place along its hours. Days with the same hours keep it, so that evenings can be compared. */
export function useSideways(axis: Axis | undefined, scale: GridScale): Sideways {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrolled] = useState(() => new Animated.Value(0));
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
      }),
    [scrolled],
  );

  const hours = axis?.hours.map(({ time }) => time).join();
  const [opening, setOpening] = useState({ hours, at: { x: openingOffset(axis, scale), y: 0 } });
  if (hours !== opening.hours) setOpening({ hours, at: { x: openingOffset(axis, scale), y: 0 } });
  useLayoutEffect(() => {
    const listener = scrolled.addListener(({ value }) => (offset.current = value));
    ref.current?.scrollTo({ ...opening.at, animated: false });
    scrolled.setValue(opening.at.x);
    return () => scrolled.removeListener(listener);
  }, [opening, scrolled]);

  return {
    scroller: { ref, onScroll, contentOffset: opening.at },
    scrolled,
    turn(direction) {
      const hoursInView = Math.max(1, Math.floor(scale.viewWidth / scale.hourWidth));
      ref.current?.scrollTo({ x: offset.current + direction * hoursInView * scale.hourWidth });
    },
  };
}

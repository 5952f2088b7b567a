import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useEntrance } from '@/hooks/use-entrance';

/** A view that springs up into place as it appears, from this far below. Give it a key to repeat that. */
export function SpringIn({ from = SPACE.l, style, ...rest }: ViewProps & { from?: number }): ReactElement {
  const translateY = useEntrance().interpolate({ inputRange: [0, 1], outputRange: [from, 0] });
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}

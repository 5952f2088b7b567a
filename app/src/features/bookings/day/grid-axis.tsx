import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Txt } from '@/components/base/txt';
import { RoundButton } from '@/components/controls/button';
import { SIZE, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import type { Axis } from './grid-layout';
import type { GridScale } from './grid-scale';

const useStyles = paletteStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    height: SIZE.target + 1,
    borderBottomWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.ground,
  },
  corner: { flexDirection: 'row' },
  window: { flex: 1, overflow: 'hidden' },
  hours: { flex: 1 },
  hour: {
    position: 'absolute',
    bottom: 0,
    padding: SPACE.xxs,
    borderLeftWidth: 1,
    borderColor: palette.lineStrong,
  },
}));

interface GridAxisProps {
  axis: Axis;
  scale: GridScale;
  /** How far the rows are scrolled sideways. */
  scrolled: Animated.Value;
  onTurn: (direction: -1 | 1) => void;
}

/** The hours above the rows. Its arrows are for a mouse, which cannot swipe. */
export function GridAxis({ axis, scale, scrolled, onTurn }: GridAxisProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[styles.corner, { width: scale.nameWidth }]}>
        {scale.fullWidth > scale.viewWidth && (
          <>
            <RoundButton
              repeats
              look="link"
              icon="chevron-back"
              label="Earlier hours"
              onPress={() => onTurn(-1)}
            />
            <RoundButton
              repeats
              look="link"
              icon="chevron-forward"
              label="Later hours"
              onPress={() => onTurn(1)}
            />
          </>
        )}
      </View>
      <View aria-hidden style={styles.window}>
        <Animated.View
          style={[
            styles.hours,
            { width: scale.fullWidth, transform: [{ translateX: Animated.multiply(scrolled, -1) }] },
          ]}
        >
          {axis.hours.map((hour) => (
            <View key={hour.start} style={[styles.hour, scale.place(hour)]}>
              <Txt as="tag" colour="soft">
                {hour.time}
              </Txt>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/base/icon';
import { CornerCount } from '@/components/content/pill';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { ROUND, SIZE, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';

const ICONS: Record<string, IconName> = {
  Bookings: 'calendar-outline',
  Resources: 'cube-outline',
  Capabilities: 'timer-outline',
  Organisation: 'business-outline',
};

const useStyles = paletteStyles((palette) => ({
  // A screen that takes the whole window leaves the tabs where they were.
  bar: { alignSelf: 'center', width: '100%', maxWidth: SIZE.column, padding: SPACE.s, paddingTop: 0 },
  capsule: {
    flexDirection: 'row',
    padding: SPACE.xxs,
    borderRadius: ROUND.full,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    backgroundColor: palette.card,
  },
  // Each tab takes its label's width and a share of the rest, so all four fit a 320-wide phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: ROUND.full,
  },
  open: { backgroundColor: palette.accent, paddingHorizontal: SPACE.xs },
  label: { fontSize: 11 },
}));

export function CapsuleTabs({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name, params }, index) => {
          const isOpen = index === state.index;
          const colour = isOpen ? 'onAccent' : 'muted';
          const waiting = Number(descriptors[key]?.options.tabBarBadge ?? 0);
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={isOpen}
              aria-label={waiting > 0 ? `${name}, ${waiting} waiting` : name}
              style={[styles.tab, isOpen && styles.open]}
              onPress={() => navigation.navigate(name, params)}
            >
              <Icon name={ICONS[name] ?? 'ellipse-outline'} colour={colour} />
              <Txt as="tag" colour={colour} numberOfLines={1} allowFontScaling={false} style={styles.label}>
                {name}
              </Txt>
              <CornerCount count={waiting} />
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

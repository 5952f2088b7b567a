import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/constants/theme';
import { shieldLastTap } from '@/store/tap-guard.store';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** A button that is meant to be tapped in quick succession, such as an arrow. */
  repeats?: boolean;
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

/** A browser presses a button with Space by itself, but not a chip or a tab. */
const spacePresses = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    onPress();
  },
});

/** Whatever can be tapped: big enough for a thumb, and dimmed while pressed. A button takes a double tap as one. */
export function Tap({ style, disabled, onPress, repeats, ...rest }: TapProps): ReactElement {
  const isButton = (rest.role ?? 'button') === 'button';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        if (isButton && !repeats) shieldLastTap();
        onPress();
      }}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
      {...(Platform.OS === 'web' && !isButton && !disabled && spacePresses(onPress))}
      {...rest}
    />
  );
}

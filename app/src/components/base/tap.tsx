import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/constants/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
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

/** Whatever can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Tap({ style, disabled, onPress, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
      {...(Platform.OS === 'web' &&
        rest.role &&
        rest.role !== 'button' &&
        !disabled &&
        spacePresses(onPress))}
      {...rest}
    />
  );
}

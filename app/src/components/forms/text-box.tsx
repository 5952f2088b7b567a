import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useFieldStyles } from './field';
import { Icon, type IconName } from '@/components/base/icon';
import { Tap } from '@/components/base/tap';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  isWrong?: boolean;
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.field - 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  reveal: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACE.s },
});

export function TextBox({
  label,
  icon,
  isWrong,
  secureTextEntry,
  onBlur,
  ...rest
}: TextBoxProps): ReactElement {
  const frame = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View
      style={[
        frame.box,
        isFocused && frame.focused,
        isWrong && frame.wrong,
        isFocused && isWrong && frame.focusedWrong,
      ]}
    >
      {icon && <Icon name={icon} colour="muted" size={18} />}
      <TextInput
        aria-label={label}
        aria-invalid={isWrong}
        secureTextEntry={secureTextEntry && !isRevealed}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: palette.ink }]}
        {...rest}
      />
      {secureTextEntry && (
        <Tap
          aria-label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setRevealed(!isRevealed)}
          style={styles.reveal}
        >
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} colour="muted" />
        </Tap>
      )}
    </View>
  );
}

export function SearchBox(
  props: Pick<TextBoxProps, 'label' | 'value' | 'onChangeText' | 'placeholder'>,
): ReactElement {
  return (
    <TextBox
      icon="search-outline"
      placeholder="Search"
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      {...props}
    />
  );
}

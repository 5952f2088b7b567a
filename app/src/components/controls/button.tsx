import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { ROUND, SIZE, SPACE, type Colour } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { useIsOffline } from '@/store/reach.store';
import { Icon, type IconName } from '@/components/base/icon';
import { Tap, type TapProps } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';

const INK = {
  strong: 'onAccent',
  danger: 'onAccent',
  quiet: 'ink',
  quietDanger: 'red',
  link: 'accent',
} satisfies Record<string, Colour>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof INK;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
  /** A fuller name for screen readers. It starts with the label. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

const useStyles = paletteStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: ROUND.card,
  },
  compact: { minHeight: SIZE.target },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: ROUND.full },
  strong: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.red },
  quiet: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.lineStrong },
  quietDanger: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.lineStrong },
  link: { minHeight: SIZE.target, paddingHorizontal: SPACE.s },
}));

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, look = 'strong', icon, compact, busy, disabled, writes, spoken, style } = props;
  const styles = useStyles();
  const palette = usePalette();
  const offline = useIsOffline();
  return (
    <Tap
      onPress={onPress}
      aria-label={spoken}
      aria-busy={busy}
      disabled={busy || disabled || (writes && offline)}
      style={[styles.button, styles[look], compact && styles.compact, busy && { opacity: 1 }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[INK[look]]} />}
      {icon && !busy && <Icon name={icon} colour={INK[look]} />}
      <Txt as="strong" colour={INK[look]} centred>
        {label}
      </Txt>
    </Tap>
  );
}

type RoundButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'look' | 'writes'> &
  Pick<TapProps, 'repeats' | 'disabled'> & { icon: IconName };

export function RoundButton({
  label,
  onPress,
  icon,
  look = 'quiet',
  writes,
  repeats,
  disabled,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const offline = useIsOffline();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      repeats={repeats}
      disabled={disabled || (writes && offline)}
      style={[styles.round, styles[look]]}
    >
      <Icon name={icon} colour={INK[look]} size={22} />
    </Tap>
  );
}

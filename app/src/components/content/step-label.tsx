import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ROUND } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { Icon } from '@/components/base/icon';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

interface StepLabelProps {
  number: number;
  title: string;
  state: 'done' | 'current' | 'later';
}

const useStyles = paletteStyles((palette) => ({
  disc: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ROUND.full,
    borderWidth: 1,
    borderColor: palette.accent,
  },
  done: {},
  current: { backgroundColor: palette.accent },
  later: { borderColor: palette.lineStrong },
}));

export function StepLabel({ number, title, state }: StepLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <View aria-hidden style={[styles.disc, styles[state]]}>
        {state === 'done' ? (
          <Icon name="checkmark" colour="accent" size={14} />
        ) : (
          <Txt as="tag" colour={state === 'current' ? 'onAccent' : 'muted'} allowFontScaling={false}>
            {number}
          </Txt>
        )}
      </View>
      <Txt as="cardTitle" level={2} colour={state === 'later' ? 'muted' : 'ink'}>
        {title}
      </Txt>
    </Row>
  );
}

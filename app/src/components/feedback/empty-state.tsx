import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from '@/components/controls/button';
import { IconTile, type IconName } from '@/components/base/icon';
import { Column } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: Tone;
  action?: ButtonProps;
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 340,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.s,
  },
  action: { marginTop: SPACE.s, paddingHorizontal: SPACE.xl },
});

export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="s" style={styles.box}>
      <IconTile round name={icon} tone={tone} size={72} />
      <Txt as="section" level={2} centred>
        {title}
      </Txt>
      <Txt colour="muted" centred>
        {hint}
      </Txt>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

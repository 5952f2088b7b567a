import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROUND, SPACE, tintOf } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

const ICONS = {
  accent: 'information-circle-outline',
  green: 'checkmark-circle-outline',
  amber: 'alert-circle-outline',
  red: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface CalloutProps {
  /** Without a text, nothing is drawn. */
  text: string | null | undefined;
  /** Red is a failure and amber a warning. Both are announced. */
  tone?: keyof typeof ICONS;
  /** Buttons, under the text. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  box: { padding: SPACE.m, borderRadius: ROUND.field },
  actions: { justifyContent: 'flex-end', marginBottom: -SPACE.s },
});

export function Callout({ text, tone = 'red', children }: CalloutProps): ReactElement | null {
  const palette = usePalette();
  const isAlert = tone === 'red' || tone === 'amber';
  useAnnouncement(isAlert && text ? text : undefined);
  if (!text) return null;
  return (
    <Column style={[styles.box, { backgroundColor: tintOf(palette, tone) }]}>
      <Row top>
        <Icon name={ICONS[tone]} colour={tone} size={22} />
        <Txt role={isAlert ? 'alert' : undefined} colour={tone === 'accent' ? 'ink' : tone}>
          {text}
        </Txt>
      </Row>
      {children && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

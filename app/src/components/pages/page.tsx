import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUND, SIZE, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { useStack } from '@/hooks/use-stack';
import { RoundButton } from '@/components/controls/button';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

const useStyles = paletteStyles((palette) => ({
  bar: { minHeight: SIZE.target + SPACE.xl, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  body: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xxs },
  scroller: { flex: 1 },
  dock: {
    flexShrink: 1,
    padding: SPACE.l,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.line,
    borderTopLeftRadius: ROUND.panel,
    borderTopRightRadius: ROUND.panel,
    backgroundColor: palette.card,
  },
}));

interface PageProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A bar over a screen's content, clear of the phone's home bar. */
export function BarPage({ bar, children }: { bar: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <Row gap="m" style={styles.bar}>
        {bar}
      </Row>
      {children}
    </Column>
  );
}

/** A screen above a home, with Back and a title. */
export function SubPage({ title, subtitle, action, children }: PageProps): ReactElement {
  const stack = useStack();
  const bar = (
    <>
      <RoundButton icon="arrow-back" label="Back" onPress={stack.goBack} />
      <Column fill>
        <Txt as="section" level={1}>
          {title}
        </Txt>
        {subtitle && (
          <Txt as="small" colour="muted" numberOfLines={1}>
            {subtitle}
          </Txt>
        )}
      </Column>
      {action}
    </>
  );
  return <BarPage bar={bar}>{children}</BarPage>;
}

export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action in view, above the keyboard. Its colour runs on under the home bar. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column gap="m" style={[useStyles().dock, { marginBottom: -bottom, paddingBottom: bottom + SPACE.l }]}>
      {children}
    </Column>
  );
}

/** The head of a tab: its title, a count and one round button. */
export function TabTitle({ title, subtitle, action }: Omit<PageProps, 'children'>): ReactElement {
  return (
    <Row>
      <Column fill>
        <Txt as="title" level={1}>
          {title}
        </Txt>
        {subtitle && <Txt colour="muted">{subtitle}</Txt>}
      </Column>
      {action}
    </Row>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="s">
      <Txt as="label" colour="soft" level={2}>
        {title}
      </Txt>
      {children}
    </Column>
  );
}

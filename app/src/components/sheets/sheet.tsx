import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUND, SIZE, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { Button, RoundButton, type ButtonProps } from '@/components/controls/button';
import { WriteStatus } from '@/components/feedback/write-status';
import type { WriteState } from '@/hooks/use-writer';
import { Row } from '@/components/base/layout';
import { SpringIn } from '@/components/base/spring-in';
import { TapGuard } from '@/components/base/tap-guard';
import { shieldLastTap } from '@/store/tap-guard.store';
import { Txt } from '@/components/base/txt';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Takes most of the screen, for content that scrolls by itself. */
  tall?: boolean;
}

const SLIDE = 360;

const useStyles = paletteStyles((palette) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    maxHeight: '88%',
    boxShadow: `0 0 0 1px ${palette.line}`,
    borderTopLeftRadius: ROUND.panel,
    borderTopRightRadius: ROUND.panel,
    backgroundColor: palette.card,
  },
  tall: { height: '88%' },
  head: { justifyContent: 'space-between', padding: SPACE.l },
  body: { gap: SPACE.l, padding: SPACE.l, paddingTop: 0 },
  answer: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
}));

function SheetBody({ title, onClose, children, tall }: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <SpringIn from={SLIDE} style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
        <Row style={styles.head}>
          <Txt as="section" level={2}>
            {title}
          </Txt>
          <RoundButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
      </SpringIn>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  // Opening, closing and turning to another question each put something new under the finger.
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, [props.title]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SafeAreaProvider>
        <TapGuard>
          <SheetBody {...props} />
        </TapGuard>
      </SafeAreaProvider>
    </Modal>
  );
}

interface QuestionProps extends Pick<SheetProps, 'title' | 'onClose'> {
  text?: string;
  children?: ReactNode;
  /** The write that the strong answer sends. While it is out or unknown, neither answer is offered. */
  write?: WriteState;
  /** What the quiet answer does, if more than closing. */
  onNo?: () => void;
  no: string;
  yes: ButtonProps;
}

/** A sheet with a quiet and a strong answer. */
export function QuestionSheet({
  title,
  text,
  children,
  write,
  onNo,
  no,
  yes,
  onClose,
}: QuestionProps): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose}>
      {text && <Txt colour="soft">{text}</Txt>}
      {children}
      {write && <WriteStatus write={write} />}
      <Row wrap>
        <Button
          label={no}
          look="quiet"
          disabled={write?.isBusy}
          onPress={onNo ?? onClose}
          style={styles.answer}
        />
        <Button writes={!!write} busy={write?.isBusy} {...yes} style={styles.answer} />
      </Row>
    </Sheet>
  );
}

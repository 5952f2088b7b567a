import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUND, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { paletteStyles } from '@/hooks/use-palette';
import { clearToast, useToast } from '@/store/toast.store';
import { Icon } from '@/components/base/icon';
import { Row } from '@/components/base/layout';
import { SpringIn } from '@/components/base/spring-in';
import { Txt } from '@/components/base/txt';

const SHOWN_MS = 5000;
const ABOVE_DOCK = 96;

const useStyles = paletteStyles((palette) => ({
  host: { position: 'absolute', left: SPACE.l, right: SPACE.l, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: ROUND.card,
    backgroundColor: palette.inverse,
  },
}));

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const message = useToast((state) => state.message);
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(clearToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.host, { bottom: bottom + ABOVE_DOCK }]}>
      {message && (
        <SpringIn key={message.text} style={styles.toast}>
          <Row>
            <Icon name={message.kind === 'done' ? 'checkmark-circle' : 'alert-circle'} colour="onInverse" />
            <Txt as="strong" colour="onInverse">
              {message.text}
            </Txt>
          </Row>
        </SpringIn>
      )}
    </View>
  );
}

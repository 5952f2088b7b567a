import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUND, SIZE, SPACE } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { RoundButton } from '@/components/controls/button';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

interface EntryPageProps {
  eyebrow: string;
  headline: string;
  onBack?: () => void;
  children: ReactNode;
}

const useStyles = paletteStyles((palette) => ({
  page: { flex: 1, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: ROUND.full, backgroundColor: palette.accent },
  large: { width: 320, height: 320, top: -120, right: -110, opacity: 0.1 },
  small: { width: 200, height: 200, top: -40, left: -110, opacity: 0.04 },
  content: { flexGrow: 1, gap: SPACE.l, paddingHorizontal: SPACE.xl },
  bar: { minHeight: SIZE.target, justifyContent: 'space-between' },
  mark: { width: 32, height: 32 },
  words: { paddingVertical: SPACE.s },
}));

function BrandMark(): ReactElement {
  return <Image aria-hidden source={require('@/assets/mark.png')} style={useStyles().mark} />;
}

/** The frame of every screen before a home: pale circles, an eyebrow and a headline. */
export function EntryPage({ eyebrow, headline, onBack, children }: EntryPageProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[palette.card, palette.ground]} style={styles.page}>
      <View style={[styles.circle, styles.large]} />
      <View style={[styles.circle, styles.small]} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: SPACE.l, paddingBottom: bottom + SPACE.xl }]}
      >
        <Row style={styles.bar}>
          {onBack && <RoundButton icon="arrow-back" label="Back" onPress={onBack} />}
          <Row>
            <BrandMark />
            <Txt as="cardTitle">Resource Booking</Txt>
          </Row>
        </Row>
        <Column gap="s" style={styles.words}>
          <Txt as="label" colour="accent">
            {eyebrow}
          </Txt>
          <Txt as="headline" level={1}>
            {headline}
          </Txt>
        </Column>
        {children}
      </ScrollView>
    </LinearGradient>
  );
}

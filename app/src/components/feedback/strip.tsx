import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/base/icon';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { SPACE, tintOf, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';

interface StripProps {
  icon: IconName;
  tone: Tone;
  text: string;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.l },
  text: { flex: 1, paddingVertical: SPACE.s },
});

/** A message across the top of the app, above whichever screen is open. */
export function Strip({ icon, tone, text, children }: StripProps): ReactElement {
  useAnnouncement(text);
  return (
    <Row style={[styles.strip, { backgroundColor: tintOf(usePalette(), tone) }]}>
      <Icon name={icon} colour={tone} size={18} />
      <Txt
        as={children ? 'strong' : 'tag'}
        colour={tone}
        role={tone === 'green' ? 'status' : 'alert'}
        style={styles.text}
      >
        {text}
      </Txt>
      {children}
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, tintOf } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { paletteStyles } from '@/hooks/use-palette';
import { useIsOffline } from '@/store/reach.store';
import { Icon } from '@/components/base/icon';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

const TEXT = 'You are offline. Booking and editing are paused.';

const useStyles = paletteStyles((palette) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
    backgroundColor: tintOf(palette, 'amber'),
  },
}));

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const offline = useIsOffline();
  useAnnouncement(offline ? TEXT : undefined);
  if (!offline) return null;
  return (
    <Row style={[styles.banner, { paddingTop: top + SPACE.s }]}>
      <Icon name="cloud-offline-outline" colour="amber" size={18} />
      <Txt as="tag" colour="amber" role="alert">
        {TEXT}
      </Txt>
    </Row>
  );
}

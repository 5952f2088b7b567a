import {
  NOTICE_TITLES,
  type BookingNotice,
  type NoticeKind,
} from '@resource-booking/domain/contract/notifications.contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/content/card';
import { IconTile, type IconName } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE, type Tone } from '@/constants/theme';
import { agoText } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';

const MARKS: Record<NoticeKind, { name: IconName; tone: Tone }> = {
  created: { name: 'checkmark-circle-outline', tone: 'green' },
  rescheduled: { name: 'swap-horizontal-outline', tone: 'accent' },
  cancelled: { name: 'close-circle-outline', tone: 'red' },
};

const DOT = 10;

const useStyles = paletteStyles((palette) => ({
  // Kept when the dot goes, so that the text does not move.
  margin: { width: DOT },
  dot: {
    height: DOT,
    marginTop: SPACE.xs,
    borderRadius: ROUND.full,
    backgroundColor: palette.accent,
  },
}));

export function NoticeCard({
  notice,
  now,
  onPress,
}: {
  notice: BookingNotice;
  now: number;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <Row top gap="m">
        <IconTile round {...MARKS[notice.kind]} />
        <Column fill gap="xxs">
          <Txt as="cardTitle">{NOTICE_TITLES[notice.kind]}</Txt>
          <Txt colour="soft">{notice.body}</Txt>
          {!!notice.reason && <Txt colour="soft">Reason: {notice.reason}</Txt>}
          <Txt as="small" colour="muted">
            {notice.actorName} · {agoText(Date.parse(notice.createdAt), now)}
          </Txt>
        </Column>
        <View style={styles.margin}>
          {!notice.read && <View role="img" aria-label="Unread" style={styles.dot} />}
        </View>
      </Row>
    </Card>
  );
}

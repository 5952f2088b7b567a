import type { BookingsChoice } from '@resource-booking/domain/contract/closures.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { CardList } from '@/components/content/card-list';
import { Button } from '@/components/controls/button';
import { WriteStatus } from '@/components/feedback/write-status';
import { Sheet } from '@/components/sheets/sheet';
import { SPACE } from '@/constants/theme';
import { countOf, dayText } from '@/core/wording';
import { BookingRow, underHeadings } from '@/features/bookings/day/booking-row';
import { useNow, useToday } from '@/hooks/use-now';
import type { WriteState } from '@/hooks/use-writer';
import { useBookingsInside } from '../api/closures.api';
import type { InsideQuestion } from '../hooks/use-closure-form';
import { insideText } from '../lib/closure-text';

interface InsideSheetProps extends InsideQuestion {
  editing: string | undefined;
  write: WriteState;
  onAnswer: (choice: BookingsChoice) => void;
  onClose: () => void;
}

const styles = StyleSheet.create({
  foot: { padding: SPACE.l, paddingTop: SPACE.s },
  answer: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});

/** Lists the bookings inside a closure, and saves it with the answer to what becomes of them. */
export function InsideSheet(props: InsideSheetProps): ReactElement {
  const { extent, round, editing, write, sent, onAnswer, onClose } = props;
  const now = useNow();
  const today = useToday();
  const list = useBookingsInside(extent, editing, round);
  const first = list.data?.pages[0];
  const bookings = list.data?.pages.flatMap(({ items }) => items);
  const rows = bookings && underHeadings(bookings, ({ localDate }) => dayText(localDate, today));

  const answer = (
    label: string,
    choice: 'keep' | 'cancel',
    look: 'quiet' | 'danger' | 'strong',
  ): ReactElement => (
    <Button
      writes
      {...{ label, look }}
      busy={write.isBusy && sent === choice}
      disabled={!first || write.isBusy}
      style={styles.answer}
      onPress={() => onAnswer({ bookings: choice, shown: first?.digest })}
    />
  );

  return (
    <Sheet tall title={first ? insideText(first.count) : 'Bookings inside'} onClose={onClose}>
      <Column fill>
        <CardList
          flush
          query={{ ...list, data: rows }}
          header={
            !!first?.count && (
              <Txt colour="soft">
                Either answer saves the closure. Cancelling tells each member your reason, and cannot be
                undone.
                {first.kept > 0 &&
                  ` ${first.kept} of them ${first.kept === 1 ? 'was' : 'were'} kept earlier.`}
              </Txt>
            )
          }
          card={(row) => <BookingRow isPlain {...row} now={now} />}
          empty={{
            icon: 'checkmark-circle-outline',
            title: 'Nobody is affected',
            hint: 'The closure can be saved.',
          }}
        />
      </Column>
      <Column gap="m" style={styles.foot}>
        <WriteStatus write={write} />
        {first?.count === 0 ? (
          answer('Save', 'keep', 'strong')
        ) : (
          <Row wrap>
            {answer('Keep them', 'keep', 'quiet')}
            {answer(first ? `Cancel ${countOf(first.count, 'booking')}` : 'Cancel them', 'cancel', 'danger')}
          </Row>
        )}
      </Column>
    </Sheet>
  );
}

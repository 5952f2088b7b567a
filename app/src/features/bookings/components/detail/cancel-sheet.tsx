import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import { reasonField, type Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { ReactElement } from 'react';
import { LabelledField } from '@/components/forms/field';
import { TextBox } from '@/components/forms/text-box';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useMembership } from '@/store/account.store';
import { cancelBooking } from '../../api/bookings.api';
import { placeText } from '../../lib/booking-text';

const REASON = 'Reason (optional)';

function consequences(booking: Booking, role: Role, now: number): string {
  const fate = Date.parse(booking.startsAt) > now ? 'becomes free for others' : 'is marked as cancelled';
  const slot = `${placeText(booking)}, ${fate}.`;
  if (role === 'consumer') return `${slot} The managers are notified.`;
  return booking.consumer ? `${slot} ${booking.consumer.displayName} is notified.` : slot;
}

interface CancelSheetProps {
  booking: Booking;
  now: number;
  /** Held by the screen, so that closing the sheet does not lose it. */
  reason: string;
  onReasonChange: (reason: string) => void;
  onClose: () => void;
}

export function CancelSheet({
  booking,
  now,
  reason,
  onReasonChange,
  onClose,
}: CancelSheetProps): ReactElement {
  const { role } = useMembership();
  const reasonError = reasonField.safeParse(reason).error?.issues[0]?.message;
  return (
    <ConfirmSheet
      title="Cancel this booking?"
      text={consequences(booking, role, now)}
      no="Keep it"
      yes="Cancel it"
      disabled={!!reasonError}
      write={{
        name: 'cancel',
        wording: {
          doing: `Cancelling ${placeText(booking)}`,
          done: `Booking cancelled: ${placeText(booking)}`,
          id: booking.id,
        },
        send: (call) => cancelBooking(booking.id, reason, call),
      }}
      onClose={onClose}
    >
      {role === 'manager' && booking.consumer && (
        <LabelledField label={REASON} hint={`${booking.consumer.displayName} sees it.`} error={reasonError}>
          <TextBox
            label={REASON}
            value={reason}
            onChangeText={onReasonChange}
            isWrong={!!reasonError}
            returnKeyType="done"
          />
        </LabelledField>
      )}
    </ConfirmSheet>
  );
}

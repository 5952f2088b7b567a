import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import { noticeBody } from '@resource-booking/domain/booking/notice-body';
import type { NoticeKind } from '@resource-booking/domain/contract/notifications.contract';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { queueLetters, type Letter } from '#server/core/mail/mail-queue';
import { findConsumerReaders, findReaders, type Reader } from './action-mail.queries';

export interface Action {
  kind: NoticeKind;
  bookings: Booking[];
  /** A moved booking as it was. */
  before?: Booking;
  /** The consumer whom the action removes from the organisation, and whose `bookings` it cancels. */
  removedId?: string;
}

const FOOTER = 'You can turn these emails off under Settings in Resource Booking:';

const letterTo = ({ userId }: Reader, subject: string, paragraphs: string[]): Letter => ({
  userId,
  subject,
  text: [...paragraphs, FOOTER].join('\n\n'),
});

function deedOf(kind: NoticeKind, count: number): string {
  if (kind === 'created') return 'made a booking for you';
  return `${kind === 'cancelled' ? 'cancelled' : 'moved'} ${count === 1 ? 'your booking' : `${count} of your bookings`}`;
}

function actionLetter(
  reader: Reader,
  { kind, bookings, before, removedId }: Action,
  timeZone: string,
): Letter {
  const { organisationName: name, userId } = reader;
  const deed = deedOf(kind, bookings.length);
  const lines = bookings
    .toSorted((one, other) => one.startsAt.localeCompare(other.startsAt))
    .map((booking) => noticeBody(booking, before));
  const isRemoved = userId === removedId;
  // A removal is its own reason.
  const reason = isRemoved ? null : bookings[0]?.cancellation?.reason;
  const details = [
    lines.join('\n'),
    ...(reason ? [`Reason: ${reason}`] : []),
    `Times are in ${timeZone} time.`,
  ];

  if (!isRemoved) return letterTo(reader, `${name} ${deed}`, [`A manager of ${name} ${deed}.`, ...details]);
  const removal = `A manager removed you from ${name}`;
  const paragraphs = lines.length > 0 ? [`${removal}, and ${deed}.`, ...details] : [`${removal}.`];
  return letterTo(reader, `You were removed from ${name}`, paragraphs);
}

/**
 * Queues one email for each consumer whom a manager's action touches. Call it once, in the action's transaction.
 * For a consumer's own action it runs no statement.
 */
export async function queueActionMail(query: Query, actor: Member, action: Action): Promise<void> {
  if (actor.role !== 'manager') return;
  const bookingsOf = new Map<string, Booking[]>(action.removedId ? [[action.removedId, []]] : []);
  for (const booking of action.bookings) {
    const consumerId = booking.consumer?.id;
    if (consumerId) bookingsOf.set(consumerId, [...(bookingsOf.get(consumerId) ?? []), booking]);
  }
  const letters = (await findReaders(query, actor.orgId, [...bookingsOf.keys()])).map((reader) =>
    actionLetter(reader, { ...action, bookings: bookingsOf.get(reader.userId) ?? [] }, actor.timeZone),
  );
  if (letters.length > 0) await queueLetters(query, letters);
}

/** Deleting an organisation removes every consumer. Call it while they are still members. */
export async function queueDeletionMail(query: Query, orgId: string): Promise<void> {
  const letters = (await findConsumerReaders(query, orgId)).map((reader) =>
    letterTo(reader, `${reader.organisationName} was deleted`, [
      `${reader.organisationName} was deleted by its last manager, and any bookings of yours with it.`,
    ]),
  );
  await queueLetters(query, letters);
}

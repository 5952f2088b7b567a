import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import { idField } from '@resource-booking/domain/fields';
import { localDateAt, ZonedDay } from '@resource-booking/domain/zoned-day';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { cursorInstant, NIL_ID, readCursor, toPage } from '#server/core/paging';
import { found } from '#server/features/catalogue/catalogue.service';
import { BOOKING, queryBookings } from './bookings.queries';

type ListQuery = PageQuery & { date?: string; resource?: string; when: 'upcoming' | 'past' };

/** Which bookings a list holds. `where` may use $4 onwards. */
interface Selection {
  where: string;
  values: unknown[];
  newestFirst?: boolean;
}

const bookingKey = z.tuple([cursorInstant, idField]);

function managerDay({ orgId, timeZone }: Member, { date, resource }: ListQuery, now: number): Selection {
  const day = ZonedDay.of(timeZone, date ?? localDateAt(timeZone, now));
  return {
    where: `${resource ? 'resource_id' : 'org_id'} = $4 AND starts_at >= $5 AND starts_at < $6`,
    values: [resource ?? orgId, new Date(day.start), new Date(day.end)],
  };
}

function consumerList({ userId }: Member, { when }: ListQuery, now: number): Selection {
  const upcoming = `status = 'active' AND ends_at > $5`;
  if (when === 'past') {
    return {
      where: `consumer_id = $4 AND NOT (${upcoming})`,
      values: [userId, new Date(now)],
      newestFirst: true,
    };
  }
  // No booking is longer than a day, so the index can skip the consumer's history.
  return {
    where: `consumer_id = $4 AND ${upcoming} AND starts_at > $6`,
    values: [userId, new Date(now), new Date(now - millisecondsInDay)],
  };
}

export async function listBookings(
  query: Query,
  member: Member,
  asked: ListQuery,
  now: number,
): Promise<Page<Booking>> {
  // A deleted resource still has its history, so `archived` plays no part here.
  if (asked.resource) {
    await query('SELECT FROM resources WHERE id = $1 AND org_id = $2', [asked.resource, member.orgId]).then(
      found('resource'),
    );
  }
  const { where, values, newestFirst } = (member.role === 'manager' ? managerDay : consumerList)(
    member,
    asked,
    now,
  );
  const [beyond, order, edge] = newestFirst ? ['<', 'DESC', 'infinity'] : ['>', 'ASC', '-infinity'];
  const bookings = await queryBookings(
    query,
    member.timeZone,
    `SELECT ${BOOKING} FROM bookings b
      WHERE ${where} AND (starts_at, id) ${beyond} ($1, $2) ORDER BY starts_at ${order}, id ${order} LIMIT $3`,
    [...readCursor(asked.cursor, bookingKey, [edge, NIL_ID]), asked.limit + 1, ...values],
  );
  return toPage(bookings, asked.limit, ({ startsAt, id }) => [startsAt, id]);
}

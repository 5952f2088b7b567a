import type { BookedSpan, Schedule } from '@resource-booking/domain/plan';
import type { Span } from '@resource-booking/domain/slots';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Query } from '#server/core/database';
import { NIL_ID } from '#server/core/paging';

export interface BookedQuestion {
  orgId: string;
  during: Span;
  /** Marks this consumer's own. */
  consumerId?: string;
  /** The booking being moved, which never blocks itself. */
  movingId?: string;
}

/** Active bookings, with the stamp that their organisation had at that moment. */
export interface Booked extends Pick<Schedule, 'booked'> {
  stamp: string | null;
}

/** Whole minutes since 1970: thousands of bookings cross as numbers in a fraction of the time of objects. */
interface Minutes {
  resourceId: string;
  starts: number[];
  ends: number[];
  ownStarts: number[] | null;
}

const MINUTES = `resource_id AS "resourceId", array_agg(start_minute) AS starts, array_agg(end_minute) AS ends,
  array_agg(start_minute) FILTER (WHERE consumer_id = asked.consumer) AS "ownStarts"`;

// No booking is longer than a day, which lets a small B-tree serve this in place of the constraint's index.
const ACTIVE_DURING = `bookings, LATERAL (
    SELECT floor(date_part('epoch', starts_at) / 60)::int AS start_minute,
           ceil(date_part('epoch', ends_at) / 60)::int AS end_minute
  ) minutes
  WHERE status = 'active' AND id <> asked.moving AND ends_at > to_timestamp(asked.first_second)
    AND starts_at > to_timestamp(asked.first_second - 86400) AND starts_at < to_timestamp(asked.last_second)`;

const statement = (whose: string): string =>
  `SELECT (SELECT stamp FROM organisations WHERE id = asked.org),
          (SELECT json_agg(held) FROM (SELECT ${MINUTES} FROM ${ACTIVE_DURING} AND ${whose} GROUP BY resource_id) held) AS held
     FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::float8[], $6::float8[])
            WITH ORDINALITY AS asked (org, resource, consumer, moving, first_second, last_second, position)
    ORDER BY position`;

const OF_RESOURCE = statement('resource_id = asked.resource');
const OF_ORGANISATION = statement('org_id = asked.org');

const spansOf = ({ starts, ends, ownStarts }: Minutes): BookedSpan[] =>
  starts.map((start, index) => ({
    start: start * millisecondsInMinute,
    end: (ends[index] as number) * millisecondsInMinute,
    yours: ownStarts?.includes(start) ?? false,
  }));

async function readBooked(
  query: Query,
  text: string,
  questions: readonly (BookedQuestion & { resourceId?: string })[],
): Promise<Booked[]> {
  const rows = await query<{ stamp: string | null; held: Minutes[] | null }>(text, [
    questions.map(({ orgId }) => orgId),
    questions.map(({ resourceId }) => resourceId),
    questions.map(({ consumerId }) => consumerId),
    questions.map(({ movingId }) => movingId ?? NIL_ID),
    questions.map(({ during }) => during.start / 1000),
    questions.map(({ during }) => during.end / 1000),
  ]);
  return rows.map(({ stamp, held }) => ({
    stamp,
    booked: new Map(held?.map((minutes) => [minutes.resourceId, spansOf(minutes)])),
  }));
}

export type ResourceQuestion = BookedQuestion & { resourceId: string };

/** One answer for each question, in order. The plan says whether a resource is that organisation's. */
export const readBookedOfResources = (
  query: Query,
  questions: readonly ResourceQuestion[],
): Promise<Booked[]> => readBooked(query, OF_RESOURCE, questions);

export const readBookedOfOrganisation = async (query: Query, question: BookedQuestion): Promise<Booked> =>
  (await readBooked(query, OF_ORGANISATION, [{ ...question, resourceId: undefined }]))[0] as Booked;

export async function isVisibleBooking(
  query: Query,
  id: string,
  { orgId, consumerId }: Pick<BookedQuestion, 'orgId' | 'consumerId'>,
): Promise<boolean> {
  const rows = await query(
    'SELECT FROM bookings WHERE id = $1 AND org_id = $2 AND ($3::uuid IS NULL OR consumer_id = $3)',
    [id, orgId, consumerId],
  );
  return rows.length > 0;
}

import type { BookedSpan, Schedule } from '@resource-booking/domain/schedule/plan';
import type { Span } from '@resource-booking/domain/schedule/slots';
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

// A booking crosses as one number, which for thousands of them takes a fraction of the time of objects:
// its start in minutes since 1970, its minutes, and whether it is the consumer's own.
const PER_START = 4096;
const PACKED = `to_json(array_agg(
  floor(date_part('epoch', starts_at) / 60)::int8 * ${PER_START} + ceil(date_part('epoch', ends_at - starts_at) / 60)::int * 2
    + (consumer_id = asked.consumer IS TRUE)::int))`;

function unpack(packed: number): BookedSpan {
  const rest = packed % PER_START;
  const start = ((packed - rest) / PER_START) * millisecondsInMinute;
  return { start, end: start + (rest >> 1) * millisecondsInMinute, yours: rest % 2 === 1 };
}

const ASKED = `unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::float8[], $6::float8[])
  WITH ORDINALITY AS asked (org, resource, consumer, moving, first_second, last_second, position)`;
const STAMP = '(SELECT stamp FROM organisations WHERE id = asked.org)';

// No booking is longer than a day, which lets a small B-tree serve this in place of the constraint's index.
const ACTIVE_DURING = `bookings
  WHERE status = 'active' AND id <> asked.moving AND ends_at > to_timestamp(asked.first_second)
    AND starts_at > to_timestamp(asked.first_second - 86400) AND starts_at < to_timestamp(asked.last_second)`;

const OF_RESOURCES = `SELECT ${STAMP}, (SELECT ${PACKED} FROM ${ACTIVE_DURING} AND resource_id = asked.resource) AS held
  FROM ${ASKED} ORDER BY position`;

const OF_ORGANISATION = `SELECT ${STAMP}, (SELECT json_object_agg(resource_id, packed) FROM (
    SELECT resource_id, ${PACKED} AS packed FROM ${ACTIVE_DURING} AND org_id = asked.org GROUP BY resource_id
  ) grouped) AS held FROM ${ASKED}`;

const valuesOf = (questions: readonly (BookedQuestion & { resourceId?: string })[]): unknown[] => [
  questions.map(({ orgId }) => orgId),
  questions.map(({ resourceId }) => resourceId),
  questions.map(({ consumerId }) => consumerId),
  questions.map(({ movingId }) => movingId ?? NIL_ID),
  questions.map(({ during }) => during.start / 1000),
  questions.map(({ during }) => during.end / 1000),
];

interface Row<Held> {
  stamp: string | null;
  held: Held | null;
}

export type ResourceQuestion = BookedQuestion & { resourceId: string };

/** One answer for each question, in order. The plan says whether a resource is that organisation's. */
export async function readBookedOfResources(
  query: Query,
  questions: readonly ResourceQuestion[],
): Promise<Booked[]> {
  const rows = await query<Row<number[]>>(OF_RESOURCES, valuesOf(questions));
  return questions.map(({ resourceId }, index) => ({
    stamp: rows[index]?.stamp ?? null,
    booked: new Map([[resourceId, rows[index]?.held?.map(unpack) ?? []]]),
  }));
}

export async function readBookedOfOrganisation(query: Query, question: BookedQuestion): Promise<Booked> {
  const [row] = await query<Row<Record<string, number[]>>>(
    OF_ORGANISATION,
    valuesOf([{ ...question, resourceId: undefined }]),
  );
  // A count of days looks at few of the resources, so each is unpacked when it is first asked for.
  const unpacked = new Map<string, BookedSpan[] | undefined>();
  const get = (id: string): BookedSpan[] | undefined =>
    unpacked.get(id) ?? unpacked.set(id, row?.held?.[id]?.map(unpack)).get(id);
  return { stamp: row?.stamp ?? null, booked: { get } };
}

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

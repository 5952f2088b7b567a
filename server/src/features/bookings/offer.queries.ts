import { notFound } from '@resource-booking/domain/refusal';
import type { Offer, Span } from '@resource-booking/domain/slots';
import type { Member } from '#server/core/caller';
import type { Query } from '#server/core/database';
import { NIL_ID } from '#server/core/paging';
import { RULE_WINDOW } from '#server/features/availability/rules.queries';

export interface OfferRequest {
  resourceId: string;
  capabilityId: string;
  /** The booking being moved, which never blocks itself. */
  movingId?: string;
}

export interface CurrentOffer extends Offer {
  resourceName: string;
  capabilityName: string;
  booked: (Span & { yours: boolean })[];
}

/** A member's question about the days in `during`. */
export interface OfferQuestion extends OfferRequest {
  member: Member;
  during: Span;
}

/** All that the slot generator needs, for each question in order. Undefined where the member may not ask it. */
export async function readOffers(
  query: Query,
  questions: readonly OfferQuestion[],
): Promise<(CurrentOffer | undefined)[]> {
  // No booking is longer than a day, which lets the small B-tree serve this in place of the constraint's index.
  const rows = await query<Omit<CurrentOffer, 'timeZone'>>(
    `SELECT found.*
       FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::uuid[], $5::uuid[], $6::float8[], $7::float8[])
              WITH ORDINALITY AS asked (org, member, resource, capability, moving, first_second, last_second, position)
       LEFT JOIN LATERAL (
         SELECT r.name AS "resourceName", c.name AS "capabilityName",
                c.duration_min AS "durationMin", c.start_minute AS "startMinute",
                (SELECT coalesce(json_agg(rule), '[]') FROM (
                   SELECT ${RULE_WINDOW} FROM availability_rules WHERE resource_id = r.id AND c.id = ANY(capability_ids)
                 ) rule) AS rules,
                (SELECT coalesce(json_agg(span), '[]') FROM (
                   SELECT date_part('epoch', starts_at) * 1000 AS start, date_part('epoch', ends_at) * 1000 AS end,
                          consumer_id IS NOT DISTINCT FROM member AS yours
                     FROM bookings
                    WHERE resource_id = r.id AND status = 'active' AND id <> moving
                      AND starts_at > to_timestamp(first_second - 86400) AND starts_at < to_timestamp(last_second)
                      AND ends_at > to_timestamp(first_second)
                 ) span) AS booked
           FROM resources r, capabilities c
          WHERE r.id = resource AND r.org_id = org AND NOT r.archived
            AND c.id = capability AND c.org_id = org AND NOT c.archived
          LIMIT 1
       ) found ON true
      ORDER BY asked.position`,
    [
      questions.map(({ member }) => member.orgId),
      questions.map(({ member }) => member.userId),
      questions.map(({ resourceId }) => resourceId),
      questions.map(({ capabilityId }) => capabilityId),
      questions.map(({ movingId }) => movingId ?? NIL_ID),
      questions.map(({ during }) => during.start / 1000),
      questions.map(({ during }) => during.end / 1000),
    ],
  );
  return questions.map(({ member: { timeZone } }, index) => {
    const row = rows[index];
    return row?.resourceName ? { ...row, timeZone } : undefined;
  });
}

export function requireOffer(offer: CurrentOffer | undefined): CurrentOffer {
  if (!offer) throw notFound('resource or capability');
  return offer;
}

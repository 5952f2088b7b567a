import { notFound } from '@resource-booking/domain/refusal';
import type { Offer, Span } from '@resource-booking/domain/slots';
import type { Member } from '../../core/caller';
import type { Query } from '../../core/database';
import { NIL_ID } from '../../core/paging';
import { RULE_WINDOW } from '../availability/rules.queries';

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

/** In one statement, all that the slot generator needs for the days in `during`. */
export async function readOffer(
  query: Query,
  { orgId, userId, timeZone }: Member,
  { resourceId, capabilityId, movingId = NIL_ID }: OfferRequest,
  during: Span,
): Promise<CurrentOffer> {
  const [offer] = await query<Omit<CurrentOffer, 'timeZone'>>(
    `SELECT r.name AS "resourceName", c.name AS "capabilityName",
            c.duration_min AS "durationMin", c.start_minute AS "startMinute",
            (SELECT coalesce(json_agg(rule), '[]') FROM (
               SELECT ${RULE_WINDOW} FROM availability_rules WHERE resource_id = $2 AND $3 = ANY(capability_ids)
             ) rule) AS rules,
            (SELECT coalesce(json_agg(span), '[]') FROM (
               SELECT date_part('epoch', starts_at) * 1000 AS start, date_part('epoch', ends_at) * 1000 AS end,
                      consumer_id IS NOT DISTINCT FROM $7 AS yours
                 FROM bookings
                WHERE resource_id = $2 AND status = 'active' AND id <> $6
                  AND tstzrange(starts_at, ends_at) && tstzrange($4, $5)
             ) span) AS booked
       FROM resources r, capabilities c
      WHERE r.id = $2 AND r.org_id = $1 AND NOT r.archived AND c.id = $3 AND c.org_id = $1 AND NOT c.archived`,
    [orgId, resourceId, capabilityId, new Date(during.start), new Date(during.end), movingId, userId],
  );
  if (!offer) throw notFound('resource or capability');
  return { ...offer, timeZone };
}

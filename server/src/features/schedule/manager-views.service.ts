import type { RuleInput } from '@resource-booking/domain/contract/availability.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import { describeResourceDay } from '@resource-booking/domain/schedule/free-times';
import { buildPlan } from '@resource-booking/domain/schedule/plan';
import { previewSlots } from '@resource-booking/domain/schedule/rule-preview';
import type { ResourceDay, RulePreview } from '@resource-booking/domain/contract/schedule.contract';
import { ZonedDay } from '@resource-booking/domain/zoned-day';
import { z } from 'zod';
import { noOrganisation, type Member } from '#server/core/caller';
import { cursorOf, readCursor } from '#server/core/paging';
import type { Services } from '#server/core/services';
import { inTurn } from '#server/core/turns';
import { readBookedOfResources } from './booked.queries';
import { listResourceNames, readPlanRecords } from './plan.queries';
import { dayBefore, requirePlanRecords } from './schedule.service';

/** A page ends early past this many, which keeps it under a megabyte or two. */
const SPANS_PER_PAGE = 4_000;

export async function readDaySchedule(
  { database: { query }, now }: Services,
  { orgId, timeZone }: Member,
  { date, ...page }: PageQuery & { date: string },
): Promise<Page<ResourceDay>> {
  const { items: names, next } = await listResourceNames(query, orgId, page);
  const resourceIds = names.map(({ id }) => id);
  const during = ZonedDay.of(timeZone, date);
  const records = await readPlanRecords(query, { orgId, resourceIds, capabilityIds: null, since: date });
  if (!records) throw noOrganisation();
  const held = await readBookedOfResources(
    query,
    resourceIds.map((resourceId) => ({ orgId, resourceId, during })),
  );

  const plan = await inTurn(orgId, () => buildPlan(records));
  const booked = new Map(resourceIds.map((id, index) => [id, held[index]?.booked.get(id) ?? []]));
  const schedule = { ...plan, booked };
  const items: ResourceDay[] = [];
  let spans = 0;
  for (const resource of plan.resources) {
    const row = await inTurn(orgId, () => describeResourceDay(schedule, resource, date, now()));
    items.push(row);
    spans += row.open.length + row.free.length + row.closed.length;
    if (spans > SPANS_PER_PAGE) return { items, next: cursorOf([resource.name, resource.id]) };
  }
  return { items, next };
}

export async function previewRule(
  { database, now }: Services,
  { orgId }: Member,
  rule: RuleInput,
  cursor: string | undefined,
): Promise<RulePreview> {
  const after = readCursor(
    cursor,
    z
      .int()
      .min(0)
      .max(2 ** 45),
    0,
  );
  const { resourceId, capabilityIds } = rule;
  const scope = { orgId, resourceIds: [resourceId], capabilityIds, since: dayBefore(now()) };
  const records = await requirePlanRecords(database.query, scope);
  const { lastStart, ...page } = await inTurn(orgId, () => previewSlots(rule, records, now(), after));
  return { ...page, next: lastStart ? cursorOf(lastStart) : null };
}

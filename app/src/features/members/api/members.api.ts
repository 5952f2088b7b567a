import { memberEndpoints as api } from '@resource-booking/domain/contract/members.contract';
import type { Call } from '@/core/http-client';
import { fetchAgain } from '@/core/query-cache';
import { patchMe, refreshMe } from '@/core/refresh-me';

function membersChanged(): void {
  for (const topic of ['members', 'organisation', 'bookings', 'slots'] as const) void fetchAgain(topic);
}

export const removeMember = (id: string, call: Call): Promise<void> =>
  call(api.removeMember, { params: { id } }).finally(membersChanged);

export const allowMember = (id: string, call: Call): Promise<void> =>
  call(api.allowMember, { params: { id } }).finally(membersChanged);

export async function leaveOrganisation(call: Call): Promise<void> {
  await call(api.leaveOrganisation, {});
  patchMe({ role: null, organisation: null });
  void refreshMe();
}

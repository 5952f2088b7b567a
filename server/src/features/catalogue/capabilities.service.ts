import type {
  Capability,
  CapabilityEdit,
  CapabilityInput,
} from '@resource-booking/domain/contract/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/contract/endpoint';
import { requireUnchanged } from '@resource-booking/domain/refusal';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
import { createOnce, type Created } from '#server/core/write-keys';
import {
  insertCapability,
  selectCapabilities,
  selectCapability,
  selectCapabilityIds,
  updateCapability,
} from './capabilities.queries';
import { changeCatalogue, requireWithin } from './catalogue.service';

export const listCapabilities = (
  { database }: Services,
  { orgId }: Member,
  page: PageQuery,
): Promise<Page<Capability>> => selectCapabilities(database.query, orgId, page);

export const readCapability = ({ database }: Services, { orgId }: Member, id: string): Promise<Capability> =>
  selectCapability(database.query, orgId, id);

export const addCapability = (
  services: Services,
  manager: Member,
  fields: CapabilityInput,
): Promise<Created<Capability>> =>
  changeCatalogue(services, manager, (query, news) =>
    createOnce(query, manager, {
      asked: fields,
      read: (id) => selectCapability(query, manager.orgId, id),
      async create() {
        requireWithin(
          'capabilitiesPerOrganisation',
          (await selectCapabilityIds(query, manager.orgId)).length + 1,
        );
        news.capabilities();
        return insertCapability(query, manager.orgId, fields);
      },
    }),
  );

export const editCapability = (
  services: Services,
  manager: Member,
  id: string,
  { version, ...changes }: CapabilityEdit,
): Promise<Capability> =>
  changeCatalogue(services, manager, async (query, news) => {
    const before = await selectCapability(query, manager.orgId, id);
    requireUnchanged(before, version, 'capability');
    const after = await updateCapability(query, id, { ...before, ...changes });
    news.capabilities();
    if (after.name !== before.name) await news.renamed({ kind: 'capability', id });
    return after;
  });

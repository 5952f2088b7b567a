import type { Capability, CapabilityInput } from '@resource-booking/domain/catalogue.contract';
import type { Page, PageQuery } from '@resource-booking/domain/endpoint';
import type { Member } from '#server/core/caller';
import type { Services } from '#server/core/services';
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
): Promise<Capability> =>
  changeCatalogue(services, manager, async (query) => {
    requireWithin(
      'capabilitiesPerOrganisation',
      (await selectCapabilityIds(query, manager.orgId)).length + 1,
    );
    return insertCapability(query, manager.orgId, fields);
  });

export const editCapability = (
  services: Services,
  manager: Member,
  id: string,
  changes: Partial<CapabilityInput>,
): Promise<Capability> =>
  changeCatalogue(services, manager, async (query) =>
    updateCapability(query, id, { ...(await selectCapability(query, manager.orgId, id)), ...changes }),
  );

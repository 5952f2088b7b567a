import type { RequestOf } from '@resource-booking/domain/contract/endpoint';
import {
  organisationEndpoints as api,
  type Manager,
  type Organisation,
  type PublicOrganisation,
} from '@resource-booking/domain/contract/organisations.contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi, readAllPages, type Call } from '@/core/http-client';
import { BY_CURSOR, fetchAgain, queryCache, TRANSIENT } from '@/core/query-cache';
import { patchMe, refreshMe } from '@/core/refresh-me';
import { useAccount } from '@/store/account.store';

const OWN = ['organisation', 'own'];

export const useOrganisation = (): UseQueryResult<Organisation> =>
  useQuery({ queryKey: OWN, queryFn: () => callApi(api.readOrganisation, {}) });

export const useManagers = (): UseQueryResult<Manager[]> =>
  useQuery({
    queryKey: ['organisation', 'managers'],
    queryFn: () => readAllPages((query) => callApi(api.listManagers, { query })),
  });

export const usePublicOrganisations = (q: string): UseInfiniteQueryResult<PublicOrganisation[]> =>
  useInfiniteQuery({
    ...BY_CURSOR,
    ...TRANSIENT,
    queryKey: ['organisation', 'public', q],
    queryFn: ({ pageParam: cursor }) => callApi(api.listPublicOrganisations, { query: { q, cursor } }),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

/** Makes the user its manager on this device, whether or not their profile can be read just now. */
export function enterAsManager({ id, name, timeZone }: Organisation): void {
  patchMe({ role: 'manager', organisation: { id, name, timeZone }, notice: null });
}

/** A late reply about an organisation that the user has left since is dropped. */
function show(organisation: Organisation): void {
  if (useAccount.getState().me?.organisation?.id !== organisation.id) return;
  queryCache.setQueryData(OWN, organisation);
  void refreshMe();
}

export const createOrganisation = (
  body: RequestOf<typeof api.createOrganisation>['body'],
  call: Call,
): Promise<void> =>
  call(api.createOrganisation, { body }).then((organisation) => {
    enterAsManager(organisation);
    show(organisation);
  });

export const joinOrganisation = (
  body: RequestOf<typeof api.joinOrganisation>['body'],
  call: Call,
): Promise<void> => call(api.joinOrganisation, { body }).then(patchMe);

/** A manager may have confirmed the user meanwhile, which only the profile tells. */
export const withdrawJoin = (call: Call): Promise<void> =>
  call(api.withdrawJoin, {}).then(() => {
    patchMe({ waitingFor: null });
    return refreshMe();
  });

export const editOrganisation = (
  body: RequestOf<typeof api.editOrganisation>['body'],
  call: Call,
): Promise<void> => call(api.editOrganisation, { body }).then(show);

export const regenerateCode = (call: Call): Promise<void> => call(api.regenerateCode, {}).then(show);

export const answerNewcomer = (id: string, isWelcome: boolean, call: Call): Promise<void> =>
  call(isWelcome ? api.confirmManager : api.declineManager, { params: { id } }).finally(
    () => void fetchAgain('organisation', 'managers'),
  );

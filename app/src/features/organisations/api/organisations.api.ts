import type { RequestOf } from '@resource-booking/domain/endpoint';
import {
  organisationEndpoints as api,
  type Manager,
  type Organisation,
  type PublicOrganisation,
} from '@resource-booking/domain/organisations.contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi, readAllPages } from '@/core/http-client';
import { BY_CURSOR, fetchAgain, queryCache, TRANSIENT } from '@/core/query-cache';
import { refreshMe } from '@/core/refresh-me';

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

export async function createOrganisation(
  body: RequestOf<typeof api.createOrganisation>['body'],
): Promise<Organisation> {
  const organisation = await callApi(api.createOrganisation, { body });
  await refreshMe();
  return organisation;
}

export const joinOrganisation = (body: RequestOf<typeof api.joinOrganisation>['body']): Promise<void> =>
  callApi(api.joinOrganisation, { body }).then(refreshMe);

export const withdrawJoin = (): Promise<void> => callApi(api.withdrawJoin, {}).then(refreshMe);

function show(organisation: Organisation): void {
  queryCache.setQueryData(OWN, organisation);
  void refreshMe();
}

export const editOrganisation = (body: RequestOf<typeof api.editOrganisation>['body']): Promise<void> =>
  callApi(api.editOrganisation, { body }).then(show);

export const regenerateCode = (): Promise<void> => callApi(api.regenerateCode, {}).then(show);

export const answerNewcomer = (id: string, isWelcome: boolean): Promise<void> =>
  callApi(isWelcome ? api.confirmManager : api.declineManager, { params: { id } }).finally(
    () => void fetchAgain('organisation', 'managers'),
  );

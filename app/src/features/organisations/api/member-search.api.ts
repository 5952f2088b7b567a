import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import {
  memberEndpoints as api,
  type MemberProfile,
} from '@resource-booking/domain/contract/members.contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refusalOf } from '@/core/call-failure';
import { callApi } from '@/core/http-client';
import { BY_CURSOR, TRANSIENT } from '@/core/query-cache';

interface MemberSearch {
  q: string;
  role?: Role;
  removed?: 'true';
}

export const useMemberSearch = (search: MemberSearch): UseInfiniteQueryResult<MemberProfile[]> =>
  useInfiniteQuery({
    ...BY_CURSOR,
    ...(search.q ? TRANSIENT : {}),
    queryKey: ['members', 'list', search],
    queryFn: ({ pageParam: cursor }) => callApi(api.listMembers, { query: { ...search, cursor } }),
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

const readMember = (id: string): Promise<MemberProfile | null> =>
  callApi(api.readMember, { params: { id } }).catch((error: unknown) => {
    if (refusalOf(error)?.code === 'not_found') return null;
    throw error;
  });

/** Null once their account is deleted. It follows the bookings topic, as it holds their count. */
export const useMember = (id: string | undefined): UseQueryResult<MemberProfile | null> =>
  useQuery({
    queryKey: ['bookings', 'member', id],
    queryFn: () => readMember(id as string),
    meta: { about: [] },
    enabled: id !== undefined,
  });

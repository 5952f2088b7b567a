import type { Endpoint, Page, ReplyOf, RequestOf } from '@resource-booking/domain/contract/endpoint';
import { LIMITS } from '@resource-booking/domain/limits';
import { forgetAccount, useAccount } from '@/store/account.store';
import { CallFailure } from './call-failure';
import { reportFailedCall } from './crash-reports';
import { exchange, type Exchange } from './transport';

export type Route = Pick<Endpoint, 'method' | 'path'>;

export interface RequestParts {
  params?: { id: string };
  query?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** Calls one route of the contract as the signed-in user. It rejects with a CallFailure. */
export type Call = <E extends Endpoint>(
  endpoint: E,
  request: Omit<RequestOf<E>, 'headers'> & RequestParts,
) => Promise<ReplyOf<E>>;

export const sendAs = (
  token: string | null,
  { method, path }: Route,
  request: RequestParts,
): Promise<Exchange> =>
  exchange({
    method,
    url: path.replace(':id', encodeURIComponent(request.params?.id ?? '')),
    params: request.query,
    data: request.body,
    // Axios would otherwise call an empty POST a form.
    headers: {
      ...request.headers,
      'Content-Type': request.body ? 'application/json' : false,
      Authorization: token ? `Bearer ${token}` : false,
    },
  });

export const callApi: Call = async (endpoint, request) => {
  const { token } = useAccount.getState();
  const { status, data, failure } = await sendAs(token, endpoint, request);
  // A reply for a user who has left must not reach the next. A 204 or 401 still tells how their leaving went.
  const current = useAccount.getState().token;
  if (current !== token && (current || (status !== 204 && status !== 401)))
    throw new CallFailure('abandoned');
  if (!failure) return data as ReplyOf<typeof endpoint>;
  reportFailedCall(`${endpoint.method} ${endpoint.path}`, status ?? failure.kind);
  if (current && failure.refusal?.code === 'signed_out') forgetAccount('expired');
  throw failure;
};

/** Reads a list to its end. */
export async function readAllPages<Item>(
  readPage: (page: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: LIMITS.largestPageSize });
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

import type { Endpoint, Page, ReplyOf, RequestOf } from '@resource-booking/domain/endpoint';
import { LIMITS } from '@resource-booking/domain/limits';
import type { RefusalBody } from '@resource-booking/domain/refusal';
import { create, isAxiosError, type AxiosError } from 'axios';
import { forgetAccount, useAccount } from '@/store/account.store';
import { useReach } from '@/store/reach.store';
import { CallFailure } from './call-failure';
import { reportFailedCall } from './crash-reports';
import { SERVER_ADDRESS } from './server-address';

const TIMEOUT_MS = 15_000;
// 502 and 504 come from a proxy whose server is away.
const UNREACHABLE = [502, 503, 504];

const http = create({
  baseURL: SERVER_ADDRESS,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

interface RequestParts {
  params?: { id: string };
  query?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

function failureOf(
  { response, code }: AxiosError<Partial<RefusalBody> | undefined>,
  waitedMs: number,
): CallFailure {
  // Android reports a timeout as any other network error.
  if (!response)
    return new CallFailure(code === 'ETIMEDOUT' || waitedMs >= TIMEOUT_MS ? 'timeout' : 'offline');
  const { status, data } = response;
  if (UNREACHABLE.includes(status)) return new CallFailure('offline');
  if (status >= 500 || !data?.code || !data.message) return new CallFailure('fault');
  return new CallFailure({ ...data, code: data.code, message: data.message });
}

/** Calls one route of the contract as the signed-in user. It rejects with a CallFailure. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> & RequestParts,
): Promise<ReplyOf<E>> {
  const { token } = useAccount.getState();
  const sentAt = performance.now();
  try {
    const { data, status } = await http.request<ReplyOf<E>>({
      method: endpoint.method,
      url: endpoint.path.replace(':id', encodeURIComponent(request.params?.id ?? '')),
      params: request.query,
      data: request.body,
      // Axios would otherwise call an empty POST a form.
      headers: {
        ...request.headers,
        'Content-Type': request.body ? 'application/json' : false,
        Authorization: token ? `Bearer ${token}` : false,
      },
    });
    // A reply for a user who has left must not reach the next. An empty one may still confirm their leaving.
    const current = useAccount.getState().token;
    if (current !== token && (current || status !== 204)) throw new CallFailure('abandoned');
    useReach.setState({ serverAnswers: true });
    return data;
  } catch (error) {
    if (!isAxiosError<Partial<RefusalBody> | undefined>(error)) throw error;
    if (useAccount.getState().token !== token) throw new CallFailure('abandoned');
    const failure = failureOf(error, performance.now() - sentAt);
    reportFailedCall(`${endpoint.method} ${endpoint.path}`, error.response?.status ?? failure.kind);
    if (failure.kind === 'offline') useReach.setState({ serverAnswers: false });
    if (token && failure.refusal?.code === 'signed_out') forgetAccount('expired');
    throw failure;
  }
}

export const serverIsUp = (): Promise<boolean> =>
  http.get('/health').then(
    () => true,
    () => false,
  );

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

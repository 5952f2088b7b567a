// Sends one request, and learns from how it ends whether the server is there and what time it has.
import type { RefusalBody } from '@resource-booking/domain/refusal';
import { SERVER_TIME_HEADER } from '@resource-booking/domain/contract/writes.contract';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { noteServerTime } from '@/store/clock.store';
import { useReach, type Outage } from '@/store/reach.store';
import { CallFailure } from './call-failure';
import { SERVER_ADDRESS } from './server-address';

export const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 8000;
// These come from a proxy whose server is away.
const GATEWAY_STATUSES = [502, 503, 504];

const http = create({
  baseURL: SERVER_ADDRESS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

export interface Exchange {
  status?: number;
  data?: unknown;
  failure?: CallFailure;
}

function failureOf({ status, headers, data }: AxiosResponse): CallFailure | undefined {
  // The server stamps every reply, and a Wi-Fi sign-in page does not.
  if (status < 300 && !headers[SERVER_TIME_HEADER]) return new CallFailure('intercepted');
  if (status < 300) return status === 204 || typeof data === 'object' ? undefined : new CallFailure('fault');
  const { code, message }: Partial<RefusalBody> = data ?? {};
  if (!code || !message) {
    if (GATEWAY_STATUSES.includes(status)) return new CallFailure('unreachable');
    return new CallFailure(status === 511 ? 'intercepted' : 'fault');
  }
  if (code === 'unavailable') return new CallFailure('database');
  if (code === 'disk_full') return new CallFailure('diskFull');
  return new CallFailure(status < 500 || code === 'busy' ? data : 'fault');
}

async function send(request: AxiosRequestConfig, timeout: number): Promise<Exchange> {
  const sentAt = performance.now();
  try {
    const response = await http.request({ ...request, timeout });
    const time = Number(response.headers[SERVER_TIME_HEADER]);
    if (time) noteServerTime(time, performance.now() - sentAt);
    return { status: response.status, data: response.data, failure: failureOf(response) };
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    // Android reports a timeout as any other network error.
    const isLate = error.code === 'ETIMEDOUT' || performance.now() - sentAt >= timeout;
    return { failure: new CallFailure(isLate ? 'timeout' : 'unreachable') };
  }
}

let heardAt = -Infinity;

/** How long the server has said nothing. */
export const quietForMs = (): number => performance.now() - heardAt;

function noteOutage(outage: Outage | null): void {
  if (!outage) heardAt = performance.now();
  if (outage !== useReach.getState().outage) useReach.setState({ outage });
}

const outageOf = ({ kind }: CallFailure): Outage | undefined =>
  kind === 'unreachable' || kind === 'database' || kind === 'intercepted' ? kind : undefined;

/** Asks whether the server is of use. One that refuses, or whose disk is full, can still be read. */
export async function probeServer(): Promise<void> {
  const askedAt = performance.now();
  const { failure } = await send({ url: '/health' }, PROBE_TIMEOUT_MS);
  if (!failure || failure.refusal || failure.kind === 'diskFull') noteOutage(null);
  else if (heardAt < askedAt) noteOutage(outageOf(failure) ?? 'unreachable');
}

export async function exchange(request: AxiosRequestConfig): Promise<Exchange> {
  const result = await send(request, TIMEOUT_MS);
  const outage = result.failure ? outageOf(result.failure) : null;
  if (outage !== undefined) noteOutage(outage);
  return result;
}

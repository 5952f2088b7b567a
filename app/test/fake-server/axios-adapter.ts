import { SERVER_TIME_HEADER } from '@resource-booking/domain/contract/writes.contract';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { FakeReply, FakeRequest } from './router';

/** `dropped`: the connection breaks. `silent`: nothing comes back until the client gives up. */
export type LostReply = 'dropped' | 'silent';

const LATENCY_MS = 10;

const wait = (milliseconds = 0) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Takes the place of the network under axios, and fails as its XMLHttpRequest adapter does. */
export const axiosAdapter =
  (answer: (request: FakeRequest) => FakeReply | LostReply): AxiosAdapter =>
  async (config) => {
    await wait(LATENCY_MS);
    const reply = answer({
      method: config.method?.toUpperCase() ?? 'GET',
      url: axios.getUri(config),
      headers: Object.fromEntries([...config.headers].map(([name, value]) => [name.toLowerCase(), value])),
      body: config.data,
    });
    await wait(reply === 'silent' ? config.timeout : LATENCY_MS);
    if (reply === 'dropped') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'silent') {
      const code = config.transitional?.clarifyTimeoutError ? AxiosError.ETIMEDOUT : AxiosError.ECONNABORTED;
      throw new AxiosError('Timeout exceeded', code, config);
    }
    return {
      status: reply.status,
      statusText: '',
      headers: { [SERVER_TIME_HEADER]: String(Date.now()) },
      data: reply.body,
      config,
    };
  };

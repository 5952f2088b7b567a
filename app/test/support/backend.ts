import type { Endpoint } from '@resource-booking/domain/contract/endpoint';
import { apiClient } from '../../../server/test/support/api-client';
import { openClub, type User } from '../../../server/test/support/club';
import { axiosAdapter, type LostReply } from '../fake-server/axios-adapter';
import { FakeServer } from '../fake-server/fake-server';
import { byId } from '../fake-server/records';
import type { FakeReply, FakeRequest } from '../fake-server/router';

export { PASSWORD, type Club, type User } from '../../../server/test/support/club';
export { MONDAY, monday, START } from '../../../server/test/support/clock';

const isFor = ({ method, path }: Endpoint, request: FakeRequest) =>
  request.method === method && new URL(request.url).pathname === path;

/** The fake server, and the network between it and the app. */
class Backend {
  readonly server = new FakeServer(() => Date.now());
  /** When false, the app hears of a change only by asking. */
  deliversLiveEvents = true;
  /** When true, requests get no answer. */
  hangs = false;
  private readonly requests: FakeRequest[] = [];
  private loss?: { endpoint: Endpoint; how: LostReply };

  /** Court Club, whose Court 1 takes a match at 09:00, 10:00 and 11:00 on Mondays and Tuesdays. */
  async openClub() {
    const club = await openClub(apiClient('http://fake.invalid', undefined, this.server.fetch));
    const [rule] = byId(this.server.records.clubs, club.organisation.id, 'club').rules;
    Object.assign(rule!, { weekdays: [1, 2], dayStart: '09:00', dayEnd: '12:00' });
    return club;
  }

  get bookings() {
    return this.server.records.clubs.flatMap((club) => club.bookings);
  }

  get rules() {
    return this.server.records.clubs.flatMap((club) => club.rules);
  }

  get devices() {
    return [...this.server.records.sessions.values()].flatMap(({ account, device }) =>
      device ? [{ ...device, userId: account.id }] : [],
    );
  }

  noticesOf(user: User) {
    return byId(this.server.records.accounts, user.id, 'account').notices;
  }

  /** What the app has sent to this route. */
  requestsTo(endpoint: Endpoint) {
    return this.requests.filter((request) => isFor(endpoint, request));
  }

  /** The server will carry out the app's next call to this route, but the app will not hear back. */
  loseNextReply(endpoint: Endpoint, how: LostReply) {
    this.loss = { endpoint, how };
  }

  answerApp(request: FakeRequest): FakeReply | LostReply {
    this.requests.push(request);
    if (this.hangs) return 'silent';
    const reply = this.server.answer(request);
    const { loss } = this;
    if (!loss || !isFor(loss.endpoint, request)) return reply;
    this.loss = undefined;
    return loss.how;
  }
}

export let backend = new Backend();

export function replaceBackend() {
  backend = new Backend();
}

export const backendAdapter = axiosAdapter((request) => {
  try {
    return backend.answerApp(request);
  } catch (error) {
    // The app may swallow it, and console output fails the test.
    console.error(error);
    throw error;
  }
});

import { EventEmitter } from 'node:events';
import type { Session } from '../fake-server/records';
import { backend } from './backend';

type Auth = (send: (handshake: { token: string }) => void) => void;

/** As much of a socket.io client as the app uses, joined to the fake server. */
class FakeSocket {
  active = false;
  connected = false;
  private session?: Session;
  private readonly events = new EventEmitter();
  readonly on = this.events.on.bind(this.events);
  readonly off = this.events.off.bind(this.events);

  constructor(private readonly auth: Auth) {}

  connect() {
    this.active = true;
    this.auth(({ token }) => (this.session = backend.server.records.sessions.get(token)));
    setTimeout(() => {
      if (!this.session) return;
      this.session.live = { stale: this.relay('stale'), push: this.relay('push') };
      this.connected = true;
      this.events.emit('connect');
    });
  }

  disconnect() {
    const wasConnected = this.connected;
    delete this.session?.live;
    this.session = undefined;
    this.active = this.connected = false;
    if (wasConnected) this.events.emit('disconnect');
  }

  /** The fake sends every resource's events, so watching one only needs its acknowledgement. */
  emit(_watch: 'watch', _resourceId: string | null, watching: () => void) {
    setTimeout(watching);
  }

  private relay(event: string) {
    return (...payload: unknown[]) => {
      if (backend.deliversLiveEvents) setTimeout(() => this.events.emit(event, ...payload));
    };
  }
}

export const io = (_address: string, { auth }: { auth: Auth }) => new FakeSocket(auth);

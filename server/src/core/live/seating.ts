import { resourceChoiceField } from '@resource-booking/domain/contract/schedule.contract';
import { batched } from '#server/core/batched';
import type { FindCaller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { LiveServer, LiveSocket } from './live.types';
import { rooms } from './rooms';

/** Puts a socket in the rooms that the database allows it now, or disconnects it. */
export type Reseat = (socket: LiveSocket) => Promise<void>;

const watchedRooms = ({ data: { orgId, watching } }: LiveSocket): string[] =>
  orgId && watching ? [rooms.watchers(orgId, watching)] : [];

export function seatSockets(io: LiveServer, query: Query, findCaller: FindCaller): Reseat {
  const readSession = batched((sessionIds: readonly string[]) =>
    query<{ waitingOrgId: string | null; devices: string[] }>(
      `SELECT (SELECT waiting_org_id FROM profiles WHERE id = (SELECT user_id FROM sessions WHERE id = asked.id))
                AS "waitingOrgId",
              ARRAY(SELECT token FROM device_tokens WHERE session_id = asked.id) AS devices
         FROM unnest($1::uuid[]) WITH ORDINALITY AS asked (id, position) ORDER BY position`,
      [sessionIds],
    ),
  );

  async function seat(socket: LiveSocket): Promise<void> {
    if (!socket.connected) return;
    const caller = await findCaller(socket.data.token);
    if (!caller) return void socket.disconnect(true);
    const { userId, sessionId, orgId, role } = caller;
    const { waitingOrgId, devices } = await readSession(sessionId);
    socket.data.orgId = orgId;

    const allowed = [
      rooms.user(userId),
      ...devices.map((device) => rooms.device(userId, device)),
      ...watchedRooms(socket),
    ];
    if (waitingOrgId) allowed.push(rooms.waiting(waitingOrgId));
    if (orgId) allowed.push(rooms.members(orgId));
    if (orgId && role === 'manager') allowed.push(rooms.managers(orgId));
    for (const room of socket.rooms)
      if (room !== socket.id && !allowed.includes(room)) void socket.leave(room);
    void socket.join(allowed);
  }

  const reseat: Reseat = (socket) => {
    const { data } = socket;
    // One that has not started yet serves this caller too.
    if (data.seatingQueued) return data.seating;
    data.seatingQueued = true;
    data.seating = data.seating
      .then(() => {
        data.seatingQueued = false;
        return seat(socket);
      })
      // Closing the transport, unlike a disconnect, makes the app connect again by itself.
      .catch(() => void socket.conn.close());
    return data.seating;
  };

  io.on('connection', (socket) => {
    // Joined first, so that a sign-out during the seating finds this socket.
    void socket.join(rooms.user(socket.data.userId));
    void reseat(socket);
    socket.on('watch', (resourceId, watching) => {
      for (const room of watchedRooms(socket)) void socket.leave(room);
      socket.data.watching = resourceChoiceField.safeParse(resourceId).data ?? null;
      void socket.join(watchedRooms(socket));
      void socket.data.seating.then(() => typeof watching === 'function' && watching());
    });
  });

  return reseat;
}

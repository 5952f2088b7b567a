import { idField } from '@resource-booking/domain/fields';
import { LIVE_SIGNED_OUT } from '@resource-booking/domain/live.contract';
import { z } from 'zod';
import type { FindCaller } from '#server/core/caller';
import type { Query } from '#server/core/database';
import type { LiveServer, LiveSocket } from './live.types';
import { rooms } from './rooms';

/** Puts a socket in the rooms that the database allows it now, or disconnects it. */
export type Reseat = (socket: LiveSocket) => Promise<void>;

export function seatSockets(io: LiveServer, query: Query, findCaller: FindCaller): Reseat {
  async function allowedRooms({ data: { token, watching } }: LiveSocket): Promise<string[] | null> {
    const caller = await findCaller(token);
    if (!caller) return null;
    const { userId, sessionId, orgId, role } = caller;
    const [profile] = await query<{ waitingOrgId: string | null; devices: string[] }>(
      `SELECT waiting_org_id AS "waitingOrgId",
              ARRAY(SELECT token FROM device_tokens WHERE session_id = $2) AS devices
         FROM profiles WHERE id = $1`,
      [userId, sessionId],
    );
    if (!profile) return null;
    const allowed = [rooms.user(userId), ...profile.devices.map((device) => rooms.device(userId, device))];
    if (profile.waitingOrgId) allowed.push(rooms.waiting(profile.waitingOrgId));
    if (orgId) allowed.push(rooms.members(orgId));
    if (orgId && role === 'manager') allowed.push(rooms.managers(orgId));
    if (orgId && watching) allowed.push(rooms.watchers(orgId, watching));
    return allowed;
  }

  async function seat(socket: LiveSocket): Promise<void> {
    if (!socket.connected) return;
    const allowed = await allowedRooms(socket);
    if (!allowed) return void socket.disconnect(true);
    for (const room of socket.rooms)
      if (room !== socket.id && !allowed.includes(room)) await socket.leave(room);
    await socket.join(allowed);
  }

  const reseat: Reseat = (socket) => {
    const { data } = socket;
    // One that has not started yet serves this caller too, so a flood of watches cannot pile up.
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

  io.use((socket, next) => {
    const token = z.string().catch('').parse(socket.handshake.auth.token);
    findCaller(token).then(
      (caller) => {
        if (!caller) return next(new Error(LIVE_SIGNED_OUT));
        socket.data = {
          token,
          userId: caller.userId,
          watching: null,
          seating: Promise.resolve(),
          seatingQueued: false,
        };
        next();
      },
      () => socket.conn.close(),
    );
  });

  io.on('connection', (socket) => {
    // Joined first, so that a sign-out during the seating finds this socket.
    void socket.join(rooms.user(socket.data.userId));
    void reseat(socket);
    socket.on('watch', (resourceId, watching) => {
      socket.data.watching = idField.safeParse(resourceId).data ?? null;
      void reseat(socket).then(() => typeof watching === 'function' && watching());
    });
  });

  return reseat;
}

import { LIMITS } from '@resource-booking/domain/limits';
import { Refusal, signedOut } from '@resource-booking/domain/refusal';
import type { Caller } from '#server/core/caller';
import { accountLocks, withLocks } from '#server/core/locks';
import type { Services } from '#server/core/services';
import { countOtherDevices, saveDevice, type Device } from './devices.queries';

/** A token belongs to the last session that registered it, and goes with that session. */
export async function registerDevice(
  { database, push, now }: Services,
  caller: Caller,
  device: Device,
): Promise<void> {
  await withLocks(database, accountLocks(caller), async (query) => {
    if ((await countOtherDevices(query, caller.userId, device.token)) >= LIMITS.devicesPerUser) {
      const message = `An account can have at most ${LIMITS.devicesPerUser} devices. Sign out of one first.`;
      throw new Refusal(422, 'limit_reached', message);
    }
    if (!(await saveDevice(query, caller.sessionId, device, now()))) throw signedOut();
  });
  await push.register(caller.userId, device.token);
}

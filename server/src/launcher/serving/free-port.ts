import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { Settings } from '#server/core/settings';

/** Checks that the address can be listened on. PORT=0 becomes a real port, which replaced workers keep. */
export async function freePort({ host, port }: Settings): Promise<number> {
  const probe = createServer((socket) => socket.destroy()).listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    if (code === 'EADDRINUSE')
      throw new Error(
        `Port ${port} is in use, perhaps by another copy of Resource Booking. Stop that, or set PORT.`,
      );
    if (code === 'EACCES') throw new Error(`This user may not listen on port ${port}. Set another PORT.`);
    throw new Error(`HOST (${host}) is not an address of this machine.`);
  });
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

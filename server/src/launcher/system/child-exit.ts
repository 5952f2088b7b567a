import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { basename } from 'node:path';

/** Waits for a program that prints its own errors, and throws if it failed. */
export async function succeeded(child: ChildProcess): Promise<void> {
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${basename(child.spawnfile)} failed. The reason is above.`);
}

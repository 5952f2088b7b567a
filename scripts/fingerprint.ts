import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { inProject } from './tools';

/** Every file below `folder`, in a fixed order, leaving out the files and folders whose name matches. */
export function filesIn(folder: string, leaveOut?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !leaveOut?.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name), leaveOut) : join(folder, entry.name),
    )
    .sort();
}

/** Changes when the text, or the name or content of any of the files, does. */
export function fingerprint(text: string, files: string[]): string {
  const hash = createHash('sha256').update(text);
  for (const file of files) hash.update(`\0${relative(inProject(), file)}\0`).update(readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

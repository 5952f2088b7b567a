import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** The package's own folder, whether this code runs from source or from the bundle. */
export const packageRoot = dirname(createRequire(import.meta.url).resolve('resource-booking/package.json'));

import type { Endpoint } from './endpoint';

export const closureEndpoints = {} as const satisfies Record<string, Endpoint>;

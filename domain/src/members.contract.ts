import type { Endpoint } from './endpoint';

export const memberEndpoints = {} as const satisfies Record<string, Endpoint>;

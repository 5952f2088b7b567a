import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { textField } from './fields';

const keyField = textField('The idempotency key', 200).min(1, 'The idempotency key is empty.');

/** Every write of a signed-in user may carry a key. A create that repeats one answers 200 with the same record. */
export const writeHeaders = z.object({ 'idempotency-key': keyField.optional() });

/** On every reply of the API: the server's clock, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

const settledSchema = z.object({
  landed: z.boolean().meta({ description: 'If false, the write did not happen and no longer can' }),
  id: z.string().nullable().meta({ description: 'The record that it created, if it was a create' }),
});
export type Settled = z.output<typeof settledSchema>;

export const writeEndpoints = {
  settleWrite: {
    method: 'POST',
    path: '/writes/settle',
    access: 'account',
    status: 200,
    summary: 'Learn whether the write with this Idempotency-Key happened, and stop it if it has not',
    body: z.object({ key: keyField }),
    reply: settledSchema,
  },
} as const satisfies Record<string, Endpoint>;

import { z } from 'zod';

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  yours: z.boolean().optional().meta({ description: "On a 409: the overlap is the caller's own booking" }),
  count: z.number().optional().meta({ description: 'How many bookings are in the way' }),
});
export type RefusalBody = z.output<typeof refusalSchema>;

export const SLOT_TAKEN_MESSAGE = 'This slot was just taken';

/** A request that the product turns down. Its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Omit<RefusalBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, ...this.extra };
  }
}

export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not_found', `This ${what} was not found. It may have been deleted.`);

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Sign in to continue.');

export const slotTaken = (yours: boolean): Refusal =>
  new Refusal(409, 'slot_taken', SLOT_TAKEN_MESSAGE, yours ? { yours } : {});

export function requireSameRequest(first: string | null, repeat: string): void {
  if (first !== repeat) {
    throw new Refusal(
      422,
      'key_reused',
      'This idempotency key was used for another request. Send a new key.',
    );
  }
}

export const withdrawn = (): Refusal =>
  new Refusal(422, 'withdrawn', 'This request was given up, so nothing was changed. Send it with a new key.');

export const alreadyDone = (): Refusal =>
  new Refusal(422, 'already_done', 'The request with this key has been carried out already.');

/** Decides an edit that says which version it was based on. */
export function requireUnchanged(
  record: { version: number },
  basedOn: number | undefined,
  what: string,
): void {
  if (basedOn !== undefined && basedOn !== record.version) {
    throw new Refusal(422, 'changed_meanwhile', `Another manager has changed this ${what} meanwhile.`);
  }
}

/** Reports the first problem of each field, and the first of all as the message. */
export function invalidInput(issues: readonly z.core.$ZodIssue[]): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) {
    if (path[0] !== undefined) fields[String(path[0])] ??= message;
  }
  return new Refusal(422, 'invalid', issues[0]?.message ?? 'This request is not valid.', { fields });
}

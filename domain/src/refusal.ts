import { z } from 'zod';

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  yours: z.boolean().optional().meta({ description: "On a 409: the overlap is the caller's own booking" }),
});
export type RefusalBody = z.output<typeof refusalSchema>;

export const SLOT_TAKEN_MESSAGE = 'This slot was just taken';

/** A request that the product turns down. Its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Pick<RefusalBody, 'fields' | 'yours'> = {},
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

/** Reports the first problem of each field, and the first of all as the message. */
export function invalidInput(issues: readonly z.core.$ZodIssue[]): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) {
    if (path[0] !== undefined) fields[String(path[0])] ??= message;
  }
  return new Refusal(422, 'invalid', issues[0]?.message ?? 'This request is not valid.', { fields });
}

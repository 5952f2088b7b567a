import type { RefusalBody } from '@resource-booking/domain/refusal';

const MESSAGES = {
  unreachable: 'The server cannot be reached. Check your connection.',
  database: 'The server has a problem with its database.',
  intercepted: 'Something else answers in place of the server. This Wi-Fi may want you to sign in.',
  diskFull: "The server's disk is full. Tell whoever runs it.",
  timeout: 'The server took too long to answer.',
  fault: 'The server had a problem. Try again.',
  abandoned: 'This request is no longer needed.',
};

/** The one shape of a failed API call. Its message is fit to show. */
export class CallFailure extends Error {
  readonly kind: keyof typeof MESSAGES | 'refused';
  readonly refusal: RefusalBody | undefined;

  constructor(cause: keyof typeof MESSAGES | RefusalBody) {
    super(typeof cause === 'string' ? MESSAGES[cause] : cause.message);
    this.kind = typeof cause === 'string' ? cause : 'refused';
    this.refusal = typeof cause === 'string' ? undefined : cause;
  }
}

/** The server's refusal, if it gave one. After any other failure, a write may or may not have happened. */
export const refusalOf = (error: unknown): RefusalBody | undefined =>
  error instanceof CallFailure ? error.refusal : undefined;

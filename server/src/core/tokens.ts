import { hash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** What is stored in place of a token. */
export const digestOf = (text: string): Buffer => hash('sha256', text, 'buffer');

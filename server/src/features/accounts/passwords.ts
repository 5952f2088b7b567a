import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same accented letter in different ways.
const normalised = (password: string): string => password.normalize('NFKC');

/** argon2id, with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

/** Takes as long for an unknown account as for a wrong password. */
export const passwordMatches = (passwordHash: string | undefined, password: string): Promise<boolean> =>
  passwordHash ? verify(passwordHash, normalised(password)) : hashPassword(password).then(() => false);

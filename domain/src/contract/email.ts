import { z } from 'zod';

const EMAIL = /^[^\s@"<>(),;:\\[\]\p{C}]{1,64}@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** `toLowerCase` ends a word in ς, which in a domain is another letter than the σ that Σ stands for. */
const lowerCased = (email: string): string =>
  email.replace(/@.*/, (domain) => domain.replace(/Σ/g, 'σ')).toLowerCase();

export const emailField = z
  .string({ error: 'Enter your email address.' })
  .overwrite((email) => lowerCased(email.normalize('NFKC').trim()))
  .refine((email) => email.length <= 254 && EMAIL.test(email), 'Enter an email such as name@example.com.');

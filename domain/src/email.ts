import { z } from 'zod';

const EMAIL = /^[^\s@"<>(),;:\\[\]\p{C}]{1,64}@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const emailField = z
  .string({ error: 'Enter your email address.' })
  .overwrite((email) => email.normalize('NFKC').trim().toLowerCase())
  .refine((email) => email.length <= 254 && EMAIL.test(email), 'Enter an email such as name@example.com.');

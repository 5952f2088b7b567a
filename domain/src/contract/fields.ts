import { z } from 'zod';

const UNSTORABLE = /[\0\p{Cs}]/u;
const CONTROL = /\p{Cc}/u;
const VISIBLE = /[^\s\p{Cf}]/u;

const characterCount = (text: string): number => [...text].length;

/** Any text that PostgreSQL can hold, counted in characters. */
export const textField = (label: string, max: number): z.ZodString =>
  z
    .string({ error: `${label} is missing.` })
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that cannot be stored.`)
    .overwrite((text) => text.normalize('NFC').trim())
    .refine((text) => characterCount(text) <= max, `${label} can have at most ${max} characters.`);

export const nameField = (min: number, max: number): z.ZodString =>
  textField('The name', max)
    .overwrite((name) => name.replace(/[ \t\r\n\u00a0]+/g, ' '))
    .refine((name) => VISIBLE.test(name), 'Enter a name.')
    .refine((name) => characterCount(name) >= min, `The name needs at least ${min} characters.`)
    .refine((name) => !CONTROL.test(name), 'The name holds a control character. Type it again.')
    .meta({ description: `${min} to ${max} characters` });

export const passwordField = z
  .string({ error: 'Enter your password.' })
  .min(1, 'Enter your password.')
  .refine((password) => characterCount(password) <= 256, 'A password can have at most 256 characters.');

export const newPasswordField = passwordField.refine(
  (password) => characterCount(password) >= 8,
  'Use at least 8 characters.',
);

export const idField = z.guid({ error: 'This is not an id.' }).toLowerCase();

export const wholeNumberField = (min: number, max: number, message: string): z.ZodInt =>
  z.int({ error: message }).min(min, message).max(max, message);

export const versionField = wholeNumberField(0, 2 ** 31 - 1, 'Give the version that you last read.');

/** A switch in a query string. */
export const flagField = z.enum(['true', 'false'], { error: 'Say true or false.' }).optional();

const inSupportedYears = (text: string): boolean => text >= '1970' && text < '3000';
const YEAR_RANGE = 'Use a year from 1970 to 2999.';

export const dateField = z.iso
  .date({ error: 'Enter a real date as YYYY-MM-DD.' })
  .refine(inSupportedYears, YEAR_RANGE);

export const instantField = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
    error: 'Give an ISO 8601 time with Z or an offset.',
  })
  .refine(inSupportedYears, YEAR_RANGE);

const TIME_FORMAT = 'Enter a time as HH:mm.';
export const timeField = z.string({ error: TIME_FORMAT }).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_FORMAT);
export const endTimeField = z
  .string({ error: TIME_FORMAT })
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME_FORMAT);

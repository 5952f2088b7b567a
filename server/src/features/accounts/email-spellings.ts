import { emailField } from '@resource-booking/domain/contract/email';
import { toASCII, toUnicode } from 'tr46';

/**
 * The ways in which one address may be stored, with the one for a new account first: its domain in Unicode,
 * if that can be typed and means the same domain. Older accounts hold whichever spelling they registered with.
 */
export function spellingsOf(email: string): [preferred: string, ...others: string[]] {
  const [name, domain = ''] = email.split('@');
  const ascii = toASCII(domain);
  if (!ascii) return [email];
  const unicode = toUnicode(ascii).domain;
  const [readable, encoded] = [`${name}@${unicode}`, `${name}@${ascii}`];
  if (toASCII(unicode) !== ascii) return [email];
  return emailField.safeParse(readable).data === readable ? [readable, encoded, email] : [encoded, email];
}

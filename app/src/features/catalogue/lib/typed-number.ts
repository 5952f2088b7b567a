import { z } from 'zod';

const DIGIT = /\p{Nd}/u;

/** Unicode lays every script's digits out in runs of ten, from zero. */
function digitValue(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let runStart = point;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((point - runStart) % 10);
}

/** A whole number as typed on any script's keypad. Empty is null, and anything else is NaN. */
export const typedNumber = z.string().transform((text) => {
  const digits = text.trim().replace(/\p{Nd}/gu, digitValue);
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
});

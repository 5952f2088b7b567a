import type { Page } from '@resource-booking/domain/contract/endpoint';
import { dateField, idField, textField } from '@resource-booking/domain/contract/fields';
import { Refusal } from '@resource-booking/domain/refusal';
import { z } from 'zod';

export const NIL_ID = '00000000-0000-0000-0000-000000000000';

export const cursorInstant = z.iso
  .datetime({ precision: 3 })
  .refine((instant) => dateField.safeParse(instant.slice(0, 10)).success);
export const cursorPosition = z.string().regex(/^\d{1,18}$/);

/** The sort key of the last row seen, or `first` for the first page. */
export function readCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>, first: Key): Key {
  if (cursor === undefined) return first;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = 'This cursor is not valid. Start from the first page.';
    throw new Refusal(422, 'invalid', message, { fields: { cursor: message } });
  }
}

export const cursorOf = (key: unknown): string => Buffer.from(JSON.stringify(key)).toString('base64url');

/** `rows` holds one row more than the page, if there is a further page. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? cursorOf(keyOf(last)) : null };
}

const nameKey = z.tuple([textField('The cursor', 80), idField]);

export const readNameCursor = (cursor: string | undefined): [string, string] =>
  readCursor(cursor, nameKey, ['', NIL_ID]);

export const toNamePage = <Row extends { id: string; name: string }>(rows: Row[], limit: number): Page<Row> =>
  toPage(rows, limit, ({ name, id }) => [name, id]);

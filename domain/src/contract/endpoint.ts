import { z } from 'zod';
import { idField } from './fields';
import { LIMITS } from '../limits';

/** Who may call: anyone, any signed-in account, either role of an organisation, or one role. */
export type Access = 'public' | 'account' | 'member' | 'manager' | 'consumer';

/** One route of the HTTP contract. The server registers it and the app calls it from this one record. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  status: 200 | 201 | 204;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  reply?: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'headers' | 'body';

/** What a client sends to an endpoint. */
export type RequestOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.input<E[Part]> };

/** The same request, after validation. */
export type ParsedRequestOf<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : void;

export const idParams = z.object({ id: idField });

const PAGE_SIZE_RANGE = `Ask for 1 to ${LIMITS.largestPageSize} items.`;
export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>({ error: PAGE_SIZE_RANGE })
    .int(PAGE_SIZE_RANGE)
    .min(1, PAGE_SIZE_RANGE)
    .max(LIMITS.largestPageSize, PAGE_SIZE_RANGE)
    .default(LIMITS.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

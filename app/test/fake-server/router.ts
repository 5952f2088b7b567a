import { randomUUID } from 'node:crypto';
import type { Access, Endpoint, ParsedRequestOf, ReplyOf } from '@resource-booking/domain/contract/endpoint';
import { invalidInput, Refusal, signedOut, withdrawn } from '@resource-booking/domain/refusal';
import type { z } from 'zod';
import type { Account, Member, Records, Session } from './records';

export interface FakeRequest {
  method: string;
  url: string;
  /** By lower-case name. */
  headers: Record<string, unknown>;
  body: string | undefined;
}

export interface FakeReply {
  status: number;
  body: string | undefined;
}

export interface Context {
  records: Records;
  now: number;
}

type Call<E extends Endpoint> = Context &
  ParsedRequestOf<E> & { setStatus: (status: number) => void } & (E['access'] extends 'public'
    ? unknown
    : {
        token: string;
        key: string;
        session: Session;
        caller: E['access'] extends 'account' ? Account : Member;
      });

export interface Route {
  endpoint: Endpoint;
  handle: (call: any) => unknown;
}

export const route = <E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => ReplyOf<E>): Route => ({
  endpoint,
  handle,
});

function requireAccess(caller: Account | undefined, access: Access): void {
  if (access === 'public') return;
  if (!caller) throw signedOut();
  const isAllowed = access === 'account' || access === caller.role || (access === 'member' && caller.role);
  if (!isAllowed) throw new Refusal(403, 'forbidden', `This is for a ${access}.`);
}

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) throw invalidInput(result.error.issues);
  return result?.data;
}

export function dispatch(routes: readonly Route[], context: Context, request: FakeRequest): FakeReply {
  const { pathname, searchParams } = new URL(request.url);
  const id = /[0-9a-f-]{36}/.exec(pathname)?.[0];
  const path = id ? pathname.replace(id, ':id') : pathname;
  const match = routes.find(({ endpoint }) => endpoint.method === request.method && endpoint.path === path);
  if (!match) throw new Error(`The fake server has no ${request.method} ${path}.`);

  const { endpoint, handle } = match;
  const token = String(request.headers.authorization).replace('Bearer ', '');
  const session = context.records.sessions.get(token);
  let status: number = endpoint.status;
  try {
    requireAccess(session?.account, endpoint.access);
    const key = String(request.headers['idempotency-key'] ?? randomUUID());
    const writes = session?.account.writes;
    if (writes?.get(key)?.landed === false) throw withdrawn();
    const reply: any = handle({
      ...context,
      token,
      key,
      session,
      caller: session?.account,
      params: parse(endpoint.params, { id }),
      query: parse(endpoint.query, Object.fromEntries(searchParams)),
      body: parse(endpoint.body, request.body && JSON.parse(request.body)),
      setStatus: (other: number) => (status = other),
    });
    if (!writes?.has(key)) writes?.set(key, { landed: true, id: status === 201 ? reply.id : null });
    // The schema drops the fields that only the records hold.
    return { status, body: JSON.stringify(endpoint.reply?.parse(reply)) };
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, body: JSON.stringify(error.body) };
    throw error;
  }
}

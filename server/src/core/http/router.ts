import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { Endpoint, ParsedRequestOf, ReplyOf } from '@resource-booking/domain/contract/endpoint';
import { invalidInput, notFound, refusalSchema } from '@resource-booking/domain/refusal';
import { writeHeaders } from '@resource-booking/domain/contract/writes.contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { requireAccess, type Caller, type FindCaller, type Member } from '#server/core/caller';
import type { Created } from '#server/core/write-keys';
import { answerRead } from './reading';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
  interface FastifyContextConfig {
    access?: Endpoint['access'];
  }
}

type CallerOf<E extends Endpoint> = E['access'] extends 'public'
  ? undefined
  : E['access'] extends 'account'
    ? Caller
    : Member;

export type Call<E extends Endpoint> = Omit<ParsedRequestOf<E>, 'headers'> & {
  caller: CallerOf<E>;
  address: () => string;
  setStatus: (status: number) => void;
};

interface RouteOptions<E extends Endpoint> {
  /** Whether all of an organisation's members get this same reply, so that those who ask together can share it. */
  sameForAll?: (call: Call<E>) => boolean;
  /** A route that changes nothing, though it is not a GET. */
  onlyReads?: boolean;
  rateLimit?: RateLimitOptions;
}

/** Registers one endpoint of the contract. Its handler runs only for a caller whom `access` admits. */
export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<ReplyOf<E>>,
  options?: RouteOptions<E>,
) => void;

/** A create whose key was seen before answers 200. */
export async function answerCreated<Item>(
  { setStatus }: Pick<Call<Endpoint>, 'setStatus'>,
  created: Promise<Created<Item>>,
): Promise<Item> {
  const { item, repeated } = await created;
  if (repeated) setStatus(200);
  return item;
}

export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');

// Only an address that no route serves has none.
const accessOf = (request: FastifyRequest): Endpoint['access'] =>
  request.routeOptions.config.access ?? 'public';

const jsonSchemaOf = (schema: z.ZodType, io: 'input' | 'output'): object =>
  z.toJSONSchema(schema, { target: 'openapi-3.0', io });

// Fastify writes replies from these schemas, so a field outside the contract cannot leak.
function describe({ summary, access, status, params, query, headers, body, reply }: Endpoint): FastifySchema {
  const inputs = Object.entries({ params, querystring: query, headers, body }).flatMap(([part, schema]) =>
    schema ? [[part, jsonSchemaOf(schema, 'input')] as const] : [],
  );
  const success = reply ? jsonSchemaOf(reply, 'output') : { type: 'null' };
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...Object.fromEntries(inputs),
    response: {
      [status]: success,
      ...(headers && { 200: success }),
      default: jsonSchemaOf(refusalSchema, 'output'),
    },
  };
}

function parse<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output | undefined {
  const result = schema?.safeParse(input);
  if (result?.error) throw invalidInput(result.error.issues);
  return result?.data;
}

function parseParams(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) throw notFound('record');
  return result?.data;
}

/** Guards every route registered after it, and refuses to register one that does not state its access. */
export function guardRoutes(app: FastifyInstance, findCaller: FindCaller): Route {
  app.decorateRequest('caller');
  // zod validates, below: the JSON schemas of a request only describe it.
  app.setValidatorCompiler(() => () => true);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it.`);
  });

  app.addHook('onRequest', async (request) => {
    if (accessOf(request) === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await findCaller(token) : undefined;
  });

  // After the rate limit, so that refused requests count too, and before the body is read.
  app.addHook('preParsing', (request, _, payload, done) => {
    const access = accessOf(request);
    if (access !== 'public') requireAccess(request.caller, access);
    done(null, payload);
  });

  return (endpoint, handle, { sameForAll, onlyReads = endpoint.method === 'GET', rateLimit } = {}) =>
    void app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access, rateLimit },
      schema: describe(endpoint),
      handler: async (request, reply) => {
        const { caller } = request;
        if (caller && !onlyReads) caller.writeKey = parse(writeHeaders, request.headers)?.['idempotency-key'];
        const call = {
          params: parseParams(endpoint.params, request.params),
          query: parse(endpoint.query, request.query),
          body: parse(endpoint.body, request.body),
          caller,
          address: () => addressOf(request),
          setStatus: (status: number) => void reply.code(status),
        } as Parameters<typeof handle>[0];
        void reply.code(endpoint.status);

        // Writes wait in the lane of the organisation that they lock.
        if (!caller || !onlyReads) return reply.send(await handle(call));
        const asker = { owner: caller.orgId ?? caller.userId, shared: sameForAll?.(call) ?? false };
        return answerRead(reply, asker, () => handle(call));
      },
    });
}

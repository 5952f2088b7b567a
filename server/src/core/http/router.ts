import { normalizeIP } from '@fastify/rate-limit';
import type { Endpoint, ParsedRequestOf, ReplyOf } from '@resource-booking/domain/endpoint';
import { invalidInput, notFound, refusalSchema } from '@resource-booking/domain/refusal';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { requireAccess, type Caller, type FindCaller, type Member } from '#server/core/caller';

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

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: CallerOf<E>;
  address: () => string;
  setStatus: (status: number) => void;
};

/** Registers one endpoint of the contract. Its handler runs only for a caller whom `access` admits. */
export type Route = <E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => Promise<ReplyOf<E>>) => void;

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

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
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

  return (endpoint, handle) =>
    void app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access },
      schema: describe(endpoint),
      handler: async (request, reply) => {
        const call = {
          params: parseParams(endpoint.params, request.params),
          query: parse(endpoint.query, request.query),
          headers: parse(endpoint.headers, request.headers),
          body: parse(endpoint.body, request.body),
          caller: request.caller,
          address: () => addressOf(request),
          setStatus: (status: number) => void reply.code(status),
        };
        void reply.code(endpoint.status);
        return reply.send(await handle(call as Parameters<typeof handle>[0]));
      },
    });
}

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { LIMITS } from '@resource-booking/domain/limits';
import { Refusal } from '@resource-booking/domain/refusal';
import { SERVER_TIME_HEADER } from '@resource-booking/domain/contract/writes.contract';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Settings } from '#server/core/settings';
import { answerWithRefusal, errorForLog, unreadable } from './errors';
import { REQUEST_LIMIT } from './request-limits';
import { API_HEADERS } from './security-headers';

function acceptJsonOnly(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Clients name a content type even when they send nothing.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_, body, done) =>
    done(body ? unreadable() : null),
  );
}

/** Fastify with everything that is the same for every route. */
export async function createHttpServer(settings: Settings, now: () => number): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: settings.logLevel, serializers: { err: errorForLog } },
    // Its own request lines hold the address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyKilobytes * 1024,
    requestTimeout: 30_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: answerWithRefusal,
  });
  app.decorate('settings', settings);
  acceptJsonOnly(app);
  app.setErrorHandler(answerWithRefusal);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such route.');
  });
  if (settings.logLevel === 'debug') {
    app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'request',
      ),
    );
  }

  app.addHook('onRequest', (_, reply, done) => {
    void reply.headers(API_HEADERS).header(SERVER_TIME_HEADER, now());
    done();
  });
  // Any origin is safe: the API takes no cookies, only a token that the page must already hold.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Resource Booking', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  if (settings.rateLimit) await app.register(rateLimit, REQUEST_LIMIT);
  return app;
}

import { LIMITS } from '@resource-booking/domain/limits';
import { Refusal, slotTaken } from '@resource-booking/domain/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { TooManyAttempts } from '#server/core/attempts';
import { DatabaseUnavailable } from '#server/core/database';
import { isDiskFull } from '#server/core/disk-full';
import type { Settings } from '#server/core/settings';

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
  }
}

type Failure = Error & { statusCode?: number; code?: string; constraint?: string };

export const unreadable = (): Refusal =>
  new Refusal(
    400,
    'unreadable',
    'This request could not be read. Send a valid address, and JSON as application/json.',
  );

function refusalFor(error: Failure, settings: Settings): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable && isDiskFull(error, settings)) {
    return new Refusal(
      503,
      'disk_full',
      "The disk of the server's database is full. Ask whoever runs the server to free some space.",
    );
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.');
  }
  if (error.constraint === 'bookings_never_overlap') return slotTaken(false);
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', `A request can hold at most ${LIMITS.bodyKilobytes} kB.`);
  }
  if (error.statusCode && error.statusCode < 500) return unreadable();
  return new Refusal(500, 'server_fault', 'Something went wrong on the server. Try again.');
}

export function answerWithRefusal(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request.server.settings);
  if (refusal.status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, refusal.code);
  if (refusal instanceof TooManyAttempts) void reply.header('retry-after', refusal.retryAfterSeconds);
  void reply.code(refusal.status).send(refusal.body);
}

/** PostgreSQL and mail servers quote people's data in their messages, so an error with a code loses its message. */
export function errorForLog(error: Failure): { type: string; message: string; stack: string } {
  const source: Failure = error.cause instanceof Error ? error.cause : error;
  return {
    type: source.name,
    message: source.code ? `${source.code} ${source.constraint ?? ''}`.trim() : source.message,
    stack: (source.stack ?? '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}

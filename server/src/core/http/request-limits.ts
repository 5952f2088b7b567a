import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { TooManyAttempts } from '#server/core/attempts';
import { addressOf } from './router';

export const SIGNED_IN_PER_MINUTE = 1200;
const ADDRESS_PER_MINUTE = 6000;

/** Counted by each process, for one account or, without one, for one address. */
export const perMinute = (what: string, max: (request: FastifyRequest) => number): RateLimitOptions => ({
  timeWindow: '1 minute',
  keyGenerator: (request) => request.caller?.userId ?? addressOf(request),
  max,
  errorResponseBuilder: (_, { max, ttl }) =>
    new TooManyAttempts({ what, max, minutes: 1 }, Math.ceil(ttl / 1000)),
});

export const REQUEST_LIMIT = perMinute('requests', ({ caller }) =>
  caller ? SIGNED_IN_PER_MINUTE : ADDRESS_PER_MINUTE,
);

import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

/** All that a JSON reply needs. Pages replace these with the full set. */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

const protectPage = helmet({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    directives: {
      // A build may name another server, and Sentry.
      connectSrc: ['*', 'ws:', 'wss:'],
      // Phones on the local network reach the server over plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
});

export function setPageHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.removeHeader('content-security-policy');
  protectPage(request.raw, reply.raw, done);
}

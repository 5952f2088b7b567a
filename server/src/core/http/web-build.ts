import fastifyStatic from '@fastify/static';
import { WEB_PATHS } from '@resource-booking/domain/web-paths';
import type { FastifyInstance } from 'fastify';
import { setPageHeaders } from './security-headers';

const PUBLIC_FILE = { config: { access: 'public', rateLimit: false }, schema: { hide: true } } as const;
const PUBLIC_PAGE = { ...PUBLIC_FILE, onRequest: setPageHeaders };

export async function serveWebBuild(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });

  for (const url of ['/', WEB_PATHS.base, `${WEB_PATHS.base}/*`]) {
    app.get(url, PUBLIC_PAGE, (_, reply) => reply.sendFile('index.html'));
  }
  for (const file of ['service-worker.js', 'app.webmanifest']) {
    app.get(`/${file}`, PUBLIC_PAGE, (_, reply) => reply.sendFile(file));
  }
  // The names of these files hold a hash of their content.
  app.get<{ Params: { '*': string } }>('/assets/*', PUBLIC_FILE, ({ params }, reply) =>
    reply.sendFile(`assets/${params['*']}`, { maxAge: '1y', immutable: true }),
  );
}

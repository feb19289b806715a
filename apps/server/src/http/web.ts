import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { WEB_DIR } from '../paths';
import type { Api } from './api';

/** Exported files other than the page carry their content's hash in their names. */
const HASHED = /^(_expo|assets)\//;

/** Serves the app's web build under `/app`, since its screens share names with the API's paths. */
export async function serveWebApp(api: Api): Promise<void> {
  if (!existsSync(join(WEB_DIR, 'index.html'))) return;
  await api.register(fastifyStatic, { root: WEB_DIR, serve: false, preCompressed: true });

  for (const url of ['/', '/app', '/app/*']) {
    api.get<{ Params: { '*'?: string } }>(
      url,
      { schema: { hide: true }, config: { rateLimit: false } },
      (request, reply) => {
        const path = request.params['*'] ?? '';
        if (HASHED.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
        return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
      },
    );
  }
}

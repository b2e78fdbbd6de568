import { extname } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the app's web build at /app/. Any path that is not a file is one of its screens. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(serveStatic, { root, serve: false, dotfiles: 'allow' });
  for (const path of ['/', '/app']) server.get(path, (_request, response) => response.redirect('/app/'));
  server.get<{ Params: { '*': string } }>('/app/*', (request, response) => {
    const path = request.params['*'];
    // The build names its scripts and assets by their content.
    const lasting = /^(_expo|assets)\//.test(path);
    return response.sendFile(
      extname(path) ? path : 'index.html',
      lasting ? { maxAge: '1y', immutable: true } : { maxAge: 0 },
    );
  });
}

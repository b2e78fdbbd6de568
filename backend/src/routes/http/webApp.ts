import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/**
 * The post editor's sandboxed frame inherits this policy, so its inline scripts carry the page's nonce.
 * A card page passes through its issuer's own sites, so any https page may be framed.
 */
const pagePolicy = (nonce: string, processorOrigin = '') =>
  [
    "default-src 'self'",
    `script-src 'self' 'nonce-${nonce}'`,
    "style-src 'self' 'unsafe-inline'",
    ...['img-src', 'font-src', 'connect-src'].map((kind) => `${kind} 'self' data: blob:`),
    `frame-src 'self' blob: https: ${processorOrigin}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');

/** Serves the app's web build at /app/. Any path that is not a file is one of its screens. */
export async function serveWebApp(
  server: FastifyInstance,
  root: string,
  processorOrigin?: string,
): Promise<void> {
  await server.register(serveStatic, { root, serve: false, dotfiles: 'allow', preCompressed: true });
  for (const path of ['/', '/app']) server.get(path, (_request, response) => response.redirect('/app/'));
  server.get<{ Params: { '*': string } }>('/app/*', async (request, response) => {
    const path = request.params['*'];
    if (extname(path) && path !== 'index.html') {
      // The build names its scripts and assets by their content.
      const lasting = /^(_expo|assets)\//.test(path);
      return response.sendFile(path, lasting ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
    }
    const nonce = randomBytes(16).toString('base64');
    const page = await readFile(join(root, 'index.html'), 'utf8');
    return response
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .header('content-security-policy', pagePolicy(nonce, processorOrigin))
      .send(page.replaceAll('<script', `<script nonce="${nonce}"`));
  });
}

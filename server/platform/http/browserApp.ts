import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { extname, join, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { BROWSER_HEADERS, headersWithGoogleMaps } from './browserHeaders';
import { notFound } from './errors';
import { publicPage } from './route';

const PAGE = 'index.html';

/** The page with its key, and a nonce that is new each time. */
async function sendPageWithMaps(
  reply: FastifyReply,
  folder: string,
  mapsKey: string,
) {
  const nonce = randomBytes(16).toString('base64');
  const keyTag = `<meta name="google-maps-key" content="${encodeURIComponent(mapsKey)}">`;
  const page = await readFile(join(folder, PAGE), 'utf8');
  reply.helmet(headersWithGoogleMaps(nonce));
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(
      page
        .replace('</head>', `${keyTag}</head>`)
        .replace(/<(script|link)\b/g, `$& nonce="${nonce}"`),
    );
}

/** Serves the built browser app under /app/. Only its replies carry browser headers. */
export async function serveBrowserApp(
  http: FastifyInstance,
  folder: string,
  mapsKey?: string,
) {
  for (const path of ['/', '/app']) {
    http.get(path, publicPage(), (_request, reply) => reply.redirect('/app/'));
  }
  await http.register(
    async scope => {
      await scope.register(helmet, BROWSER_HEADERS);
      await scope.register(files, { root: resolve(folder), serve: false });
      scope.get<{ Params: { '*': string } }>(
        '/*',
        publicPage(),
        (request, reply) => {
          const path = request.params['*'];
          if (path.includes('\0')) {
            throw notFound('address');
          }
          // Any other path is a screen.
          const file = extname(path) ? path : PAGE;
          if (file === PAGE && mapsKey) {
            return sendPageWithMaps(reply, folder, mapsKey);
          }
          // A bundled file's name holds its hash.
          return reply.sendFile(
            file,
            path.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {},
          );
        },
      );
    },
    { prefix: '/app' },
  );
}

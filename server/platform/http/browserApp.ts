import { extname, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';
import { publicPage } from './route';

const SELF = "'self'";

/** Serves the built browser app under /app/. Only its replies carry browser headers. */
export async function serveBrowserApp(http: FastifyInstance, folder: string) {
  for (const path of ['/', '/app']) {
    http.get(path, publicPage(), (_request, reply) => reply.redirect('/app/'));
  }
  await http.register(
    async scope => {
      await scope.register(helmet, {
        strictTransportSecurity: { includeSubDomains: false },
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            defaultSrc: [SELF],
            // react-native-web writes its styles into the page.
            styleSrc: [SELF, "'unsafe-inline'"],
            imgSrc: [SELF, 'data:', 'blob:'],
            fontSrc: [SELF, 'data:'],
            mediaSrc: [SELF, 'blob:'],
            objectSrc: ["'none'"],
            baseUri: [SELF],
            formAction: [SELF],
            frameAncestors: ["'none'"],
          },
        },
      });
      await scope.register(files, { root: resolve(folder), serve: false });
      scope.get<{ Params: { '*': string } }>(
        '/*',
        publicPage(),
        (request, reply) => {
          const path = request.params['*'];
          if (path.includes('\0')) {
            throw notFound('address');
          }
          // Any other path is a screen. A bundled file's name holds its hash.
          return reply.sendFile(
            extname(path) ? path : 'index.html',
            path.startsWith('assets/') ? { maxAge: '1y', immutable: true } : {},
          );
        },
      );
    },
    { prefix: '/app' },
  );
}

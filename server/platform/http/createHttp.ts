import type { Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { SERVER_TIME_HEADER } from '@guard/core/api/call';
import Fastify, { LogController, type FastifyReply } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { version } from '../../../package.json';
import type { Clock } from '../scheduling/clock';
import { limitBodiesInFlight } from './bodiesInFlight';
import { notFound, refusal } from './errors';
import { readJsonBody } from './jsonBody';
import { DEFAULT_BODY_LIMIT, publicPage } from './route';
import { sendError } from './sendError';
import { validate } from './validate';

export interface HttpOptions {
  clock: Clock;
  /** Where log lines go. Without it nothing is logged. */
  log?: { write(line: string): void };
  tls?: { cert: Buffer; key: Buffer };
  /** Believe the one proxy in front about the client's address and protocol. */
  behindProxy?: boolean;
}

/** Longer than the longest ping interval, so a phone keeps one TLS connection. */
const KEEP_ALIVE_MS = 330_000;
const REQUEST_TIMEOUT_MS = 300_000;

/** Fastify with this API's conventions, and no routes but its OpenAPI document. */
export async function createHttp({
  clock,
  log,
  tls,
  behindProxy,
}: HttpOptions) {
  const stamp = (reply: FastifyReply) =>
    reply.header(SERVER_TIME_HEADER, clock.now());
  const timeouts = {
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  };
  const http = Fastify<Server>({
    ...timeouts,
    ...(tls && {
      serverFactory: handler =>
        Object.assign(createTlsServer(tls, handler), timeouts),
    }),
    logger: log ? { level: 'warn', stream: log } : false,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: logger => logger,
    trustProxy: (_address, hop) => behindProxy === true && hop === 0,
    bodyLimit: DEFAULT_BODY_LIMIT,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, stamp(reply)),
  });

  http.addHook('onRequest', (_request, reply, done) => {
    void stamp(reply);
    done();
  });
  http.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) {
      throw new Error(`The route ${url} has no access rule.`);
    }
  });
  limitBodiesInFlight(http);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) =>
    sendError(notFound('address'), request, reply),
  );

  // Schemas copy only the keys they know, so a `__proto__` key goes nowhere.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    readJsonBody,
  );
  // Some clients label a request that has no body as a form.
  http.addContentTypeParser(
    '*',
    { parseAs: 'string' },
    async (_request: unknown, text: string) => {
      if (text !== '') {
        throw refusal('malformed', 'Send the body as application/json.');
      }
    },
  );
  http.setValidatorCompiler<z.ZodType>(({ schema }) => value => {
    try {
      return { value: validate(schema, value) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Replies are held to their schemas by the types and by every test's client.
  http.setSerializerCompiler(() => value => JSON.stringify(value));

  await http.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Guard Attendance', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  http.get('/openapi.json', publicPage(), async () => http.swagger());
  return http;
}

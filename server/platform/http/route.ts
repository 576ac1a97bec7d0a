import type { Readable } from 'node:stream';
import {
  ROLE_HEADER,
  type Call,
  type CallParsed,
  type CallReply,
  type FileReply,
} from '@guard/core/api/call';
import { errorSchema } from '@guard/core/schemas/fields';
import type { Role } from '@guard/core/schemas/role';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import { z } from 'zod';
import type { Caller } from './caller';
import { notAllowed } from './errors';
import { JsonStream } from './jsonStream';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    access?: Call['access'];
  }
}

export const KB = 1024;
export const DEFAULT_BODY_LIMIT = 64 * KB;
/** Fits a 2 MB photo in base64. */
export const PHOTO_BODY_LIMIT = 3072 * KB;

/** Options for a route that is open to all and is no part of the API. */
export const publicPage = () =>
  ({ schema: { hide: true }, config: { access: 'anyone' } }) as const;

interface FileContent {
  content: Buffer | Readable | string;
  /** Offers the file as a download under this name. */
  fileName?: string;
}

export type RouteInput<C extends Call> = CallParsed<C> & {
  caller: C['access'] extends 'anyone' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

type RouteOutput<C extends Call> = C['reply'] extends FileReply
  ? FileContent
  : CallReply<C> | JsonStream<CallReply<C>>;

export type RouteOptions = Pick<
  RouteShorthandOptions,
  'bodyLimit' | 'config' | 'onSend' | 'schema'
>;

/** Serves a declared call: its access rule, validation and OpenAPI entry. */
export type Route = <C extends Call>(
  call: C,
  handler: (input: RouteInput<C>) => Promise<RouteOutput<C>>,
  options?: RouteOptions,
) => void;

function schemaOf(call: Call) {
  const { access, params, query, body, reply } = call;
  const success =
    typeof reply === 'string'
      ? { content: { [reply]: { schema: z.file() } } }
      : reply;
  return {
    summary: call.summary,
    description: `For ${access === 'anyone' ? access : access.join(', ')}.`,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [call.status ?? 200]: success, '4xx': errorSchema },
  };
}

function attachment(fileName: string) {
  const ascii = fileName.normalize('NFKD').replace(/[^\w .-]/g, '');
  return `attachment; filename="${ascii}"`;
}

export function createRouter(
  http: FastifyInstance,
  identify: (request: FastifyRequest) => Promise<Caller>,
) {
  const calls: Call[] = [];
  http.decorateRequest('caller', null);

  // Runs before the body is read, so a stranger cannot make the server parse one.
  const admit =
    (roles: readonly Role[]) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      request.caller = await identify(request);
      if (request.method === 'GET') {
        void reply.header(ROLE_HEADER, request.caller.role);
      }
      if (!roles.includes(request.caller.role)) {
        throw notAllowed();
      }
    };

  const route: Route = (call, handler, options) => {
    calls.push(call);
    const isRead = call.method === 'GET';
    http.route({
      method: call.method,
      url: call.path,
      ...options,
      schema: { ...schemaOf(call), ...options?.schema },
      config: { ...options?.config, access: call.access },
      // Replies to writes are small, and a ping should pay for no extra hook.
      ...(!isRead && { compress: false }),
      onRequest: call.access === 'anyone' ? [] : [admit(call.access)],
      async handler(request, reply) {
        void reply.status(call.status ?? 200);
        if (isRead) {
          void reply.header('cache-control', 'no-store');
        }
        const { params, query, body, caller } = request;
        // The access hook and the validator have given these the call's types.
        const input: unknown = { params, query, body, caller, request, reply };
        const output = await handler(input as RouteInput<typeof call>);
        if (output instanceof JsonStream) {
          return reply
            .type('application/json; charset=utf-8')
            .send(output.open());
        }
        if (typeof call.reply !== 'string') {
          // Fastify would skip `onSend` for an empty reply to a sender who has hung up.
          return output === undefined ? reply.send() : output;
        }
        const { content, fileName } = output as FileContent;
        if (fileName) {
          void reply.header('content-disposition', attachment(fileName));
        }
        const charset = call.reply === 'text/csv' ? '; charset=utf-8' : '';
        return reply
          .header('x-content-type-options', 'nosniff')
          .type(call.reply + charset)
          .send(content);
      },
    });
  };

  return { route, calls };
}

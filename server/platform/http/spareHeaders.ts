import type { FastifyReply } from 'fastify';

/**
 * Leaves out of a JSON reply what a client knows without being told: that
 * HTTP/1.1 keeps the connection, that JSON is UTF-8, and a second clock.
 */
export function spareHeaders(reply: FastifyReply) {
  reply.raw.sendDate = false;
  // It is already set, to `close`, only while the server shuts down.
  if (!reply.raw.hasHeader('connection')) {
    reply.raw.removeHeader('connection');
  }
  // Fastify adds a charset unless the reply has its own serializer.
  void reply.type('application/json').serializer(JSON.stringify);
}

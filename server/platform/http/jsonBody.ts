import type { FastifyRequest } from 'fastify';
import { giveWay } from '../scheduling/giveWay';
import { refusal } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A large body is not parsed until this resolves. */
    admitLargeBody?(request: FastifyRequest, bytes: number): Promise<void>;
  }
}

/** About twenty pings. */
const SMALL_BODY_BYTES = 4096;

const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes: Buffer): unknown {
  try {
    return bytes.length === 0 ? undefined : JSON.parse(utf8.decode(bytes));
  } catch {
    throw refusal('malformed', 'The body is not valid JSON in UTF-8.');
  }
}

export async function readJsonBody(request: FastifyRequest, bytes: Buffer) {
  if (bytes.length <= SMALL_BODY_BYTES) {
    return parseJson(bytes);
  }
  await request.routeOptions.config.admitLargeBody?.(request, bytes.length);
  await giveWay();
  const json = parseJson(bytes);
  // Validation comes next, and takes as long again.
  await giveWay();
  return json;
}

import type { FastifyRequest } from 'fastify';
import { giveWay } from '../scheduling/giveWay';
import { refusal, tooLarge } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A large body is not parsed until this resolves. */
    admitLargeBody?(request: FastifyRequest, bytes: number): Promise<void>;
  }
}

/** About twenty pings. */
export const SMALL_BODY_BYTES = 4096;

/** A guard waits for a clock-in, so it does not queue with long tasks. */
const SELFIE_BODY_BYTES = 160 * 1024;

/** Any body up to this size parses quickly, and the largest backlog is smaller. */
const UNCOUNTED_BYTES = 512 * 1024;
/** Three times what the largest backlog holds. */
const MAX_VALUES = 60_000;
const BEFORE_A_VALUE = Buffer.from(',[{');

/** Room for a photo is also room for a million `{}`, which parse a hundred times slower. */
function hasTooManyValues(json: Buffer) {
  let count = 0;
  return BEFORE_A_VALUE.some(sign => {
    let at = json.indexOf(sign);
    while (at >= 0 && ++count <= MAX_VALUES) {
      at = json.indexOf(sign, at + 1);
    }
    return at >= 0;
  });
}

const utf8 = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes: Buffer): unknown {
  try {
    return bytes.length === 0 ? undefined : JSON.parse(utf8.decode(bytes));
  } catch {
    throw refusal('malformed', 'The body is not valid JSON in UTF-8.');
  }
}

export async function readJsonBody(request: FastifyRequest, bytes: Buffer) {
  const { admitLargeBody } = request.routeOptions.config;
  if (bytes.length <= (admitLargeBody ? SMALL_BODY_BYTES : SELFIE_BODY_BYTES)) {
    return parseJson(bytes);
  }
  if (bytes.length > UNCOUNTED_BYTES && hasTooManyValues(bytes)) {
    throw tooLarge('The request holds too many values.');
  }
  await admitLargeBody?.(request, bytes.length);
  await giveWay();
  const json = parseJson(bytes);
  // Validation comes next, and takes as long again.
  await giveWay();
  return json;
}

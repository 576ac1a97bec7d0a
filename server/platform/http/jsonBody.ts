import { setImmediate } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import { takeTurns } from '../scheduling/takeTurns';
import { refusal } from './errors';

/** About twenty pings. */
const SMALL_BODY_BYTES = 4096;

const inTurn = takeTurns();

/** Gives each large step a turn of the event loop, so small requests get by. */
export const asLargeStep = <Result>(step: () => Result) =>
  inTurn(() => setImmediate().then(step));

const utf8 = new TextDecoder('utf-8', { fatal: true });

export function parseJson(bytes: Buffer): unknown {
  try {
    return bytes.length === 0 ? undefined : JSON.parse(utf8.decode(bytes));
  } catch {
    throw refusal('malformed', 'The body is not valid JSON in UTF-8.');
  }
}

/** A large body that its route will parse and check when its turn comes. */
export class UnreadBody {
  constructor(readonly bytes: Buffer) {}
}

export async function readJsonBody(request: FastifyRequest, bytes: Buffer) {
  if (bytes.length <= SMALL_BODY_BYTES) {
    return parseJson(bytes);
  }
  return request.routeOptions.config.takesBursts
    ? new UnreadBody(bytes)
    : asLargeStep(() => parseJson(bytes));
}

import { setImmediate } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import { takeTurns } from '../takeTurns';
import { refusal } from './errors';

/** About twenty pings. */
const SMALL_BODY_CHARS = 4096;

const inTurn = takeTurns();

/** Gives each large step a turn of the event loop, so small requests get by. */
export const asLargeStep = <Result>(step: () => Result) =>
  inTurn(() => setImmediate().then(step));

export function parseJson(text: string): unknown {
  try {
    return text === '' ? undefined : JSON.parse(text);
  } catch {
    throw refusal('malformed', 'The body is not valid JSON.');
  }
}

/** A large body that its route will parse and check when its turn comes. */
export class UnreadBody {
  constructor(readonly text: string) {}
}

export async function readJsonBody(request: FastifyRequest, text: string) {
  if (text.length <= SMALL_BODY_CHARS) {
    return parseJson(text);
  }
  return request.routeOptions.config.takesBursts
    ? new UnreadBody(text)
    : asLargeStep(() => parseJson(text));
}

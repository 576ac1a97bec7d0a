import type { FastifyRequest } from 'fastify';
import type { Database } from '../../platform/db/database';
import { prepareForList, type List } from '../../platform/db/prepared';
import { readTogether } from '../../platform/db/readTogether';
import type { Caller } from '../../platform/http/caller';
import { notSignedIn, slowDown } from '../../platform/http/errors';
import { createMinuteCounter } from '../../platform/http/rateLimit';
import type { Clock } from '../../platform/scheduling/clock';
import type { Tokens } from './tokens';

const loadCallers = prepareForList('text', (db, sessionIds: List<string>) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .innerJoin('agencies', 'agencies.id', 'members.agencyId')
    .select(eb => [
      'sessions.id as sessionId',
      'memberId',
      'agencyId',
      'role',
      eb('rosterVersion', '+', eb.ref('settingsVersion')).as('rosterVersion'),
    ])
    .where('sessions.id', 'in', sessionIds)
    .where('active', '=', 1),
);

/**
 * Nothing is cached, so a deactivation or a role change on any server holds
 * from the next request. Requests that arrive together share one query.
 */
const lookUpTogether = ({ read }: Database) =>
  readTogether(async (sessionIds: string[]): Promise<Map<string, Caller>> => {
    const callers = await loadCallers(read, sessionIds);
    return new Map(callers.map(caller => [caller.sessionId, caller]));
  });

export function createCallerLookup(
  parts: { database: Database; clock: Clock; tokens: Tokens },
  rateLimitPerMin: number,
) {
  const lookUp = lookUpTogether(parts.database);
  const requests = createMinuteCounter(parts.clock, rateLimitPerMin);

  return async ({ headers }: FastifyRequest) => {
    const token = /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    const sessionId = token && parts.tokens.sessionOf(token);
    const caller = sessionId && (await lookUp(sessionId)).get(sessionId);
    if (!caller) {
      throw notSignedIn();
    }
    const waitMs = requests.waitFor(caller.memberId);
    if (waitMs > 0) {
      throw slowDown('Too many requests.', waitMs);
    }
    requests.count(caller.memberId);
    return caller;
  };
}

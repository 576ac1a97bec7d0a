import { createHmac } from 'node:crypto';
import jwt from '@fastify/jwt';
import { ACCESS_TOKEN_LIFE } from '@guard/core/schemas/session';
import { SECOND } from '@guard/core/time/units';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/db/database';
import { initFact } from '../../platform/db/installation';
import type { Clock } from '../../platform/scheduling/clock';
import { randomSecret } from '../../records/secrets';

/** No role or agency: those are looked up on each request, and the token stays small. */
interface Claims {
  sid: string;
  exp: number;
}

/** A token with more left was signed while the clock ran ahead. */
const LONGEST_LIFE = 2 * ACCESS_TOKEN_LIFE;

export async function createTokens(
  http: FastifyInstance,
  database: Database,
  clock: Clock,
) {
  const secret = await initFact(database, 'signingSecret', randomSecret());
  await http.register(jwt, {
    secret,
    // `typ` is optional, and every ping would carry it.
    sign: {
      algorithm: 'HS256',
      noTimestamp: true,
      header: { alg: 'HS256', typ: undefined },
    },
    // The library would judge expiry by the system's clock rather than ours.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  const verified = new LRUCache<string, Claims>({
    max: 50_000,
    memoMethod: token => http.jwt.verify<Claims>(token),
  });

  return {
    signAccess: (sessionId: string) =>
      http.jwt.sign({
        sid: sessionId,
        exp: Math.ceil((clock.now() + ACCESS_TOKEN_LIFE) / SECOND),
      } satisfies Claims),

    /** The session of an access token that is genuine and unexpired, or null. */
    sessionOf(accessToken: string) {
      try {
        const { sid, exp } = verified.memo(accessToken);
        const lifeLeft = exp * SECOND - clock.now();
        return lifeLeft > 0 && lifeLeft < LONGEST_LIFE ? sid : null;
      } catch {
        return null;
      }
    },

    /** Always the same for one token, so a repeated refresh gets the same answer. */
    successorSecret: (refreshToken: string) =>
      createHmac('sha256', secret)
        .update(`refresh ${refreshToken}`)
        .digest('base64url'),
  };
}
export type Tokens = Awaited<ReturnType<typeof createTokens>>;

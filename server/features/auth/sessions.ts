import type { Session } from '@guard/core/schemas/session';
import { DAY } from '@guard/core/time/units';
import type { Db, Tx } from '../../platform/db/types';
import { notSignedIn } from '../../platform/http/errors';
import type { Clock } from '../../platform/scheduling/clock';
import { loadAgency } from '../../records/agencies';
import { loadFullMember } from '../../records/members';
import { hashToken, randomSecret } from '../../records/secrets';
import type { Tokens } from './tokens';

/** A sign-in that goes unused for this long has ended. */
const IDLE_LIFE = 60 * DAY;
/** A member's latest sessions may only look idle, to a clock that runs ahead. */
const NEVER_PURGED = 10;

/** A refresh token is `<session id>.<secret>`. */
const sessionIdOf = (refreshToken: string) => /^[\w-]*/.exec(refreshToken)![0];

export function findSession(db: Db, refreshToken: string) {
  const hash = hashToken(refreshToken);
  return db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .selectAll('sessions')
    .select('agencyId')
    .where('sessions.id', '=', sessionIdOf(refreshToken))
    .where(eb => eb.or({ tokenHash: hash, previousTokenHash: hash }))
    .executeTakeFirst();
}

export async function endSession(tx: Tx, refreshToken: string) {
  const session = await findSession(tx, refreshToken);
  if (session) {
    await tx.deleteFrom('sessions').where('id', '=', session.id).execute();
  }
}

export function createSessions(tokens: Tokens, clock: Clock) {
  const accessTokenFor = ({ refreshToken }: { refreshToken: string }) =>
    tokens.signAccess(sessionIdOf(refreshToken));

  async function describe(
    tx: Tx,
    memberId: string,
    refreshToken: string,
  ): Promise<Session> {
    const member = await loadFullMember(tx, memberId, clock.now());
    if (!member.active) {
      throw notSignedIn();
    }
    return {
      accessToken: accessTokenFor({ refreshToken }),
      refreshToken,
      member,
      agency: await loadAgency(tx, member.agencyId),
    };
  }

  async function open(tx: Tx, memberId: string) {
    const id = randomSecret(12);
    const refreshToken = `${id}.${randomSecret()}`;
    await tx
      .deleteFrom('sessions')
      .where('memberId', '=', memberId)
      .where('refreshedAt', '<', clock.now() - IDLE_LIFE)
      .where('id', 'not in', eb =>
        eb
          .selectFrom('sessions')
          .select('id')
          .where('memberId', '=', memberId)
          .orderBy('refreshedAt', 'desc')
          .limit(NEVER_PURGED),
      )
      .execute();
    await tx
      .insertInto('sessions')
      .values({
        id,
        memberId,
        tokenHash: hashToken(refreshToken),
        refreshedAt: clock.now(),
      })
      .execute();
    return describe(tx, memberId, refreshToken);
  }

  /** Replies get lost, so a used token works again until its successor is used. */
  async function refresh(tx: Tx, refreshToken: string) {
    const session = await findSession(tx, refreshToken);
    if (!session || session.refreshedAt < clock.now() - IDLE_LIFE) {
      throw notSignedIn();
    }
    const successor = `${session.id}.${tokens.successorSecret(refreshToken)}`;
    await tx
      .updateTable('sessions')
      .set({
        tokenHash: hashToken(successor),
        previousTokenHash: hashToken(refreshToken),
        refreshedAt: clock.now(),
      })
      .where('id', '=', session.id)
      .execute();
    return describe(tx, session.memberId, successor);
  }

  return { open, refresh, accessTokenFor };
}
export type Sessions = ReturnType<typeof createSessions>;

import type { Db, Tx } from '../platform/db/types';
import type { Caller } from '../platform/http/caller';
import { notAllowed, notSignedIn } from '../platform/http/errors';

export const endSessionsOf = (tx: Tx, memberId: string, exceptId = '') =>
  tx
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('id', '!=', exceptId)
    .execute();

/** Those last used in the future were last used now. */
export const redateSessions = (tx: Tx, now: number) =>
  tx
    .updateTable('sessions')
    .set({ refreshedAt: now })
    .where('refreshedAt', '>', now)
    .execute();

/** A request is let in before its body arrives, which its sender can put off for minutes. */
export async function assertStillCaller(db: Db, caller: Caller) {
  const current = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select('role')
    .where('sessions.id', '=', caller.sessionId)
    .executeTakeFirst();
  if (current?.role !== caller.role) {
    throw current ? notAllowed() : notSignedIn();
  }
}

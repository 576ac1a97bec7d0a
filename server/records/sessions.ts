import type { Tx } from '../platform/db/types';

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

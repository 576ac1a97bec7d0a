import type { Tx } from '../platform/db/types';

export const endSessionsOf = (tx: Tx, memberId: string, exceptId = '') =>
  tx
    .deleteFrom('sessions')
    .where('memberId', '=', memberId)
    .where('id', '!=', exceptId)
    .execute();

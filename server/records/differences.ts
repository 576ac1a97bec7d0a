import { toPesos } from '@guard/core/money/pesos';
import type { Db } from '../platform/db/types';

const differencesIn = (db: Db, periodId: string) =>
  db.selectFrom('differences').where('periodId', '=', periodId);

/** With no `memberIds`, of every guard. */
export const unsettledIn = (db: Db, periodId: string, memberIds?: string[]) =>
  differencesIn(db, periodId)
    .whereRef('amount', '<>', 'settled')
    .$if(!!memberIds, some => some.where('memberId', 'in', memberIds!));

/** In centavos. The guard's pricing must be up to date. */
export const differenceOf = async (
  db: Db,
  periodId: string,
  memberId: string,
) =>
  (await differencesIn(db, periodId)
    .select(['amount', 'settled'])
    .where('memberId', '=', memberId)
    .executeTakeFirst()) ?? { amount: 0, settled: 0 };

export const presentDifference = ({
  amount,
  settled,
}: {
  amount: number;
  settled: number;
}) => ({
  differencePay: toPesos(amount),
  settledPay: toPesos(settled),
  unsettledPay: toPesos(amount - settled),
});

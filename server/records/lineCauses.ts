import { toPesos } from '@guard/core/money/pesos';
import { CAUSES, ruleOf } from '@guard/core/schemas/cause';
import type { Db } from '../platform/db/types';

const DOUBTS = CAUSES.filter(cause => ruleOf(cause).about === 'doubt');

/** With no `postIds`, at every post. */
export const causesIn = (db: Db, periodId: string, postIds?: string[]) =>
  db
    .selectFrom('lineCauses')
    .where('periodId', '=', periodId)
    .$if(!!postIds, causes => causes.where('postId', 'in', postIds!));
type Causes = ReturnType<typeof causesIn>;

export async function groupsOf(causes: Causes) {
  const groups = await causes
    .select(({ fn }) => [
      'cause',
      fn.countAll<number>().as('lines'),
      fn.sum<number>('minutes').as('minutes'),
      fn.sum<number>('pay').as('pay'),
    ])
    .groupBy('cause')
    .execute();
  return groups
    .map(group => ({ ...group, pay: toPesos(group.pay) }))
    .sort((a, b) => CAUSES.indexOf(a.cause) - CAUSES.indexOf(b.cause));
}

/** Two doubts may be about the same pay, so a line counts with its largest. */
export async function undecidedOf(db: Db, causes: Causes) {
  const byLine = causes
    .select(({ fn }) => [
      fn.sum('pay').filterWhere('cause', 'not in', DOUBTS).as('unpaid'),
      fn.max('pay').filterWhere('cause', 'in', DOUBTS).as('doubted'),
    ])
    .groupBy(['memberId', 'lineId']);
  const { lines, unpaid, doubted } = await db
    .selectFrom(byLine.as('byLine'))
    .select(({ fn }) => [
      fn.countAll<number>().as('lines'),
      fn.sum<number | null>('unpaid').as('unpaid'),
      fn.sum<number | null>('doubted').as('doubted'),
    ])
    .executeTakeFirstOrThrow();
  return {
    lines,
    undecidedPay: toPesos(unpaid ?? 0),
    doubtedPay: toPesos(doubted ?? 0),
  };
}

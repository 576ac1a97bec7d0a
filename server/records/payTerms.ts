import { toRate } from '@guard/core/money/rates';
import { PAY_TERMS, type PayTerm } from '@guard/core/schemas/payTerms';
import { sql } from 'kysely';
import { chunksOf } from '../platform/db/chunks';
import type { Db, Tx } from '../platform/db/types';

/** The date of a member's first rate and rest day, which cover all earlier dates. */
export const FROM_THE_START = '0000-01-01';

export interface Terms {
  effectiveFrom: string;
  /** As `parseRate` gives it; null for staff who were never given a rate. */
  hourlyRate: number | null;
  restDay: number | null;
  /** Those that were set on this date. */
  steps: PayTerm[];
}

const TABLE_OF = { hourlyRate: 'rates', restDay: 'restDays' } as const;

const NO_TERMS: Terms = {
  effectiveFrom: FROM_THE_START,
  hourlyRate: null,
  restDay: null,
  steps: [...PAY_TERMS],
};

/** Each member's rate and rest day from every date on which either changed, oldest first. */
export async function loadPayTerms(db: Db, memberIds: readonly string[]) {
  const histories = new Map(memberIds.map(id => [id, [NO_TERMS]]));
  for (const ids of chunksOf([...histories.keys()])) {
    const changes = await Promise.all(
      Object.values(TABLE_OF).map(table =>
        db.selectFrom(table).selectAll().where('memberId', 'in', ids).execute(),
      ),
    );
    const inOrder = changes
      .flat()
      .sort(
        (a, b) => Date.parse(a.effectiveFrom) - Date.parse(b.effectiveFrom),
      );
    for (const { memberId, ...change } of inOrder) {
      const history = histories.get(memberId)!;
      const latest = history.at(-1)!;
      const isSameDate = latest.effectiveFrom === change.effectiveFrom;
      if (isSameDate) {
        history.pop();
      }
      const steps = PAY_TERMS.filter(term => isSameDate || term in change);
      history.push({ ...latest, ...change, steps });
    }
  }
  return histories;
}

export const loadHistory = async (db: Db, memberId: string) =>
  (await loadPayTerms(db, [memberId])).get(memberId)!;

export const termsOn = (history: Terms[] | undefined, date: string) =>
  history?.findLast(terms => terms.effectiveFrom <= date) ?? NO_TERMS;

export const presentTerms = ({ hourlyRate, restDay }: Terms) => ({
  hourlyRate: hourlyRate === null ? null : toRate(hourlyRate),
  restDay,
});

/** What is left undefined stays. */
export interface Step {
  hourlyRate?: number;
  restDay?: number | null;
}

/** Sets a rate, a rest day or both from a date. False if that date had them already. */
export async function savePayTerms(
  tx: Tx,
  memberId: string,
  effectiveFrom: string,
  step: Step,
) {
  let isNew = false;
  for (const column of PAY_TERMS) {
    const table = TABLE_OF[column];
    const value = step[column];
    if (value !== undefined) {
      const { numInsertedOrUpdatedRows } = await tx
        .insertInto(table)
        .values({ memberId, effectiveFrom, [column]: value })
        .onConflict(conflict =>
          conflict
            .columns(['memberId', 'effectiveFrom'])
            .doUpdateSet({ [column]: value })
            .where(sql.ref(`${table}.${column}`), 'is distinct from', value),
        )
        .executeTakeFirstOrThrow();
      isNew ||= Boolean(numInsertedOrUpdatedRows);
    }
  }
  return isNew;
}

export const deleteStep = (
  tx: Tx,
  memberId: string,
  term: PayTerm,
  effectiveFrom: string,
) =>
  tx
    .deleteFrom(TABLE_OF[term])
    .where('memberId', '=', memberId)
    .where('effectiveFrom', '=', effectiveFrom)
    .execute();

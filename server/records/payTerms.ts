import { sql } from 'kysely';
import { chunksOf } from '../platform/db/chunks';
import type { Db, Tx } from '../platform/db/types';

/** The date of a member's first rate and rest day, which cover all earlier dates. */
export const FROM_THE_START = '0000-01-01';

export interface Terms {
  effectiveFrom: string;
  /** Centavos; null for staff who were never given a rate. */
  hourlyRate: number | null;
  restDay: number | null;
}

const NO_TERMS: Terms = {
  effectiveFrom: FROM_THE_START,
  hourlyRate: null,
  restDay: null,
};

/** Each member's rate and rest day from every date on which either changed, oldest first. */
export async function loadPayTerms(db: Db, memberIds: readonly string[]) {
  const histories = new Map(memberIds.map(id => [id, [NO_TERMS]]));
  for (const ids of chunksOf([...histories.keys()])) {
    const changes = await Promise.all(
      (['rates', 'restDays'] as const).map(table =>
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
      if (latest.effectiveFrom === change.effectiveFrom) {
        history.pop();
      }
      history.push({ ...latest, ...change });
    }
  }
  return histories;
}

export const termsOn = (history: Terms[] | undefined, date: string) =>
  history?.findLast(terms => terms.effectiveFrom <= date) ?? NO_TERMS;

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
  for (const [table, column] of [
    ['rates', 'hourlyRate'],
    ['restDays', 'restDay'],
  ] as const) {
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

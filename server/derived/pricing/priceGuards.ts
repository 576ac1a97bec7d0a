import { dayPartsIn } from '@guard/core/pay/dayParts';
import type { Period } from '@guard/core/periods/periodBook';
import { DAY } from '@guard/core/time/units';
import { sql } from 'kysely';
import { chunksOf } from '../../platform/db/chunks';
import { groupBy } from '../../platform/db/groupBy';
import type { Tx } from '../../platform/db/types';
import { evidenceJson, overrideOf, pricingJson } from '../../records/lines';
import { loadPayTerms, termsOn } from '../../records/payTerms';
import type { Book } from '../../records/periods';
import { loadDayTypes } from './dayTypes';
import { priceLines } from './priceLines';
import { sumRows } from './sumRows';

const selectLines = (tx: Tx, periodIds: string[], memberIds: string[]) =>
  tx
    .selectFrom('timesheetLines')
    .where('periodId', 'in', periodIds)
    .where('memberId', 'in', memberIds)
    .where('standing', '=', 1);

const byStart = (a: { startAt: number }, b: { startAt: number }) =>
  a.startAt - b.startAt;

/** The work day that each guard's last earlier line left. It begins within a day of that line's start. */
async function loadCarriedWorkDays(
  tx: Tx,
  book: Book,
  period: Period,
  memberIds: string[],
) {
  const since = period.startAt - 2 * DAY;
  const periodIds = [book.at(since).id, book.before(period).id];
  const lines = await selectLines(tx, periodIds, memberIds)
    .select(['memberId', 'startAt', 'pricing'])
    .where('startAt', '>=', since)
    .execute();
  return new Map(
    lines
      .sort(byStart)
      .map(({ memberId, pricing }) => [
        memberId,
        pricing ? pricingJson.read(pricing).workDayAfter : null,
      ]),
  );
}

async function loadAdjustments(tx: Tx, periodId: string, memberIds: string[]) {
  const sums = await tx
    .selectFrom('adjustments')
    .select(({ fn }) => ['memberId', fn.sum<number>('amount').as('amount')])
    .where('periodId', '=', periodId)
    .where('memberId', 'in', memberIds)
    .where('active', '=', 1)
    .groupBy('memberId')
    .execute();
  return new Map(sums.map(sum => [sum.memberId, sum.amount]));
}

async function loadPosts(tx: Tx, postIds: string[]) {
  const posts =
    postIds.length > 0
      ? await tx
          .selectFrom('posts')
          .select(['id', 'name', 'client'])
          .where('id', 'in', postIds)
          .execute()
      : [];
  return new Map(posts.map(post => [post.id, post]));
}

/** One statement for many lines, since each is a round trip to PostgreSQL. */
async function savePricing(tx: Tx, changes: [id: string, pricing: string][]) {
  for (const chunk of chunksOf(changes, 100)) {
    const values = sql.join(
      chunk.map(([id, pricing]) => sql`(${id}, ${pricing})`),
    );
    await sql`update "timesheetLines" set "pricing" = "changed"."column2"
      from (values ${values}) as "changed" where "id" = "changed"."column1"`.execute(
      tx,
    );
  }
}

/** Prices these guards' lines in an open period afresh, and rebuilds their rows. */
export async function priceGuards(
  tx: Tx,
  book: Book,
  period: Period,
  memberIds: string[],
) {
  const guards = await tx
    .selectFrom('members')
    .select(['id', 'fullName', 'employeeNo'])
    .where('id', 'in', memberIds)
    .execute();
  const records = await selectLines(tx, [period.id], memberIds)
    .select([
      'id',
      'memberId',
      'postId',
      'startAt',
      'evidence',
      'override',
      'pricing',
      'review',
    ])
    .execute();
  const postIds = [...new Set(records.map(record => record.postId))];
  const posts = await loadPosts(tx, postIds);
  const dayTypesAround = await loadDayTypes(
    tx,
    period.agencyId,
    period,
    postIds,
  );
  const payTerms = await loadPayTerms(tx, memberIds);
  const carried = await loadCarriedWorkDays(tx, book, period, memberIds);
  const adjustments = await loadAdjustments(tx, period.id, memberIds);
  const recordsOf = groupBy(records.sort(byStart), record => record.memberId);
  const dayParts = dayPartsIn(period.timezone);

  const changes: [string, string][] = [];
  const rows = guards.flatMap(guard => {
    const toPrice = (recordsOf.get(guard.id) ?? []).map(record => {
      const { date } = dayParts(record.startAt);
      const { hourlyRate, restDay } = termsOn(payTerms.get(guard.id), date);
      return {
        record,
        time: evidenceJson.read(record.evidence).time,
        override: overrideOf(record),
        terms: {
          hourlyRate: hourlyRate ?? 0,
          restDay,
          dayTypes: dayTypesAround(record.postId, date),
        },
      };
    });
    const lines = priceLines(
      toPrice,
      carried.get(guard.id) ?? null,
      dayParts,
    ).map(
      ({
        line: { record, time, terms },
        workDayBefore,
        workDayAfter,
        buckets,
        pay,
      }) => {
        const { name: postName, client } = posts.get(record.postId)!;
        const pricing = {
          postName,
          client,
          terms,
          workDayBefore,
          workDayAfter,
          buckets,
          pay,
        };
        const text = pricingJson.write(pricing);
        if (text !== record.pricing) {
          changes.push([record.id, text]);
        }
        return { record, time, pricing };
      },
    );
    return sumRows(period.id, guard, lines, adjustments.get(guard.id));
  });

  await savePricing(tx, changes);
  for (const table of ['timesheetRows', 'staleTimesheets'] as const) {
    await tx
      .deleteFrom(table)
      .where('periodId', '=', period.id)
      .where('memberId', 'in', memberIds)
      .execute();
  }
  for (const chunk of chunksOf(rows)) {
    await tx.insertInto('timesheetRows').values(chunk).execute();
  }
}

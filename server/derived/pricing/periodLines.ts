import { dayPartsIn } from '@guard/core/pay/dayParts';
import { minimumOn } from '@guard/core/pay/minimumWage';
import type { WorkDay } from '@guard/core/pay/sortMinutes';
import type { Period } from '@guard/core/periods/periodBook';
import { DAY } from '@guard/core/time/units';
import { sql } from 'kysely';
import { chunksOf } from '../../platform/db/chunks';
import { groupBy } from '../../platform/db/groupBy';
import type { Tx } from '../../platform/db/types';
import {
  contentOf,
  type LineRecord,
  type Pricing,
  pricingJson,
} from '../../records/lines';
import { loadPayTerms, termsOn } from '../../records/payTerms';
import type { Book } from '../../records/periods';
import { loadAreasOfPosts } from '../../records/wageAreas';
import { loadDayTypes } from './dayTypes';
import { priceLines } from './priceLines';

export const selectLines = (tx: Tx, periodIds: string[], memberIds: string[]) =>
  tx
    .selectFrom('timesheetLines')
    .where('periodId', 'in', periodIds)
    .where('memberId', 'in', memberIds)
    .where('standing', '=', 1);

type Started = Pick<LineRecord, 'id' | 'startAt'>;
/** A cancelled shift's line can start with another. */
const byStart = (a: Started, b: Started) =>
  a.startAt - b.startAt || (a.id < b.id ? -1 : 1);

/** The work day that each guard's last earlier line left. It begins within a day of that line's start. */
export async function loadCarriedWorkDays(
  tx: Tx,
  book: Book,
  period: Period,
  memberIds: string[],
) {
  const since = period.startAt - 2 * DAY;
  const periodIds = [book.at(since).id, book.before(period).id];
  const lines = await selectLines(tx, periodIds, memberIds)
    .select(['id', 'memberId', 'startAt', 'pricing'])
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
export async function savePricing(
  tx: Tx,
  table: 'timesheetLines' | 'lateLines',
  lines: RepricedLine[],
) {
  const changes = lines
    .map(({ record, pricing }) => [
      record.id,
      pricingJson.write(pricing),
      record.pricing,
    ])
    .filter(([, pricing, stored]) => pricing !== stored);
  for (const chunk of chunksOf(changes, 100)) {
    const values = sql.join(
      chunk.map(([id, pricing]) => sql`(${id}, ${pricing})`),
    );
    await sql`update ${sql.table(table)} set "pricing" = "changed"."column2"
      from (values ${values}) as "changed" where "id" = "changed"."column1"`.execute(
      tx,
    );
  }
}

/** Loads the rates, minimum wages and holidays that are now known for these lines of one period. */
export async function preparePricing(
  tx: Tx,
  period: Period,
  records: LineRecord[],
) {
  const standing = records.filter(record => record.standing).sort(byStart);
  const postIds = [...new Set(standing.map(record => record.postId))];
  const posts = await loadPosts(tx, postIds);
  const areaOf = await loadAreasOfPosts(tx, postIds);
  const dayTypesAround = await loadDayTypes(
    tx,
    period.agencyId,
    period,
    postIds,
  );
  const payTerms = await loadPayTerms(
    tx,
    standing.map(record => record.memberId),
  );
  const dayParts = dayPartsIn(period.timezone);
  const linesOf = groupBy(
    standing.map(record => {
      const { date } = dayParts(record.startAt);
      const own = termsOn(payTerms.get(record.memberId), date);
      const ownRate = own.hourlyRate ?? 0;
      const area = areaOf.get(record.postId);
      const minimum = minimumOn(area?.rates ?? [], date);
      const content = contentOf(record);
      return {
        record,
        content,
        time: content.time,
        override: content.override,
        terms: {
          hourlyRate: Math.max(ownRate, minimum),
          wageArea: area && minimum > ownRate ? area.name : null,
          restDay: own.restDay,
          restDayRule: period.restDayRule,
          dayTypes: dayTypesAround(record.postId, date),
        },
      };
    }),
    line => line.record.memberId,
  );

  /** Prices one guard's lines, after the work day that was carried into the period. */
  return (memberId: string, carried: WorkDay | null = null) =>
    priceLines(linesOf.get(memberId) ?? [], carried, dayParts).map(
      ({
        line: { record, content, terms },
        workDayBefore,
        workDayAfter,
        buckets,
        pay,
      }) => {
        const { name: postName, client } = posts.get(record.postId)!;
        return {
          record,
          content,
          pricing: {
            postName,
            client,
            terms,
            workDayBefore,
            workDayAfter,
            buckets,
            pay,
            causes: [] as Pricing['causes'],
          },
        };
      },
    );
}
export type RepricedLine = ReturnType<
  Awaited<ReturnType<typeof preparePricing>>
>[number];

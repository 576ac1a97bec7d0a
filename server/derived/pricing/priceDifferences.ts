import { isDeepStrictEqual } from 'node:util';
import { settlingPart } from '@guard/core/pay/settlingPart';
import type { WorkDay } from '@guard/core/pay/sortMinutes';
import type { Period } from '@guard/core/periods/periodBook';
import {
  DIFFERENCE_CAUSES,
  type DifferenceCause,
} from '@guard/core/schemas/difference';
import { DAY } from '@guard/core/time/units';
import type { Selectable } from 'kysely';
import { groupBy } from '../../platform/db/groupBy';
import { type Tables, toBit, type Tx } from '../../platform/db/types';
import { loadCurrentLines } from '../../records/currentLines';
import {
  type LineRecord,
  type Pricing,
  pricingJson,
  totalMinutes,
} from '../../records/lines';
import type { Book } from '../../records/periods';
import {
  loadCarriedWorkDays,
  preparePricing,
  type RepricedLine,
  savePricing,
  selectLines,
} from './periodLines';

const totalOf = (lines: { pricing: Pricing }[]) =>
  lines.reduce((sum, line) => sum + line.pricing.pay.totalPay, 0);

const workDayAfter = (lines: RepricedLine[], before: WorkDay | null = null) =>
  lines.at(-1)?.pricing.workDayAfter ?? before;

const linesOf = (tx: Tx, period: Period, memberIds: string[]) =>
  loadCurrentLines(tx, lines =>
    lines.where('periodId', '=', period.id).where('memberId', 'in', memberIds),
  );

/**
 * What later periods would have paid more, had the work day `known` been carried
 * into `period` and not the one `paid`. Null when neither reaches into it.
 */
async function laterOvertime(
  tx: Tx,
  book: Book,
  period: Period,
  memberId: string,
  known: WorkDay | null,
  paid: WorkDay | null,
): Promise<number | null> {
  const reaching = (day: WorkDay | null) =>
    day && day.startAt + DAY > period.startAt ? day : null;
  if (isDeepStrictEqual(reaching(known), reaching(paid))) {
    return null;
  }
  const price = await preparePricing(
    tx,
    period,
    await linesOf(tx, period, [memberId]),
  );
  const [ifKnown, asPaid] = [price(memberId, known), price(memberId, paid)];
  const further = await laterOvertime(
    tx,
    book,
    book.after(period),
    memberId,
    workDayAfter(ifKnown, known),
    workDayAfter(asPaid, paid),
  );
  return totalOf(ifKnown) - totalOf(asPaid) + (further ?? 0);
}

function causesOf(
  known: RepricedLine[],
  locked: { record: LineRecord; pricing: Pricing }[],
  overtime: number | null,
) {
  const differsIn = (part: (line: (typeof locked)[number]) => unknown) =>
    known.some(line => {
      const before = locked.find(({ record }) => record.id === line.record.id);
      return before && !isDeepStrictEqual(part(line), part(before));
    });
  const holds: Record<DifferenceCause, boolean> = {
    time:
      known.length !== locked.length ||
      differsIn(line => totalMinutes(line.pricing.buckets)),
    terms: differsIn(({ pricing: { terms } }) => [
      terms.hourlyRate,
      terms.restDay,
    ]),
    holiday: differsIn(line => line.pricing.terms.dayTypes),
    overtime: Boolean(overtime),
  };
  return DIFFERENCE_CAUSES.filter(cause => holds[cause]).join();
}

/** The sum that these adjustments settled. Those from database version 2 are given their share here. */
async function settledBy(
  tx: Tx,
  adjustments: Selectable<Tables['adjustments']>[],
  difference: number,
) {
  let sum = 0;
  for (const { key, amount, settled } of adjustments) {
    const share = settled ?? settlingPart(amount, difference - sum);
    if (settled === null) {
      await tx
        .updateTable('adjustments')
        .set({ settled: share })
        .where('key', '=', key)
        .execute();
    }
    sum += share;
  }
  return sum;
}

/** Works out what a locked period would have paid these guards, had all been known in time. */
export async function priceDifferences(
  tx: Tx,
  book: Book,
  period: Period,
  memberIds: string[],
) {
  const price = await preparePricing(
    tx,
    period,
    await linesOf(tx, period, memberIds),
  );
  const lockedOf = groupBy(
    await selectLines(tx, [period.id], memberIds).selectAll().execute(),
    line => line.memberId,
  );
  const carriedIn = await loadCarriedWorkDays(tx, book, period, memberIds);
  const next = book.after(period);
  const carriedOn = await loadCarriedWorkDays(tx, book, next, memberIds);
  const adjustmentsOf = groupBy(
    await tx
      .selectFrom('adjustments')
      .selectAll()
      .where('settlesPeriodId', '=', period.id)
      .where('memberId', 'in', memberIds)
      .where('active', '=', 1)
      .orderBy('key')
      .execute(),
    adjustment => adjustment.memberId,
  );

  const late: RepricedLine[] = [];
  const rows: Tables['differences'][] = [];
  for (const memberId of memberIds) {
    const known = price(memberId, carriedIn.get(memberId));
    const locked = (lockedOf.get(memberId) ?? []).map(record => ({
      record,
      pricing: pricingJson.read(record.pricing!),
    }));
    const overtime = await laterOvertime(
      tx,
      book,
      next,
      memberId,
      workDayAfter(known, carriedIn.get(memberId)),
      carriedOn.get(memberId) ?? null,
    );
    const amount = totalOf(known) - totalOf(locked) + (overtime ?? 0);
    const settled = await settledBy(
      tx,
      adjustmentsOf.get(memberId) ?? [],
      amount,
    );
    late.push(
      ...known.filter(
        ({ record: { id, revision } }) =>
          !locked.some(
            ({ record }) => record.id === id && record.revision === revision,
          ),
      ),
    );
    if (amount !== 0 || settled !== 0 || overtime !== null) {
      rows.push({
        periodId: period.id,
        memberId,
        amount,
        settled,
        causes: causesOf(known, locked, overtime),
        runsOn: toBit(overtime !== null),
      });
    }
  }
  await savePricing(tx, 'lateLines', late);
  await tx
    .deleteFrom('differences')
    .where('periodId', '=', period.id)
    .where('memberId', 'in', memberIds)
    .execute();
  if (rows.length > 0) {
    await tx.insertInto('differences').values(rows).execute();
  }
}

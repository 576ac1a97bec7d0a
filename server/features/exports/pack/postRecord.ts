import { addBuckets, type BucketMinutes } from '@guard/core/pay/buckets';
import {
  manningOf,
  unmannedTimes,
  type Manning,
} from '@guard/core/pay/unmanned';
import type { Period } from '@guard/core/periods/periodBook';
import { dateAt } from '@guard/core/time/calendar';
import { groupBy } from '../../../platform/db/groupBy';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { Api } from '../../api';
import { rowsWithLines, wasAbsent, type Line } from '../batches';
import { otherCover } from './otherCover';

const dayOf = (lines: Line[]) => ({
  paidMin: lines.reduce((sum, line) => sum + line.paidMin, 0),
  absent: lines.every(wasAbsent),
  overridden: lines.some(line => line.override),
});
export type GuardDay = ReturnType<typeof dayOf>;

export interface GuardAtPost {
  fullName: string;
  employeeNo: string | null;
  /** By the date on which the shifts began. */
  days: Map<string, GuardDay>;
  buckets: BucketMinutes;
}

/** Who stood a post in a period, and when nobody did. */
export async function postRecordOf(api: Api, period: Period, postId: string) {
  const guards: GuardAtPost[] = [];
  const shifts: Manning<GuardAtPost>[] = [];
  const filter = { period: period.id, postId };
  for await (const { row, lines } of rowsWithLines(api.database.read, filter)) {
    const byDate = groupBy(lines, line =>
      dateAt(line.time.startAt, period.timezone),
    );
    const guard = {
      fullName: row.fullName,
      employeeNo: row.employeeNo,
      days: new Map([...byDate].map(([date, all]) => [date, dayOf(all)])),
      buckets: addBuckets(lines.map(line => line.pricing.buckets)),
    };
    guards.push(guard);
    for (const { evidence, override, decisions } of lines) {
      shifts.push(manningOf(guard, { ...evidence, override, decisions }));
    }
    await giveWay();
  }
  const cover = await otherCover(api, period, postId, unmannedTimes(shifts));
  return { guards, unmanned: unmannedTimes(shifts, cover) };
}
export type PostRecord = Awaited<ReturnType<typeof postRecordOf>>;

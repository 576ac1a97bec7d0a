import { joinRate, parseRate } from '../money/rates';
import type { MinimumWage, WageArea } from '../schemas/wageArea';

export type AreaTerms = Pick<WageArea, 'postIds' | 'rates'>;

/** Before an area is added, and after it is removed. */
export const NO_AREA: AreaTerms = { postIds: [], rates: [] };

/** By the hour, as `parseRate` gives it; 0 before the first of the rates, which are oldest first. */
export function minimumOn(rates: readonly MinimumWage[], date: string) {
  const wage = rates.filter(each => each.effectiveFrom <= date).pop();
  return wage ? parseRate(joinRate(wage.dailyRate, 'day'))! : 0;
}

/**
 * Where and when an edit changes the minimum, from what to what. A stretch runs
 * until before `until`, or for good, and none spans one of the dates in `cutAt`.
 */
export function changedMinimums(
  before: AreaTerms,
  after: AreaTerms,
  cutAt: readonly string[] = [],
) {
  const [was, is] = [new Set(before.postIds), new Set(after.postIds)];
  const places = [
    [after.postIds.filter(id => was.has(id)), before.rates, after.rates],
    [after.postIds.filter(id => !was.has(id)), [], after.rates],
    [before.postIds.filter(id => !is.has(id)), before.rates, []],
  ] as const;
  const starts = [...before.rates, ...after.rates].map(
    rate => rate.effectiveFrom,
  );
  const dates = [...new Set([...starts, ...cutAt])].sort();
  return places
    .flatMap(([postIds, oldRates, newRates]) =>
      dates.map((from, index) => ({
        postIds,
        from,
        until: dates[index + 1],
        before: minimumOn(oldRates, from),
        after: minimumOn(newRates, from),
      })),
    )
    .filter(each => each.postIds.length > 0 && each.before !== each.after);
}
export type ChangedMinimum = ReturnType<typeof changedMinimums>[number];

import type { Page } from '@guard/core/schemas/fields';
import type { TimesheetLine } from '@guard/core/schemas/line';
import { BULK_MAX_ITEMS } from '@guard/core/schemas/override';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { store, useStoreDispatch } from '../../../redux/store';

/** The deductions that HR can still give back. */
export const returnableOf = (line: TimesheetLine) =>
  line.overrideKind && line.overrideKind !== 'flags'
    ? []
    : line.deductions.flatMap(({ flagId, ...deduction }) =>
        flagId && !deduction.givenBack ? [{ ...deduction, flagId }] : [],
      );

/** Ticking off and giving back, for any number of lines. */
export function useDecisions() {
  const dispatch = useStoreDispatch();
  const [sendReviewed] = timesheetsApi.useSetReviewedMutation();
  const [sendGiveBack] = timesheetsApi.useGiveBackMutation();

  function amendReviewLists(lines: TimesheetLine[]) {
    const { selectCachedArgsForQuery, updateQueryData, getRunningQueryThunk } =
      timesheetsApi.util;
    const changed = new Map(lines.map(line => [line.id, line]));
    for (const list of ['reviewStart', 'reviewList'] as const) {
      for (const arg of selectCachedArgsForQuery(store.getState(), list)) {
        const amend = () =>
          dispatch(
            updateQueryData(list, arg, items => {
              for (const item of items) {
                Object.assign(item, changed.get(item.id));
              }
            }),
          );
        amend();
        // A list that is on its way may have been read before the decision.
        void dispatch(getRunningQueryThunk(list, arg))?.then(amend);
      }
    }
  }

  /** Each batch shows as it is saved, in case a later one fails. */
  async function inBatches<Item>(
    items: Item[],
    send: (batch: Item[]) => Promise<Page<TimesheetLine>>,
  ) {
    const saved = new Map<string, TimesheetLine>();
    for (let first = 0; first < items.length; first += BULK_MAX_ITEMS) {
      const reply = await send(items.slice(first, first + BULK_MAX_ITEMS));
      amendReviewLists(reply.items);
      reply.items.forEach(line => saved.set(line.id, line));
    }
    return [...saved.values()];
  }

  return {
    setReviewed: (lines: TimesheetLine[], reviewed: boolean) =>
      inBatches(
        lines.map(({ id, revision }) => ({ id, revision })),
        batch => sendReviewed({ body: { lines: batch, reviewed } }).unwrap(),
      ),
    giveBack: (flagIds: string[], reason: string, markReviewed: boolean) =>
      inBatches(flagIds, batch =>
        sendGiveBack({
          body: { flagIds: batch, overrideReason: reason, markReviewed },
        }).unwrap(),
      ),
  };
}

import type { TimesheetLine } from '@guard/core/schemas/line';
import { BULK_MAX_ITEMS } from '@guard/core/schemas/override';
import { hasCode } from '../../../services/api/ApiError';
import { fetchStatement } from '../../../services/timesheets/records';
import { seenLineOf, type LineChange, type SeenLine } from './decision';
import { amendReviewLists, refetchReviewLists } from './reviewLists';

/** Makes one call, on `batch`, with the revisions that HR saw. */
export type Send<Line> = (
  seen: { id: string; revision: number }[],
  batch: Line[],
) => Promise<{ items: TimesheetLine[]; changedIds?: string[] }>;

async function lookAgain(refused: SeenLine[]) {
  const all: LineChange[] = await Promise.all(
    refused.map(async before => ({
      before,
      after: seenLineOf(await fetchStatement(before.shiftId)),
    })),
  );
  const left = all.flatMap(({ after }) => after ?? []);
  amendReviewLists(left);
  if (left.length < all.length) {
    refetchReviewLists();
  }
  const changes = all.filter(
    ({ before, after }) => before.revision !== after?.revision,
  );
  return { left, changes };
}

const distinct = <Line extends SeenLine>(lines: Line[]) => [
  ...new Map(lines.map(line => [line.id, line])).values(),
];

/**
 * Decides any number of lines, in batches, and adds those that are done to `saved`,
 * which a second try must be given again. If some had changed, it answers with
 * what is `left` to decide, as that now stands.
 */
export async function sendDecision<Line extends SeenLine>(
  lines: Line[],
  send: Send<Line>,
  saved: Map<string, TimesheetLine>,
) {
  const refused: Line[] = [];
  for (let first = 0; first < lines.length; first += BULK_MAX_ITEMS) {
    const batch = lines.slice(first, first + BULK_MAX_ITEMS);
    const seen = distinct(batch).map(line => {
      const { id, revision, claimedMin } = saved.get(line.id) ?? line;
      return { id, revision, claimedMin };
    });
    const done = await send(seen, batch).then(
      ({ items, changedIds }) =>
        items.filter(line => !changedIds?.includes(line.id)),
      error => {
        if (hasCode(error, 'changed') || hasCode(error, 'not_found')) {
          return [];
        }
        throw error;
      },
    );
    amendReviewLists(done);
    done.forEach(line => saved.set(line.id, line));
    refused.push(
      ...batch.filter(({ id }) => !done.some(line => line.id === id)),
    );
  }
  return refused.length > 0 ? lookAgain(distinct(refused)) : undefined;
}

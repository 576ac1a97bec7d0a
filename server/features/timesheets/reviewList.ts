import type { Period } from '@guard/core/periods/periodBook';
import type { Page } from '@guard/core/schemas/fields';
import type { ReviewItem } from '@guard/core/schemas/statement';
import type { ReviewFilter, ReviewQuery } from '@guard/core/schemas/timesheet';
import type { Db } from '../../platform/db/types';
import { fetchPage, wholePage } from '../../platform/http/paging';
import { giveWay } from '../../platform/scheduling/giveWay';
import { causesIn, groupsOf, undecidedOf } from '../../records/lineCauses';
import { clientKey, evidenceJson } from '../../records/lines';
import {
  presentLine,
  selectLateLines,
  selectPricedLines,
} from '../../records/pricedLines';
import { scopeOf } from '../../records/timesheetRows';
import { afterLockOf } from '../../records/afterLock';
import { loadFlagNotes } from '../../records/flagNotes';

/** The posts that a filter means, or undefined for all. */
async function postsIn(db: Db, period: Period, filter: ReviewFilter) {
  const { scope, scopeKey = '' } = scopeOf(filter);
  if (scope !== 'client') {
    return scope === 'post' ? [scopeKey] : undefined;
  }
  const posts = await db
    .selectFrom('posts')
    .select(['id', 'client'])
    .where('agencyId', '=', period.agencyId)
    .execute();
  const own = posts.filter(post => clientKey(post.client) === scopeKey);
  // SQL has no empty list.
  return ['', ...own.map(post => post.id)];
}

export async function reviewGroups(
  db: Db,
  period: Period,
  filter: ReviewFilter,
) {
  const causes = causesIn(db, period.id, await postsIn(db, period, filter));
  const groups = await groupsOf(causes);
  await giveWay();
  return { ...wholePage(groups), ...(await undecidedOf(db, causes)) };
}

export async function reviewList(
  db: Db,
  period: Period,
  { show, cause, ...request }: ReviewQuery,
): Promise<Page<ReviewItem>> {
  const postIds = await postsIn(db, period, request);
  let lines =
    show === 'after_lock'
      ? selectLateLines(db, period.id)
      : selectPricedLines(db, period.id).where('review', '=', show);
  if (postIds) {
    lines = lines.where('line.postId', 'in', postIds);
  }
  if (cause) {
    const group = causesIn(db, period.id).where('cause', '=', cause);
    lines = lines.where('line.id', 'in', group.select('lineId'));
  }
  const page = await fetchPage(lines, request, {
    by: { stakeMin: 'integer', startAt: 'integer', id: 'text' },
    descending: true,
  });
  const notesOf = await loadFlagNotes(
    db,
    page.items.map(line => line.shiftId),
  );
  const items: ReviewItem[] = [];
  for (const line of page.items) {
    const afterLock = await afterLockOf(db, period, line.shiftId);
    items.push(
      Object.assign(presentLine(line), {
        stakeMin: line.stakeMin,
        notes: notesOf(line.shiftId),
        endNote: evidenceJson.read(line.evidence).endNote,
        afterLock,
      }),
    );

    await giveWay();
  }
  return { items, nextCursor: page.nextCursor };
}

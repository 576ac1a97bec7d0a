import type { Period } from '@guard/core/periods/periodBook';
import type { Page } from '@guard/core/schemas/fields';
import type { ReviewItem } from '@guard/core/schemas/statement';
import type { Db } from '../../platform/db/types';
import { fetchPage, type PageRequest } from '../../platform/http/paging';
import { giveWay } from '../../platform/scheduling/giveWay';
import { evidenceJson } from '../../records/lines';
import {
  presentLine,
  selectLateLines,
  selectPricedLines,
} from '../../records/pricedLines';
import { afterLockOf } from '../../records/afterLock';
import { loadFlagNotes } from '../../records/flagNotes';

export async function reviewList(
  db: Db,
  period: Period,
  {
    show,
    ...request
  }: PageRequest & { show: 'unreviewed' | 'reviewed' | 'after_lock' },
): Promise<Page<ReviewItem>> {
  const page = await fetchPage(
    show === 'after_lock'
      ? selectLateLines(db, period.id)
      : selectPricedLines(db, period.id).where('review', '=', show),
    request,
    {
      by: { stakeMin: 'integer', startAt: 'integer', id: 'text' },
      descending: true,
    },
  );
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

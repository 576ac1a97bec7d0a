import {
  autoCloseAt,
  clockInOpensAt,
  type ShiftFacts,
} from '@guard/core/judge/facts';
import { MISSED_CLOCK_IN_MS, TRAVEL_MS } from '@guard/core/judge/limits';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { DAY } from '@guard/core/time/units';
import { z } from 'zod';
import type { EventColumns } from './schema/evidenceTables';

/** A shift's times and post before one change. A phone with no signal still goes by them. */
const formerTermsSchema = z.object({
  startAt: z.number(),
  endAt: z.number(),
  postId: z.string(),
  changedAt: z.number(),
  changedByName: z.string(),
  /** The cancelled shift that keeps evidence for these terms, and since when. */
  keptOn: z
    .object({ id: z.string(), key: z.number(), at: z.number() })
    .optional(),
});
export type FormerTerms = z.infer<typeof formerTermsSchema>;

const formerTermsJson = columnFormat(z.array(formerTermsSchema));
const CHANGES_KEPT = 20;

/** Oldest first. */
export const formerTermsOf = ({
  formerTerms,
}: {
  formerTerms: string | null;
}) => (formerTerms === null ? [] : formerTermsJson.read(formerTerms));

export const formerTermsColumn = (all: FormerTerms[]) => ({
  formerTerms: formerTermsJson.write(all.slice(-CHANGES_KEPT)),
});

type ChangedShift = Pick<FormerTerms, 'startAt' | 'endAt' | 'postId'> & {
  formerTerms: string | null;
};

/** What the judge needs to know of the changes to a shift. */
export function factsOfChanges(
  shift: ChangedShift,
  clockIn?: EventColumns,
  clockOut?: EventColumns,
): Partial<ShiftFacts> {
  const all = formerTermsOf(shift);
  const worked = all.filter(
    terms =>
      terms.postId === shift.postId &&
      (clockIn
        ? clockIn.at >= clockInOpensAt(terms) && clockIn.at <= terms.endAt
        : terms.startAt === shift.startAt),
  );
  // A phone that had no signal at the clock-in may have had none for a day.
  const heardUntil = clockIn
    ? clockIn.at - (clockIn.queuedOffline ? DAY : 0)
    : Infinity;
  const unheard = worked.filter(terms => terms.changedAt >= heardUntil);

  const formerly = {
    startAt: Math.min(shift.startAt, ...unheard.map(terms => terms.startAt)),
    endAt: Math.max(shift.endAt, ...worked.map(terms => terms.endAt)),
  };
  const unawareUntil = Math.max(
    // On hearing of it, the guard has still to get there and clock in.
    ...all.map(({ keptOn, postId }) =>
      keptOn
        ? keptOn.at + (postId === shift.postId ? MISSED_CLOCK_IN_MS : TRAVEL_MS)
        : 0,
    ),
    ...unheard.map(terms => terms.startAt),
  );
  const extensions = unheard
    .filter(terms => terms.endAt < shift.endAt)
    .map(terms => {
      const closedAt = Math.min(autoCloseAt(terms), clockOut?.at ?? Infinity);
      const wasOffline =
        closedAt === clockOut?.at && clockOut.queuedOffline === 1;
      return {
        formerEndAt: terms.endAt,
        afterClose: wasOffline || terms.changedAt >= closedAt,
      };
    });
  return {
    ...((formerly.startAt < shift.startAt || formerly.endAt > shift.endAt) && {
      formerly,
    }),
    ...(unawareUntil > shift.startAt && { unawareUntil }),
    ...(extensions.length > 0 && { extensions }),
  };
}

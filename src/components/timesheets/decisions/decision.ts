import type { TimesheetLine } from '@guard/core/schemas/line';
import type { ReviewItem, Statement } from '@guard/core/schemas/statement';
import { returnableOf } from '../lineFacts';

/** A line as HR has it before them. */
export type SeenLine = TimesheetLine & Pick<ReviewItem, 'notes'>;

export function seenLineOf({ line, lateLine, notes }: Statement) {
  const current = lateLine ?? line;
  return current && { ...current, notes };
}

export interface LineChange {
  before: SeenLine;
  /** Null once its shift has no line. */
  after: SeenLine | null;
}

export interface DecisionProps {
  /** As they were on screen when the dialog opened. */
  lines: SeenLine[];
  changes?: LineChange[];
  onClose: () => void;
}

const APPLIES = {
  accept: line => line.claimedMin > 0,
  decline: line => line.claimedMin > 0,
  takeBack: line => line.claims.some(claim => claim.decidedAt),
  giveBack: line => returnableOf(line).length > 0,
  override: () => true,
  clear: line => line.overrideKind !== null,
  tick: line => line.needsReview && line.claimedMin === 0,
  untick: line => line.reviewedAt !== null,
} satisfies Record<string, (line: TimesheetLine) => boolean>;

export type Decision = keyof typeof APPLIES;

const AFTER_THE_LOCK: Decision[] = ['accept', 'decline', 'takeBack'];

export const canDecide = (
  decision: Decision,
  line: TimesheetLine,
  isLocked = false,
) =>
  (!isLocked || AFTER_THE_LOCK.includes(decision)) && APPLIES[decision](line);

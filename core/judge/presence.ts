import type { ShiftFacts } from './facts';
import { ANSWER_WITHIN_MS } from './limits';
import { flagOf } from './trail';

export interface ShownCheck {
  shownAt: number;
  /** The first answer since, however late. */
  answeredAt: number | null;
}

export const answerDueAt = ({ shownAt }: { shownAt: number }) =>
  shownAt + ANSWER_WITHIN_MS;

export const shownChecks = ({ checks }: ShiftFacts): ShownCheck[] =>
  checks?.shownAt.map(shownAt => ({
    shownAt,
    answeredAt: checks.answeredAt.find(at => at >= shownAt) ?? null,
  })) ?? [];

/** `until` is the present, or the close if that has come. */
export const isMissed = (check: ShownCheck, until: number) =>
  Math.min(check.answeredAt ?? until, until) > answerDueAt(check);

/** A check that is ringing when a commander asks for one is the one that they get. */
export const meetsRequest = (check: ShownCheck, askedAt: number) =>
  check.shownAt >= askedAt ||
  Math.min(check.answeredAt ?? Infinity, answerDueAt(check)) > askedAt;

export const missedCheckFlags = (
  facts: ShiftFacts,
  until: number,
  closedAt: number | null,
) =>
  shownChecks(facts)
    .filter(check => isMissed(check, until))
    .map(check =>
      flagOf(
        'missed_check',
        answerDueAt(check),
        check.answeredAt === null
          ? closedAt
          : Math.min(check.answeredAt, closedAt ?? Infinity),
      ),
    );

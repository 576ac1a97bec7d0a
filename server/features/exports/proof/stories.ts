import { displayPesos } from '@guard/core/money/pesos';
import type { Adjustment } from '@guard/core/schemas/adjustment';
import type { Claim } from '@guard/core/schemas/claim';
import type { Flag } from '@guard/core/schemas/flag';
import type { Deduction } from '@guard/core/schemas/line';
import type { OverrideStep } from '@guard/core/schemas/override';
import type { SilenceReason } from '@guard/core/schemas/phoneNote';
import type { AfterLock, Statement } from '@guard/core/schemas/statement';
import { MARK_NAMES, OVERRIDE_NAMES, SEGMENT_NAMES } from '../wording';
import type { ShiftEvidence } from './evidence';
import type { Story } from './sections';
import {
  CLAIM_GROUNDS,
  duration,
  FLAG_NAMES,
  OUTCOME_NAMES,
  sentences,
  SILENCE_NAMES,
  timesOf,
  WITHDRAWALS,
  type Times,
} from './words';

const quote = (who: string, words: string | null) =>
  words && `${who}: “${words}”`;

const whySilent = ({ cause, batteryPct }: SilenceReason) =>
  cause &&
  SILENCE_NAMES[cause] +
    (batteryPct === null ? '' : ` (battery at ${batteryPct}%)`);

const historyOf = (flag: Flag, { stamp }: Times) => [
  sentences(
    flag.possiblyGpsError && 'Possibly a GPS error',
    flag.withdrawn &&
      `Withdrawn, since ${WITHDRAWALS[flag.withdrawnReason ?? 'disproved']}`,
  ),
  flag.explainedAt &&
    quote(`The guard, ${stamp(flag.explainedAt)}`, flag.explanation),
  ...(flag.notes ?? []).map(({ byName, at, text }) =>
    quote(`Note by ${byName}, ${stamp(at)}`, text),
  ),
  sentences(
    flag.acknowledgedAt &&
      flag.acknowledgedByName &&
      `Acknowledged by ${flag.acknowledgedByName}, ${stamp(flag.acknowledgedAt)}`,
    flag.resolvedAt &&
      flag.resolvedByName &&
      `Resolved by ${flag.resolvedByName}, ${stamp(flag.resolvedAt)}`,
    flag.outcome && `Finding: ${OUTCOME_NAMES[flag.outcome]}`,
  ),
];

const deductionStory = (
  deduction: Deduction,
  flag: Flag | undefined,
  times: Times,
): Story => ({
  when: times.range(deduction.from, deduction.to),
  what: SEGMENT_NAMES[deduction.kind],
  amount: duration(deduction.minutes),
  details: [
    sentences(
      whySilent(deduction),
      deduction.sharedMin > 0 &&
        `The other ${duration(deduction.sharedMin)} is already deducted as time outside the AOR`,
      deduction.givenBack && 'HR has paid this time',
    ),
    ...(flag ? historyOf(flag, times) : []),
  ],
});

function flagStory(flag: Flag, times: Times): Story {
  const { openedAt, closedAt } = flag;
  return {
    when: !closedAt
      ? `Since ${times.clock(openedAt)}`
      : closedAt === openedAt
        ? times.clock(openedAt)
        : times.range(openedAt, closedAt),
    what: FLAG_NAMES[flag.kind],
    details: [sentences(whySilent(flag)), ...historyOf(flag, times)],
  };
}

function claimStory(claim: Claim, times: Times): Story {
  const { source, state, decidedAt, claimedMin } = claim;
  const by = source === 'phone' ? 'the phone’s own record' : `the ${source}`;
  const decision = state === 'accepted' ? 'Accepted' : 'Declined';
  return {
    when: times.range(claim.from, claim.to),
    what: `${OUTCOME_NAMES[claim.kind]}, according to ${by}`,
    amount: duration(claim.minutes),
    details: [
      quote(claim.byName ?? 'Reason', claim.reason),
      sentences(
        CLAIM_GROUNDS[claim.basis],
        source === 'guard' &&
          `${claim.backed ? 'Backed' : 'Not backed'} by a commander`,
      ),
      decidedAt
        ? quote(
            `${decision} by ${claim.decidedByName}, ${times.stamp(decidedAt)}`,
            claim.decisionReason,
          )
        : claimedMin > 0
          ? `Waiting for HR. It would add ${duration(claimedMin)}.`
          : 'It adds nothing to the time that is paid.',
    ],
  };
}

const overrideStory = (step: OverrideStep, times: Times): Story => ({
  when: times.stamp(step.at),
  what: OVERRIDE_NAMES[step.kind],
  details: [
    sentences(
      step.from && step.to && times.range(step.from, step.to),
      `Paid time went from ${duration(step.fromMin)} to ${duration(step.toMin)}`,
    ),
    quote(step.byName, step.reason) || `By ${step.byName}.`,
  ],
});

const adjustmentStory = (adjustment: Adjustment, times: Times): Story => ({
  when: times.stamp(adjustment.createdAt),
  what: `Adjustment for ${adjustment.lineId ? 'this shift' : 'the whole period'}`,
  amount: displayPesos(adjustment.amount),
  details: [quote(adjustment.createdByName, adjustment.reason)],
});

function afterLockStory(afterLock: AfterLock): Story {
  const { paidMin, differenceMin, unsettledPay } = afterLock;
  const amount = displayPesos(unsettledPay.replace('-', ''));
  return {
    what: 'More became known after the lock',
    details: [
      sentences(
        differenceMin === 0
          ? 'The paid time would be the same'
          : `This shift would have paid ${duration(paidMin)}, not ${duration(paidMin - differenceMin)}`,
        Number(unsettledPay) > 0 &&
          `For the whole period, ${amount} is still owed`,
        Number(unsettledPay) < 0 &&
          `For the whole period, ${amount} too much was paid`,
      ),
    ],
  };
}

/** Lateness and absence name no flag, but what was said of them is on the missed clock-in. */
const isAbout = (flag: Flag, { kind, flagId }: Deduction) =>
  flag.id === flagId ||
  (flag.kind === 'missed_clock_in' &&
    !flag.withdrawn &&
    (kind === 'late' || kind === 'absent'));

/** All that was found, said and decided, under the titles of its sections. */
export function storiesOf(statement: Statement, evidence: ShiftEvidence) {
  const { claims, overrides, adjustments, afterLock, marks } = statement;
  const times = timesOf(statement);
  const untold = new Set(evidence.flags);
  const deductions = statement.deductions.map(deduction => {
    const flag = [...untold].find(each => isAbout(each, deduction));
    if (flag) {
      untold.delete(flag);
    }
    return deductionStory(deduction, flag, times);
  });
  const remarks = Object.entries({
    Marks: sentences(...marks.map(mark => MARK_NAMES[mark])),
    'Taken off duty': quote('The commander', statement.endNote),
    'Shift cancelled': quote('Reason', evidence.cancelReason),
  }).flatMap(([what, detail]) => (detail ? { what, details: [detail] } : []));

  return Object.entries<Story[]>({
    'Time that was not verified': deductions,
    Claims: claims.map(claim => claimStory(claim, times)),
    'Changes by HR': [
      ...overrides.map(step => overrideStory(step, times)),
      ...adjustments.map(each => adjustmentStory(each, times)),
    ],
    'Also on record': [
      ...[...untold].map(flag => flagStory(flag, times)),
      ...remarks,
      ...(afterLock ? [afterLockStory(afterLock)] : []),
    ],
  });
}

// A line waits for HR while it has a cause that nobody has answered: not a rule,
// not a commander and not HR. The list, its groups and the tick follow from that.
import { z } from 'zod';
import { type Cause, CAUSES, ruleOf } from '../schemas/cause';
import type { Deduction, Mark } from '../schemas/line';
import type { SilenceCause } from '../schemas/phoneNote';
import { intersectSpans, type Span, subtractSpans } from '../time/spans';
import { shortfallsOf } from './account';
import {
  addedMinutes,
  type ClaimedLine,
  spansOf,
  undecidedSpans,
} from './claims';
import { spanSchema } from './judgedTime';
import { grantedSpans, paidMinutes } from './paidTime';
import { LONG_UNCONFIRMED_MIN, STAYED_PAST_END_MIN } from './review';

/** What sorts a line's causes, and changes none of its figures. */
export const triageSchema = z.object({
  /** Under flags whose deduction a commander has let stand. */
  upheld: z.array(spanSchema).default([]),
  /** One for each flag that costs pay and that the guard has explained. */
  disputed: z.array(spanSchema).default([]),
  gpsErrors: z.array(spanSchema).default([]),
  clockBorneOut: z.boolean().default(false),
});

export interface LineInReview extends ClaimedLine {
  triage: z.infer<typeof triageSchema>;
  marks: readonly Mark[];
  explanations: readonly string[];
  clockOutAt: number | null;
  doubtedMin: number;
  breachShrank: boolean;
  overlaps: boolean;
  changedSinceDecision: boolean;
  /** Those that HR has left as they are. */
  answered: readonly string[];
  /** Lateness and leaving early of up to this much in all need no answer. */
  lateToleranceMin: number;
}

export interface OpenCause {
  cause: Cause;
  minutes: number;
  /** The time that paying it would grant. No two causes share any. */
  spans: Span[];
}

const CAUSE_OF_SILENCE: Record<SilenceCause, Cause> = {
  battery_died: 'battery_died',
  no_gps: 'no_gps',
  battery_saver: 'no_gps',
  location_off: 'location_off',
  permission_off: 'location_off',
  app_stopped: 'silence',
  clock_changed: 'silence',
};

/** Null for a mark that raises no doubt about paid time. */
const CAUSE_OF_MARK: Record<Mark, Cause | null> = {
  offline: null,
  mock: 'mock',
  new_phone: 'other_phone',
  shared_phone: 'other_phone',
  missed_check: 'presence',
  doubtful_clock: 'doubtful_clock',
  probably_away: 'presence',
  sparse_pings: 'presence',
  face_mismatch: 'face',
  auto_closed: 'no_clock_out',
  ended_by_commander: 'no_clock_out',
  stayed_past_end: null,
  refused_attempts: 'refused_attempts',
  relieved: null,
};

const CLAIM_CAUSES = CAUSES.filter(cause => ruleOf(cause).source);

/** Time that several claim is the strongest claim's, so a guard's is their word alone. */
function claimCauses(line: LineInReview) {
  const stronger: Span[] = [];
  return CLAIM_CAUSES.flatMap((cause): OpenCause[] => {
    const claimed = line.claims
      .filter(claim => claim.source === ruleOf(cause).source)
      .flatMap(claim => undecidedSpans(claim, line));
    const spans = subtractSpans(claimed, stronger);
    const before = addedMinutes(line, stronger);
    if (addedMinutes(line, [...stronger, ...spans]) === before) {
      return [];
    }
    stronger.push(...spans);
    return [{ cause, spans, minutes: addedMinutes(line, spans) }];
  });
}

/** Scheduled or worked time that is neither paid nor claimed. */
function unpaidCauses(line: LineInReview) {
  const { time, override, triage, marks, lateToleranceMin } = line;
  const shortfalls = shortfallsOf(time);
  const ofKind = (...kinds: Deduction['kind'][]) =>
    shortfalls.filter(({ kind }) => kinds.includes(kind));
  const causes: OpenCause[] = [];
  const taken = [
    ...grantedSpans(time, override),
    ...spansOf([...line.claims, ...line.decisions]),
  ];
  function take(cause: Cause, own: readonly Span[], toleratedMin = 0) {
    const spans = own.length > 0 ? subtractSpans(own, taken) : [];
    const minutes = addedMinutes(line, spans);
    taken.push(...spans);
    if (minutes > toleratedMin) {
      causes.push({ cause, minutes, spans });
    }
  }

  take('explained', intersectSpans(shortfalls, triage.disputed));
  taken.push(...triage.upheld);

  // Time under two flags goes to the less excusable, so that excusing the other does not pay it.
  take('breach', subtractSpans(ofKind('breach'), triage.gpsErrors));
  for (const cause of [
    'location_off',
    'silence',
    'no_gps',
    'battery_died',
  ] as const) {
    take(
      cause,
      ofKind('stale').filter(
        each => CAUSE_OF_SILENCE[each.cause ?? 'app_stopped'] === cause,
      ),
    );
  }
  take('gps_error', ofKind('breach'));

  const isRelieved = marks.includes('relieved');
  if (!isRelieved) {
    // What claims leave of a missed shift is like lateness.
    take('absent', ofKind('absent'), line.claims.length && lateToleranceMin);
  }
  if (isRelieved || marks.includes('ended_by_commander')) {
    take('ended', ofKind('left_early'));
  }
  const edges = ofKind('late', 'left_early');
  if (edges.reduce((sum, edge) => sum + edge.minutes, 0) > lateToleranceMin) {
    take('late', edges, lateToleranceMin);
  }
  const pastEnd = { from: time.endAt, to: line.clockOutAt ?? time.endAt };
  if (marks.includes('stayed_past_end')) {
    take('past_end', [pastEnd], STAYED_PAST_END_MIN);
  }
  return causes;
}

function doubtsOn(line: LineInReview) {
  const { time, triage, claims } = line;
  const doubts = new Set(line.marks.flatMap(mark => CAUSE_OF_MARK[mark] ?? []));
  const told = [...shortfallsOf(time), ...spansOf(claims)];
  const only = (cause: Cause, holds: boolean) => holds || doubts.delete(cause);
  const also = (cause: Cause, holds: boolean) => holds && doubts.add(cause);

  only('doubtful_clock', !triage.clockBorneOut);
  // A deduction or a claim already asks what these would.
  only(
    'no_clock_out',
    told.every(({ to }) => to < time.endAt),
  );
  only('refused_attempts', claims.length === 0);
  also('weak_gps', time.unconfirmedMin >= LONG_UNCONFIRMED_MIN);
  also('breach_shrank', line.breachShrank);
  also('overlap', line.overlaps);
  also('second_look', line.changedSinceDecision);
  return [...doubts];
}

function doubt(line: LineInReview, cause: Cause): OpenCause {
  const part: Partial<Record<Cause, number>> = {
    presence: line.doubtedMin,
    weak_gps: line.time.unconfirmedMin,
  };
  const paidMin = paidMinutes(line.time, line.override);
  return {
    cause,
    minutes: Math.min(part[cause] ?? paidMin, paidMin),
    spans: [],
  };
}

function unanswered(line: LineInReview) {
  // HR's own minutes or times answer for the whole schedule.
  const isSetOutright = line.override && !('spans' in line.override);
  const causes = [
    ...claimCauses(line),
    ...(isSetOutright ? [] : unpaidCauses(line)),
    ...doubtsOn(line).map(cause => doubt(line, cause)),
  ];
  // A guard's words about a flag that costs nothing are read too.
  if (
    line.explanations.length > line.triage.disputed.length &&
    !causes.some(({ cause }) => cause === 'explained')
  ) {
    causes.push({ cause: 'explained', minutes: 0, spans: [] });
  }
  return causes.filter(({ cause }) => !line.answered.includes(cause));
}

/** Whether a decision of HR's has left nothing to ask, and so ticks the line off. */
export const isAnswered = (line: LineInReview) => unanswered(line).length === 0;

/** Of a line that is not ticked off. One that HR decided and then kept listed has that for its cause. */
export function openCauses(line: LineInReview) {
  const { time, override, decisions, marks } = line;
  const causes = unanswered(line);
  const isKept =
    decisions.length > 0 ||
    (override && shortfallsOf(time).length + marks.length > 0);
  return causes.length === 0 && isKept ? [doubt(line, 'second_look')] : causes;
}

import { roundToMinutes } from '../judge/minutes';
import type { ClaimKind } from '../schemas/claim';
import type { Deduction, Mark } from '../schemas/line';
import { clipSpans, mergeSpans, type Span, subtractSpans } from '../time/spans';
import { MINUTE } from '../time/units';
import { segmentsOf, verifiedSpans } from './account';
import { type ClaimedLine, decisionsOn, spansOf } from './claims';
import { earnedSpans } from './paidTime';

export type AbsenceCause =
  | Deduction['kind']
  | 'on_orders'
  | 'moved'
  | 'ended'
  /** Verified time that HR's own times leave out. */
  | 'withheld';

type PostedLine = Omit<ClaimedLine, 'heldElsewhere'> & {
  cancelled: boolean;
  marks: readonly Mark[];
};

/** What HR accepted, and what a commander says until HR decides. */
const believed = ({ claims, decisions }: PostedLine, kind: ClaimKind) =>
  claims
    .filter(claim => claim.kind === kind)
    .flatMap(claim => {
      const decided = decisionsOn(claim, decisions);
      return decided.length === 0 && claim.source === 'commander'
        ? claim.spans
        : spansOf(decided.filter(decision => decision.accepted));
    });

/** Time that is verified or that HR pays, but not time paid for being away on orders. */
export function onPostSpans(line: PostedLine) {
  const { time, override } = line;
  const verified = verifiedSpans(time);
  // A smaller number of minutes does not say when the guard was away.
  const kept = override?.kind === 'minutes' ? verified : [];
  return subtractSpans(
    [...earnedSpans(time, override), ...kept],
    subtractSpans(believed(line, 'on_orders'), [
      ...verified,
      ...believed(line, 'on_post'),
    ]),
  );
}

/** A move takes the rest of a shift off the guard's schedule, but not off the post's. */
const rosteredSpans = ({ time, cancelled }: PostedLine): Span[] =>
  cancelled ? [] : [{ from: time.startAt, to: time.endAt }];

/** When and why this guard was not on post. The first cause that fits is given. */
function absencesOf(line: PostedLine, onPost: Span[]) {
  const { time, marks } = line;
  const wasEnded =
    marks.includes('ended_by_commander') || marks.includes('relieved');
  const causes: [AbsenceCause, Span[]][] = [
    ['moved', [{ from: time.scheduledUntil ?? time.endAt, to: time.endAt }]],
    ['on_orders', believed(line, 'on_orders')],
  ];
  for (const { kind, ...span } of segmentsOf(time)) {
    if (kind === 'verified' || kind === 'unconfirmed') {
      causes.push(['withheld', [span]]);
    } else if (kind !== 'remaining') {
      causes.push([kind === 'left_early' && wasEnded ? 'ended' : kind, [span]]);
    }
  }
  let unexplained = subtractSpans(rosteredSpans(line), onPost);
  return causes.flatMap(([cause, spans]) => {
    const before = unexplained;
    unexplained = subtractSpans(before, spans);
    return subtractSpans(before, unexplained).map(span => ({ ...span, cause }));
  });
}

/** All that one shift says about how its post was manned. */
export function manningOf<Guard>(guard: Guard, line: PostedLine) {
  const onPost = onPostSpans(line);
  const absences = absencesOf(line, onPost).map(each => ({ ...each, guard }));
  return { onPost, absences };
}
export type Manning<Guard> = ReturnType<typeof manningOf<Guard>>;

const onTheMinute = <Stretch extends Span>(span: Stretch) => ({
  ...span,
  from: roundToMinutes(span.from) * MINUTE,
  to: roundToMinutes(span.to) * MINUTE,
});

/**
 * The times, to the minute, when a guard was rostered at a post and none was on
 * it. `cover` is time on post from shifts other than these.
 */
export function unmannedTimes<Guard>(
  shifts: readonly Manning<Guard>[],
  cover: readonly Span[] = [],
) {
  const absences = shifts
    .flatMap(shift => shift.absences)
    .map(onTheMinute)
    .sort((a, b) => a.from - b.from);
  const manned = mergeSpans([...shifts.flatMap(each => each.onPost), ...cover]);
  return subtractSpans(absences, manned.map(onTheMinute)).map(gap => ({
    ...gap,
    absences: clipSpans(absences, gap),
  }));
}

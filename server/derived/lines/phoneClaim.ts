import { isInAor } from '@guard/core/geofence/boundary';
import { verdictOf } from '@guard/core/geofence/verdict';
import { ROSTER_REFUSALS } from '@guard/core/judge/admission';
import { clockInOpensAt, type ShiftFacts } from '@guard/core/judge/facts';
import { type JudgedPing, judgePing } from '@guard/core/judge/judgedPing';
import { PING_MAX_AGE_MS } from '@guard/core/judge/limits';
import { minutesIn } from '@guard/core/judge/minutes';
import type { LineClaim } from '@guard/core/pay/claims';
import { recordedSpans } from '@guard/core/pay/recordedTime';
import { isClockEvent } from '@guard/core/schemas/attendanceEvent';
import type { Span } from '@guard/core/time/spans';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../../platform/db/types';
import { fromPingRow } from '../../records/pings';
import { readAor } from '../../records/posts';
import type { RulesAt } from '../../records/rulesInForce';

type Attempt = Tables['attempts'];

/** Refusals that say nothing against the guard having been there. */
const EXCUSED_REFUSALS = [
  ...ROSTER_REFUSALS,
  'too_old',
  'too_late',
  'not_clocked_in',
  'outside_aor',
];

/** The AOR in which a refused clock-in lay, if it was redrawn while the phone had no signal. */
async function formerAorOf(
  db: Db,
  postId: string,
  attempt: Attempt,
  accuracyLimitM: number,
) {
  const history = await db
    .selectFrom('postAors')
    .selectAll()
    .where('postId', '=', postId)
    .where('effectiveAt', '<=', attempt.at)
    .orderBy('effectiveAt', 'desc')
    .execute();
  return history
    .slice(1)
    .filter(
      (_, index) => history[index]!.effectiveAt > attempt.at - PING_MAX_AGE_MS,
    )
    .map(({ aor }) => readAor(aor))
    .find(
      aor =>
        verdictOf({ ...attempt, mocked: false }, aor, accuracyLimitM) ===
        'inside',
    );
}

/** What the guard's own phone recorded on post that does not count. */
export async function loadPhoneClaim(
  db: Db,
  {
    shift,
    facts,
    pings,
  }: {
    shift: Selectable<Tables['shifts']>;
    facts: ShiftFacts;
    pings: readonly JudgedPing[];
  },
  attempts: readonly Attempt[],
  rulesAt: RulesAt,
  verified: readonly Span[],
): Promise<LineClaim[]> {
  const sound = attempts
    .filter(isClockEvent)
    .filter(
      ({ code, biometricOk, mocked, at }) =>
        EXCUSED_REFUSALS.includes(code) &&
        biometricOk &&
        !mocked &&
        at >= clockInOpensAt(facts),
    );
  let fixes = pings;
  let onPost = sound.filter(attempt => attempt.insideAor);
  let { graceSec } = facts;
  const first = sound[0] ?? pings[0];
  if (first && facts.clockInAt === null) {
    const { breachGraceSec, accuracyLimitM } = rulesAt(shift, first.at);
    graceSec = breachGraceSec;
    const outside = sound.find(
      ({ kind, insideAor }) => kind === 'clock_in' && !insideAor,
    );
    const aor =
      outside && (await formerAorOf(db, shift.postId, outside, accuracyLimitM));
    if (aor) {
      const rows = await db
        .selectFrom('pings')
        .selectAll()
        .where('shiftKey', '=', shift.key)
        .execute();
      fixes = rows.map(row =>
        judgePing(fromPingRow(row, shift, rulesAt), aor, accuracyLimitM),
      );
      onPost = sound.filter(attempt => isInAor(aor, attempt));
    }
  }
  const spans = recordedSpans({ ...facts, graceSec }, fixes, onPost, verified);
  const hasSelfie =
    onPost.some(({ kind }) => kind === 'clock_in') ||
    spans.some(({ to }) => to > (facts.clockInAt ?? Infinity));
  return minutesIn(spans) === 0
    ? []
    : [
        {
          id: 'phone',
          source: 'phone',
          basis: hasSelfie ? 'selfie_and_pings' : 'pings_alone',
          kind: 'on_post',
          spans,
          reason: null,
          byName: null,
        },
      ];
}

import { judgedTimeOf } from '@guard/core/pay/judgedTime';
import { doubtedMinutes, STAYED_PAST_END_MIN } from '@guard/core/pay/review';
import { takesOutcome } from '@guard/core/schemas/flag';
import { type Mark, MARKS } from '@guard/core/schemas/line';
import type { Db } from '../../platform/db/types';
import { found } from '../../platform/http/errors';
import { presentClaims } from '../../records/claims';
import { loadLinesOfShifts } from '../../records/currentLines';
import { type StandingFlag, timeOfFlag } from '../../records/flags';
import { minutesPastEnd } from '../../records/lineReview';
import { contentOf, decidedOn, type Evidence } from '../../records/lines';
import { claimsOf } from './lineClaims';
import { type Findings, loadFindings } from './shiftFindings';

function triageOf({ flags, facts, clockBorneOut }: Findings) {
  const timeUnder = (holds: (flag: StandingFlag) => unknown) =>
    flags
      .filter(flag => takesOutcome(flag.kind) && holds(flag))
      .map(flag => timeOfFlag(flag, facts));
  return {
    upheld: timeUnder(flag => flag.outcome === 'stands'),
    disputed: timeUnder(flag => flag.explanation),
    gpsErrors: timeUnder(flag => flag.possiblyGpsError),
    clockBorneOut,
  };
}

export function evidenceOf(findings: Findings, now: number): Evidence {
  const { shift, facts, assessment, flags, refusedAttempts } = findings;
  const wasMoved = shift.endedHow === 'moved';
  const rosterChanged =
    facts.cancelled ||
    facts.endedAt !== null ||
    Boolean(facts.formerly ?? facts.unawareUntil);
  const closedBy = assessment.close?.by;
  const clockOutAt = closedBy === 'clock_out' ? facts.clockOutAt : null;
  const marked: Record<Mark, boolean> = {
    offline: findings.offline,
    mock: flags.some(flag => flag.kind === 'mock_location'),
    new_phone: flags.some(flag => flag.kind === 'new_device'),
    shared_phone: flags.some(flag => flag.kind === 'shared_device'),
    missed_check: flags.some(flag => flag.kind === 'missed_check'),
    doubtful_clock: findings.doubtfulClock,
    probably_away: flags.some(flag => flag.kind === 'probably_away'),
    sparse_pings: findings.sparseGaps.length > 0,
    face_mismatch: findings.doubtedFaces.length > 0,
    auto_closed: flags.some(flag => flag.kind === 'missed_clock_out'),
    ended_by_commander: closedBy === 'commander' && !wasMoved,
    relieved: shift.endedHow === 'relieved',
    stayed_past_end:
      minutesPastEnd(clockOutAt, facts.endAt) > STAYED_PAST_END_MIN,
    refused_attempts: refusedAttempts > 0 && !rosterChanged,
  };
  const time = judgedTimeOf(facts, assessment, flags, now, wasMoved);
  return {
    time,
    cancelled: facts.cancelled,
    claims: claimsOf(findings, time),
    heldElsewhere: [],
    overlaps: false,
    clockInAt: facts.clockInAt,
    clockOutAt,
    marks: MARKS.filter(mark => marked[mark]),
    doubtedMin: doubtedMinutes(
      assessment,
      findings.sparseGaps,
      findings.doubtedFaces.some(
        face => face.result === 'someone_else' || face.isGuard === 0,
      ),
    ),
    refusedAttempts,
    strayPings: facts.clockInAt === null ? findings.storedPings : 0,
    explanations: flags.flatMap(flag => flag.explanation ?? []).sort(),
    endNote: shift.endNote,
    breachShrank: findings.breachShrank,
    triage: triageOf(findings),
  };
}

export async function runningEvidence(db: Db, shiftId: string, now: number) {
  const findings = await loadFindings(db, [shiftId], now);
  return evidenceOf(found(findings.get(shiftId), 'shift'), now);
}

/** A shift's claims as they now stand, while it runs and after a lock too. */
export async function currentClaims(db: Db, shiftId: string, now: number) {
  const line = (await loadLinesOfShifts(db, [shiftId])).get(shiftId);
  return presentClaims(
    shiftId,
    line?.standing
      ? contentOf(line)
      : { ...(await runningEvidence(db, shiftId, now)), ...decidedOn(line) },
  );
}

import { judgedTimeOf } from '@guard/core/pay/judgedTime';
import { doubtedMinutes, STAYED_PAST_END_MIN } from '@guard/core/pay/review';
import { MARKS, type Mark } from '@guard/core/schemas/line';
import type { Db } from '../../platform/db/types';
import { found } from '../../platform/http/errors';
import { minutesPastEnd } from '../../records/lineReview';
import type { Evidence } from '../../records/lines';
import { loadFindings, type Findings } from './shiftFindings';

export function evidenceOf(findings: Findings, now: number): Evidence {
  const { facts, assessment, flags, refusedAttempts } = findings;
  const closedBy = assessment.close?.by;
  const clockOutAt = closedBy === 'clock_out' ? facts.clockOutAt : null;
  const marked: Record<Mark, boolean> = {
    offline: findings.offline,
    mock: flags.some(flag => flag.kind === 'mock_location'),
    new_phone: flags.some(flag => flag.kind === 'new_device'),
    doubtful_clock: findings.doubtfulClock,
    probably_away: flags.some(flag => flag.kind === 'probably_away'),
    sparse_pings: findings.sparseGaps.length > 0,
    auto_closed: closedBy === 'auto',
    ended_by_commander: closedBy === 'commander',
    stayed_past_end:
      minutesPastEnd(clockOutAt, facts.endAt) > STAYED_PAST_END_MIN,
    refused_attempts: refusedAttempts > 0,
  };
  return {
    time: judgedTimeOf(facts, assessment, flags, now),
    clockInAt: facts.clockInAt,
    clockOutAt,
    marks: MARKS.filter(mark => marked[mark]),
    doubtedMin: doubtedMinutes(assessment, findings.sparseGaps),
    refusedAttempts,
    strayPings: facts.clockInAt === null ? findings.storedPings : 0,
    explanations: flags.flatMap(flag => flag.explanation ?? []).sort(),
    endNote: findings.endNote,
    breachShrank: findings.breachShrank,
  };
}

export async function runningEvidence(db: Db, shiftId: string, now: number) {
  const findings = await loadFindings(db, [shiftId], now);
  return evidenceOf(found(findings.get(shiftId), 'shift'), now);
}

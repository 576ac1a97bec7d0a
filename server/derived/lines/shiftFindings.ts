import { type Assessment, assessShift } from '@guard/core/judge/assessShift';
import { isClockBorneOut } from '@guard/core/judge/clockDoubt';
import type { ShiftFacts } from '@guard/core/judge/facts';
import { sparseGaps } from '@guard/core/judge/sparseGaps';
import type { Span } from '@guard/core/time/spans';
import type { LineClaim } from '@guard/core/pay/claims';
import type { Selectable } from 'kysely';
import { groupBy } from '../../platform/db/groupBy';
import { selectIn } from '../../platform/db/selectIn';
import type { Db, Tables } from '../../platform/db/types';
import { loadStatedClaims } from '../../records/claims';
import { unansweredAttempts } from '../../records/events';
import type { FaceMismatch } from '../../records/faceComparisons';
import { loadStandingFlags, type StandingFlag } from '../../records/flags';
import { loadRules } from '../../records/rulesInForce';
import { loadEvidence } from '../../records/shiftEvidence';
import { loadPhoneClaim } from './phoneClaim';

/** All that a timesheet needs to know of a shift's evidence. */
export interface Findings {
  shift: Selectable<Tables['shifts']>;
  facts: ShiftFacts;
  assessment: Assessment;
  /** The stored flags that are not withdrawn, oldest first. */
  flags: StandingFlag[];
  /** A clock event came from the offline queue. */
  offline: boolean;
  doubtfulClock: boolean;
  clockBorneOut: boolean;
  sparseGaps: Span[];
  /** Selfies that did not pass, and that staff have not found to be the guard. */
  doubtedFaces: FaceMismatch[];
  refusedAttempts: number;
  phoneClaims: LineClaim[];
  statedClaims: Selectable<Tables['claims']>[];
  /** On the trail or not. */
  storedPings: number;

  breachShrank: boolean;
}

async function loadAttempts(db: Db, shiftKeys: number[]) {
  const rows = await selectIn(shiftKeys, keys =>
    unansweredAttempts(db)
      .selectAll()
      .where('shiftKey', 'in', keys)
      .orderBy('at'),
  );
  return groupBy(rows, row => row.shiftKey);
}

/** Reads every ping of these shifts, so it is for a few shifts at a time. */
export async function loadFindings(db: Db, shiftIds: string[], now: number) {
  const findings = new Map<string, Findings>();
  const shifts = await selectIn(shiftIds, ids =>
    db.selectFrom('shifts').selectAll().where('id', 'in', ids),
  );
  const keys = shifts.map(shift => shift.key);
  const flags = await loadStandingFlags(db, keys);

  const rulesAt = await loadRules(db, shifts);
  const attempts = await loadAttempts(db, keys);
  const claims = await loadStatedClaims(db, keys);
  for (const loaded of await loadEvidence(db, shifts)) {
    const { shift, facts, events, pings } = loaded;
    // A shift that has been found over stays so, though this clock may lag.
    const overAt = shift.status === 'missed' ? shift.endAt + 1 : 0;
    const judgedAt = Math.max(now, shift.closedAt ?? overAt);
    const assessment = assessShift(facts, pings, judgedAt);
    const ownAttempts = (attempts.get(shift.key) ?? []).filter(
      attempt => attempt.memberId === shift.memberId,
    );
    const stamps = [...events, ...pings];
    const doubtfulClock = stamps.some(stamp => stamp.clockUnverified);
    findings.set(shift.id, {
      shift,
      facts,
      assessment,
      flags: flags.get(shift.key) ?? [],
      offline: events.some(event => event.queuedOffline),
      doubtfulClock,
      clockBorneOut: doubtfulClock && isClockBorneOut(stamps),
      sparseGaps: shift.keepsFirstRules
        ? []
        : sparseGaps(
            facts,
            pings,
            assessment.close?.at ?? null,
            at => rulesAt(shift, at).pingIntervalSec,
          ),
      doubtedFaces: loaded.faceMismatches.filter(face => !face.isGuard),
      refusedAttempts: ownAttempts.length,
      phoneClaims: await loadPhoneClaim(
        db,
        loaded,
        ownAttempts,
        rulesAt,
        assessment.verified,
      ),
      statedClaims: claims.get(shift.key) ?? [],
      storedPings: pings.length,

      breachShrank: shift.breachShrankAt !== null,
    });
  }
  return findings;
}

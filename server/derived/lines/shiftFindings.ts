import { assessShift, type Assessment } from '@guard/core/judge/assessShift';
import type { ShiftFacts } from '@guard/core/judge/facts';
import { sparseGaps } from '@guard/core/judge/sparseGaps';
import type { Span } from '@guard/core/time/spans';
import { selectIn } from '../../platform/db/selectIn';
import type { Db } from '../../platform/db/types';
import { unansweredAttempts } from '../../records/events';
import { loadStandingFlags, type StandingFlag } from '../../records/flags';
import { loadRules } from '../../records/rulesInForce';
import { loadEvidence } from '../../records/shiftEvidence';

/** All that a timesheet needs to know of a shift's evidence. */
export interface Findings {
  facts: ShiftFacts;
  assessment: Assessment;
  /** The stored flags that are not withdrawn, oldest first. */
  flags: StandingFlag[];
  /** A clock event came from the offline queue. */
  offline: boolean;
  doubtfulClock: boolean;
  sparseGaps: Span[];
  refusedAttempts: number;
  /** On the trail or not. */
  storedPings: number;
  endNote: string | null;
  breachShrank: boolean;
}

async function countAttempts(db: Db, shiftKeys: number[]) {
  const rows = await selectIn(shiftKeys, keys =>
    unansweredAttempts(db)
      .select(eb => ['shiftKey', eb.fn.countAll<number>().as('count')])
      .where('shiftKey', 'in', keys)
      .groupBy('shiftKey'),
  );
  return new Map(rows.map(row => [row.shiftKey, row.count]));
}

/** Reads every ping of these shifts, so it is for a few shifts at a time. */
export async function loadFindings(db: Db, shiftIds: string[], now: number) {
  const findings = new Map<string, Findings>();
  const shifts = await selectIn(shiftIds, ids =>
    db.selectFrom('shifts').selectAll().where('id', 'in', ids),
  );
  const keys = shifts.map(shift => shift.key);
  const flags = await loadStandingFlags(db, keys);
  const attempts = await countAttempts(db, keys);
  const rulesAt = await loadRules(db, shifts);
  for (const loaded of await loadEvidence(db, shifts)) {
    const { shift, facts, events, pings } = loaded;
    // A shift that has been found over stays so, though this clock may lag.
    const overAt = shift.status === 'missed' ? shift.endAt + 1 : 0;
    const judgedAt = Math.max(now, shift.closedAt ?? overAt);
    const assessment = assessShift(facts, pings, judgedAt);
    findings.set(shift.id, {
      facts,
      assessment,
      flags: flags.get(shift.key) ?? [],
      offline: events.some(event => event.queuedOffline),
      doubtfulClock: [...events, ...pings].some(fix => fix.clockUnverified),
      sparseGaps: shift.keepsFirstRules
        ? []
        : sparseGaps(
            facts,
            pings,
            assessment.close?.at ?? null,
            at => rulesAt(shift, at).pingIntervalSec,
          ),
      refusedAttempts: attempts.get(shift.key) ?? 0,
      storedPings: pings.length,
      endNote: shift.endNote,
      breachShrank: shift.breachShrankAt !== null,
    });
  }
  return findings;
}

import type { ShiftFacts } from '@guard/core/judge/facts';
import {
  isMissed,
  meetsRequest,
  type ShownCheck,
  shownChecks,
} from '@guard/core/judge/presence';
import type { PresenceCheck } from '@guard/core/schemas/presence';
import { toIsoOrNull } from '@guard/core/time/units';
import type { Db } from '../platform/db/types';

/** Of each, for a shift: checks shown, answers, and commanders' requests. */
export const MAX_CHECKS = 50;
export const TOO_MANY_CHECKS = `A shift holds at most ${MAX_CHECKS} presence checks.`;

function stateOf(
  check: ShownCheck | undefined,
  closedAt: number | null,
  now: number,
): PresenceCheck['state'] {
  if (check && isMissed(check, closedAt ?? now)) {
    return 'missed';
  }
  if (check?.answeredAt) {
    return 'answered';
  }
  if (closedAt !== null) {
    return 'lapsed';
  }
  return check ? 'shown' : 'asked';
}

/** Those that the phone has shown, earliest first, then any that it has yet to. */
export async function loadChecks(
  db: Db,
  {
    shift,
    facts,
  }: { shift: { key: number; closedAt: number | null }; facts: ShiftFacts },
  now: number,
): Promise<PresenceCheck[]> {
  const requests = await db
    .selectFrom('checkRequests')
    .selectAll()
    .where('shiftKey', '=', shift.key)
    .orderBy('at')
    .execute();
  const shown = shownChecks(facts);
  const metBy = requests.map(({ at }) =>
    shown.find(check => meetsRequest(check, at)),
  );
  return [...new Set([...shown, ...metBy])].map(check => {
    const request = requests[metBy.indexOf(check)];
    return {
      state: stateOf(check, shift.closedAt, now),
      askedAt: toIsoOrNull(request?.at ?? null),
      askedByName: request?.byName ?? null,
      shownAt: toIsoOrNull(check?.shownAt ?? null),
      answeredAt: toIsoOrNull(check?.answeredAt ?? null),
    };
  });
}

import { randomUUID } from 'node:crypto';
import { hasBreachShrunk, matchFlags } from '@guard/core/judge/matchFlags';
import { isSilent, type JudgedFlag } from '@guard/core/judge/trail';
import { MINUTE } from '@guard/core/time/units';
import type { Updateable } from 'kysely';
import { chunksOf } from '../../platform/db/chunks';
import { toBit, type Tx } from '../../platform/db/types';
import { loadStandingFlags, type StandingFlag } from '../../records/flags';
import type { JudgedShift } from '../../records/judgedShifts';
import type { FlagsTable } from '../../records/schema/evidenceTables';
import { incrementCounters } from '../counters/changeCounters';
import type { Ruling } from './saveJudgings';
import { saveSilenceReasons } from './saveSilenceReasons';

/** A ping that ends a breach within this long is the guard's return, not late evidence. */
const PROMPT_UPLOAD_MS = 2 * MINUTE;

const judgedColumns = (shift: JudgedShift, flag: JudgedFlag) => ({
  memberId: shift.memberId,
  postId: shift.postId,
  openedAt: flag.openedAt,
  closedAt: flag.closedAt,
  possiblyGpsError: toBit(flag.possiblyGpsError),
});

function planFlags({ shift, judgement }: Ruling, standing: StandingFlag[]) {
  // A flag, with what was written on it, stays with the guard it was about.
  const own = standing.filter(flag => flag.memberId === shift.memberId);
  const inherited = standing.filter(flag => !own.includes(flag));
  const { kept, raised, withdrawn } = matchFlags(own, judgement.flags);
  const edits = new Map<number, Updateable<FlagsTable>>();
  for (const { flag, judged } of kept) {
    const columns = judgedColumns(shift, judged);
    const names = Object.keys(columns) as (keyof typeof columns)[];
    if (names.some(name => columns[name] !== flag[name])) {
      edits.set(flag.key, columns);
    }
  }
  for (const { key, openedAt } of [...withdrawn, ...inherited]) {
    edits.set(key, { withdrawn: 1, state: 'resolved', closedAt: openedAt });
  }
  return { shift, edits, raised };
}

function shrankBreach(
  { shift, state, judgement }: Ruling,
  standing: StandingFlag[],
) {
  const before = shift.state?.trail;
  // Near pings end a breach in hindsight, however promptly they come.
  const nearEnd =
    before && !isSilent(before, state.judgedAt) && before.run?.nearEnd;
  const knownUntil =
    nearEnd && judgement.flags.some(flag => flag.closedAt === nearEnd.at)
      ? nearEnd.at
      : Math.max(before?.last?.at ?? 0, state.judgedAt - PROMPT_UPLOAD_MS);
  return hasBreachShrunk(standing, judgement.flags, knownUntil);
}

const wentSilent = ({ judgement }: Ruling) =>
  judgement.flags.some(flag => flag.kind === 'stale_location');

/** Raises, moves and withdraws stored flags until they match the judgement. */
export async function saveFlags(
  tx: Tx,
  rulings: Ruling[],
  { byEvidence }: { byEvidence: boolean },
) {
  const standing = await loadStandingFlags(
    tx,
    rulings.map(({ shift }) => shift.key),
  );
  const standingOf = ({ shift }: Ruling) => standing.get(shift.key) ?? [];
  const plans = rulings
    .map(ruling => planFlags(ruling, standingOf(ruling)))
    .filter(plan => plan.edits.size + plan.raised.length > 0);
  const flagsVersions = await incrementCounters(
    tx,
    'flagsVersion',
    plans.map(({ shift }) => shift.agencyId),
  );

  for (const [key, edit] of plans.flatMap(plan => [...plan.edits])) {
    await tx.updateTable('flags').set(edit).where('key', '=', key).execute();
  }
  const raisedRows = plans.flatMap(({ shift, raised }) =>
    raised.map(flag => ({
      ...judgedColumns(shift, flag),
      id: randomUUID(),
      agencyId: shift.agencyId,
      shiftKey: shift.key,
      kind: flag.kind,
      withdrawn: toBit(false),
      raisedVersion: flagsVersions.get(shift.agencyId)!,
      state: 'open' as const,
    })),
  );
  for (const rows of chunksOf(raisedRows)) {
    await tx.insertInto('flags').values(rows).execute();
  }
  await saveSilenceReasons(
    tx,
    rulings.filter(wentSilent).map(({ shift }) => shift.key),
  );

  for (const ruling of byEvidence ? rulings : []) {
    if (shrankBreach(ruling, standingOf(ruling))) {
      await tx
        .updateTable('shifts')
        .set({ breachShrankAt: ruling.state.judgedAt })
        .where('breachShrankAt', 'is', null)
        .where('key', '=', ruling.shift.key)
        .execute();
    }
  }
}

import { randomUUID } from 'node:crypto';
import { PROMPT_UPLOAD_MS } from '@guard/core/judge/limits';
import { hasBreachShrunk, matchFlags } from '@guard/core/judge/matchFlags';
import { isSilent, type JudgedFlag } from '@guard/core/judge/trail';
import { MINUTE } from '@guard/core/time/units';
import type { Updateable } from 'kysely';
import { chunksOf } from '../../platform/db/chunks';
import { toBit, type Tx } from '../../platform/db/types';
import {
  editFlag,
  loadStandingFlags,
  type StandingFlag,
} from '../../records/flags';
import type { JudgedShift } from '../../records/judgedShifts';
import type { FlagsTable } from '../../records/schema/evidenceTables';
import { incrementCounters } from '../counters/changeCounters';
import type { Ruling } from './saveJudgings';
import { saveSilenceReasons } from './saveSilenceReasons';

const judgedColumns = (shift: JudgedShift, flag: JudgedFlag) => ({
  memberId: shift.memberId,
  postId: shift.postId,
  openedAt: flag.openedAt,
  closedAt: flag.closedAt,
  possiblyGpsError: toBit(flag.possiblyGpsError),
});

export type Cause = 'evidence' | 'roster' | 'time' | 'upgrade';

const WITHDRAWN_BY = {
  evidence: 'disproved',
  roster: 'shift_moved',
  time: 'rejudged',
  upgrade: 'rejudged',
} as const;

/** A backlog comes in parts, and a flag that lasts after one may end in the next. */
const REST_OF_BACKLOG_MS = 2 * MINUTE;

function planFlags(
  { shift, state, judgement }: Ruling,
  standing: StandingFlag[],
  cause: Cause,
) {
  const { kept, raised, withdrawn } = matchFlags(standing, judgement.flags);
  const edits = new Map<number, Updateable<FlagsTable>>();
  for (const { flag, judged } of kept) {
    const columns = judgedColumns(shift, judged);
    const names = Object.keys(columns) as (keyof typeof columns)[];
    if (names.some(name => columns[name] !== flag[name])) {
      edits.set(flag.key, columns);
    }
  }
  const withdrawnReason =
    judgement.status === 'cancelled' ? 'shift_cancelled' : WITHDRAWN_BY[cause];
  for (const { key, openedAt } of withdrawn) {
    edits.set(key, {
      withdrawn: 1,
      withdrawnReason,
      state: 'resolved',
      closedAt: openedAt,
    });
  }
  const { trail, judgedAt } = state;
  const isBacklog = cause === 'evidence' && isSilent(trail, judgedAt);
  const ringsFrom = judgedAt + (isBacklog ? REST_OF_BACKLOG_MS : 0);
  return { shift, edits, raised, ringsFrom };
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
export async function saveFlags(tx: Tx, rulings: Ruling[], cause: Cause) {
  const standing = await loadStandingFlags(
    tx,
    rulings.map(({ shift }) => shift.key),
  );
  const standingOf = ({ shift }: Ruling) => standing.get(shift.key) ?? [];
  const plans = rulings
    .map(ruling => planFlags(ruling, standingOf(ruling), cause))
    .filter(plan => plan.edits.size + plan.raised.length > 0);
  const flagsVersions = await incrementCounters(
    tx,
    'flagsVersion',
    plans.map(({ shift }) => shift.agencyId),
  );

  for (const [key, edit] of plans.flatMap(plan => [...plan.edits])) {
    await editFlag(tx, key, edit);
  }
  const raisedRows = plans.flatMap(({ shift, raised, ringsFrom }) =>
    raised.map(flag => ({
      ...judgedColumns(shift, flag),
      id: randomUUID(),
      agencyId: shift.agencyId,
      shiftKey: shift.key,
      kind: flag.kind,
      withdrawn: toBit(false),
      raisedVersion: flagsVersions.get(shift.agencyId)!,
      ringsFrom,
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

  for (const ruling of cause === 'evidence' ? rulings : []) {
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

import { randomUUID } from 'node:crypto';
import { PROMPT_UPLOAD_MS } from '@guard/core/judge/limits';
import { hasBreachShrunk, matchFlags } from '@guard/core/judge/matchFlags';
import { isSilent, type JudgedFlag } from '@guard/core/judge/trail';
import { MINUTE } from '@guard/core/time/units';
import { chunksOf } from '../../platform/db/chunks';
import { prepareUpdate } from '../../platform/db/prepared';
import { toBit, type Tx } from '../../platform/db/types';
import {
  editFlag,
  loadStandingFlags,
  type StandingFlag,
} from '../../records/flags';
import type { JudgedShift } from '../../records/judgedShifts';
import { incrementCounters } from '../counters/changeCounters';
import type { Ruling } from './saveJudgings';
import { saveSilenceReasons } from './saveSilenceReasons';

/** Nearly every index of flags has these, so they are written only when they change. */
const openingOf = (shift: JudgedShift, flag: JudgedFlag) => ({
  memberId: shift.memberId,
  postId: shift.postId,
  openedAt: flag.openedAt,
});

const endingOf = (flag: JudgedFlag) => ({
  closedAt: flag.closedAt,
  possiblyGpsError: toBit(flag.possiblyGpsError),
});

const saveEndings = prepareUpdate(
  'flags',
  { key: 'bigint', closedAt: 'bigint', possiblyGpsError: 'integer' },
  'key',
);

const saveWithdrawals = prepareUpdate(
  'flags',
  {
    key: 'bigint',
    withdrawn: 'integer',
    withdrawnReason: 'text',
    state: 'text',
    closedAt: 'bigint',
  },
  'key',
);

const differs = (flag: StandingFlag, columns: Partial<StandingFlag>) =>
  Object.entries(columns).some(
    ([name, value]) => flag[name as keyof StandingFlag] !== value,
  );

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
  const openings = [];
  const endings = [];
  for (const { flag, judged } of kept) {
    if (differs(flag, openingOf(shift, judged))) {
      openings.push({ key: flag.key, ...openingOf(shift, judged) });
    }
    if (differs(flag, endingOf(judged))) {
      endings.push({ key: flag.key, ...endingOf(judged) });
    }
  }
  const withdrawnReason =
    judgement.status === 'cancelled' ? 'shift_cancelled' : WITHDRAWN_BY[cause];
  const withdrawals = withdrawn.map(
    ({ key, openedAt }) =>
      ({
        key,
        withdrawn: 1,
        withdrawnReason,
        state: 'resolved',
        closedAt: openedAt,
      }) as const,
  );
  const { trail, judgedAt } = state;
  const isBacklog = cause === 'evidence' && isSilent(trail, judgedAt);
  const ringsFrom = judgedAt + (isBacklog ? REST_OF_BACKLOG_MS : 0);
  const changes = { openings, endings, withdrawals, raised };
  const isEmpty = Object.values(changes).every(list => list.length === 0);
  return isEmpty ? [] : { shift, ringsFrom, ...changes };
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
  const plans = rulings.flatMap(ruling =>
    planFlags(ruling, standingOf(ruling), cause),
  );
  const flagsVersions = await incrementCounters(
    tx,
    'flagsVersion',
    plans.map(({ shift }) => shift.agencyId),
  );

  for (const { key, ...opening } of plans.flatMap(plan => plan.openings)) {
    await editFlag(tx, key, opening);
  }
  await saveWithdrawals(
    tx,
    plans.flatMap(plan => plan.withdrawals),
  );
  await saveEndings(
    tx,
    plans.flatMap(plan => plan.endings),
  );
  const raisedRows = plans.flatMap(({ shift, raised, ringsFrom }) =>
    raised.map(flag => ({
      id: randomUUID(),
      ...openingOf(shift, flag),
      ...endingOf(flag),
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

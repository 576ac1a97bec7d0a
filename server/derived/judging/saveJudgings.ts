import { judgeShift, type Judgement } from '@guard/core/judge/judgeShift';
import { prepareInsert, prepareUpdate } from '../../platform/db/prepared';
import type { Tx } from '../../platform/db/types';
import { ON_MAP, type JudgedShift } from '../../records/judgedShifts';
import { STATE_VERSION, type JudgingState } from '../../records/judgingState';
import type { JudgingsTable } from '../../records/schema/evidenceTables';
import { incrementCounters } from '../counters/changeCounters';

export interface Ruling {
  shift: JudgedShift;
  state: JudgingState;
  judgement: Judgement;
}

const wasOnMap = ({ shift }: Ruling) => shift.removedVersion === ON_MAP;
const isOnMap = ({ judgement }: Ruling) => judgement.liveState !== null;

const upsertSetting = (update: (keyof JudgingsTable)[]) =>
  prepareInsert(
    'judgings',
    {
      shiftKey: 'integer',
      agencyId: 'text',
      version: 'integer',
      deadline: 'bigint',
      clockReadAt: 'bigint',
      liveVersion: 'bigint',
      removedVersion: 'bigint',
      state: 'text',
    },
    { key: ['shiftKey'], update },
  );

const ALWAYS_SAVED = [
  'version',
  'liveVersion',
  'state',
  'clockReadAt',
] as const;
const saveStates = upsertSetting([...ALWAYS_SAVED]);
const saveStatesAndDeadlines = upsertSetting([...ALWAYS_SAVED, 'deadline']);

// Set apart, so that an ordinary ping leaves this column's index alone.
const saveMoves = prepareUpdate(
  'judgings',
  { shiftKey: 'integer', removedVersion: 'bigint' },
  'shiftKey',
);

/**
 * Whether a deadline has passed since the latest evidence. None has for a live
 * ping, so it adds nothing to the index of `clockReadAt`.
 */
const restsOnClock = ({ state: { facts, trail }, judgement }: Ruling) =>
  judgeShift(facts, trail, trail.last?.at ?? 0).nextDeadline !==
  judgement.nextDeadline;

/**
 * Each ping puts the deadline off. One that comes too soon only has the shift
 * judged again, so its index is left alone until half of the wait is gone.
 */
function keepsDeadline({ shift, state, judgement }: Ruling) {
  const { deadline } = shift;
  const { nextDeadline } = judgement;
  return (
    deadline !== null &&
    nextDeadline !== null &&
    deadline <= nextDeadline &&
    deadline > (state.judgedAt + nextDeadline) / 2
  );
}

/** Stores each shift's state and deadline, and tells the live map. */
export async function saveJudgings(tx: Tx, rulings: Ruling[]) {
  const liveVersions = await incrementCounters(
    tx,
    'liveVersion',
    rulings
      .filter(ruling => wasOnMap(ruling) || isOnMap(ruling))
      .map(({ shift }) => shift.agencyId),
  );
  const liveVersionOf = ({ shift }: Ruling) =>
    liveVersions.get(shift.agencyId) ?? shift.removedVersion ?? 0;

  const toRow = (ruling: Ruling) => ({
    shiftKey: ruling.shift.key,
    agencyId: ruling.shift.agencyId,
    version: STATE_VERSION,
    deadline: ruling.judgement.nextDeadline,
    clockReadAt: restsOnClock(ruling) ? ruling.state.judgedAt : null,
    liveVersion: liveVersionOf(ruling),
    removedVersion: 0,
    state: JSON.stringify(ruling.state),
  });
  await saveStates(tx, rulings.filter(keepsDeadline).map(toRow));
  await saveStatesAndDeadlines(
    tx,
    rulings.filter(ruling => !keepsDeadline(ruling)).map(toRow),
  );

  await saveMoves(
    tx,
    rulings
      .filter(ruling => wasOnMap(ruling) !== isOnMap(ruling))
      .map(ruling => ({
        shiftKey: ruling.shift.key,
        removedVersion: isOnMap(ruling) ? ON_MAP : liveVersionOf(ruling),
      })),
  );
}

const updateStatuses = prepareUpdate(
  'shifts',
  {
    key: 'bigint',
    status: 'text',
    clockInAt: 'bigint',
    closedAt: 'bigint',
    closedBy: 'text',
  },
  'key',
);

function changeOfStatus({ shift, state, judgement }: Ruling) {
  const { status, close } = judgement;
  const { clockInAt } = state.facts;
  const closedAt = close?.at ?? null;
  const closedBy = close?.by ?? null;
  const isSame =
    status === shift.status &&
    clockInAt === shift.clockInAt &&
    closedAt === shift.closedAt &&
    closedBy === shift.closedBy;
  return isSame
    ? []
    : { key: shift.key, status, clockInAt, closedAt, closedBy };
}

/** Keeps each shift's own row in step with its judgement. */
export const saveStatuses = (tx: Tx, rulings: Ruling[]) =>
  updateStatuses(tx, rulings.flatMap(changeOfStatus));

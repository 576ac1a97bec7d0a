import { hasLine } from '@guard/core/pay/hasLine';
import type { AuditAction } from '@guard/core/schemas/audit';
import type { FlagChange, FlagState } from '@guard/core/schemas/flag';
import type { Updateable } from 'kysely';
import { detailsOf, recordAudit } from '../audit/recordAudit';
import type { Caller } from '../auth/callers';
import type { FlagsTable } from '../db/evidenceTables';
import type { Db } from '../db/tables';
import { refusal } from '../http/errors';
import { raiseCounters } from '../judging/changeCounters';
import { nameShift } from '../shifts/queries';
import { followShifts } from '../timesheets/followShifts';
import type { FlagRow } from './queries';

type Edit = Updateable<FlagsTable>;

const ACTIONS: Record<FlagState, AuditAction> = {
  open: 'flag.changed',
  acknowledged: 'flag.acknowledged',
  resolved: 'flag.resolved',
};

async function editFlag(tx: Db, flag: FlagRow, edit: Edit, now: number) {
  await tx.updateTable('flags').set(edit).where('key', '=', flag.key).execute();
  await raiseCounters(tx, 'flagsNo', [flag.agencyId]);
  if (hasLine(flag.shiftStatus)) {
    await followShifts(tx, flag.agencyId, [flag.shiftId], now);
  }
}

/** Who took the flag to `state`, and when. A step back clears the later step. */
function signatureOf(state: FlagState, by: string, at: number): Edit {
  const unresolved = { resolvedAt: null, resolvedBy: null };
  return {
    open: { ...unresolved, acknowledgedAt: null, acknowledgedBy: null },
    acknowledged: { ...unresolved, acknowledgedAt: at, acknowledgedBy: by },
    resolved: { resolvedAt: at, resolvedBy: by },
  }[state];
}

export async function changeFlag(
  tx: Db,
  caller: Caller,
  flag: FlagRow,
  change: FlagChange,
  now: number,
) {
  const { state } = change;
  const note = change.note || flag.note;
  if (flag.withdrawn && state !== 'resolved') {
    throw refusal(
      'flag_withdrawn',
      'Later evidence has disproved this flag, so it stays resolved.',
      'state',
    );
  }
  const details = detailsOf(
    { state, note },
    { state: flag.state, note: flag.note },
  );
  if (details.length === 0) {
    return;
  }
  const hasMoved = state !== flag.state;
  await editFlag(
    tx,
    flag,
    {
      state,
      note,
      ...(hasMoved && signatureOf(state, caller.memberId, now)),
    },
    now,
  );
  await recordAudit(tx, caller, {
    at: now,
    action: hasMoved ? ACTIONS[state] : 'flag.changed',
    subjectId: flag.id,
    subject: nameShift(flag),
    details,
  });
}

export async function explainFlag(
  tx: Db,
  flag: FlagRow,
  explanation: string,
  now: number,
) {
  if (explanation !== flag.explanation) {
    await editFlag(tx, flag, { explanation, explainedAt: now }, now);
  }
}

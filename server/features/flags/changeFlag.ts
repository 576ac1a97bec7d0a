import type { AuditAction } from '@guard/core/schemas/audit';
import type { ClaimKind } from '@guard/core/schemas/claim';
import {
  takesOutcome,
  FLAG_MAX_NOTES,
  type FlagChange,
  type FlagOutcome,
  type FlagState,
} from '@guard/core/schemas/flag';
import type { Updateable } from 'kysely';
import { claimsChanged, flagsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import {
  editFlag,
  notesJson,
  notesOf,
  type FlagRow,
} from '../../records/flags';
import { nameOf } from '../../records/members';
import type { FlagsTable } from '../../records/schema/evidenceTables';
import { nameShift } from '../../records/shifts';
import { claimFlagTime, withdrawFlagClaim } from './outcomeClaim';

type Edit = Updateable<FlagsTable>;

const ACTIONS: Record<FlagState, AuditAction> = {
  open: 'flag.changed',
  acknowledged: 'flag.acknowledged',
  resolved: 'flag.resolved',
};

/** Who took the flag to `state`, and when. A step back clears the later step. */
function signatureOf(state: FlagState, by: string, at: number): Edit {
  const unresolved = { resolvedAt: null, resolvedBy: null };
  return {
    open: { ...unresolved, acknowledgedAt: null, acknowledgedBy: null },
    acknowledged: { ...unresolved, acknowledgedAt: at, acknowledgedBy: by },
    resolved: { resolvedAt: at, resolvedBy: by },
  }[state];
}

/** Nothing for a blank note, or for its writer's last one sent again. */
function withNote(
  flag: FlagRow,
  text: FlagChange['note'],
  byName: string,
  at: number,
) {
  const notes = notesOf(flag);
  if (!text || (text === flag.note && byName === notes.at(-1)?.byName)) {
    return undefined;
  }
  if (notes.length >= FLAG_MAX_NOTES) {
    const message = `A flag holds at most ${FLAG_MAX_NOTES} notes.`;
    throw refusal('too_many_notes', message, 'note');
  }
  return {
    note: text,
    notes: notesJson.write([...notes, { at, byName, text }]),
  };
}

/** Whoever acknowledges or answers a resolved flag has not yet seen that it is resolved. */
function handlingAfter(flag: FlagRow, change: FlagChange) {
  const isLate = flag.state === 'resolved' && change.state === 'acknowledged';
  const state = isLate ? flag.state : change.state;
  const isAsked = takesOutcome(flag.kind) && !flag.withdrawn;
  const answer = (isAsked && change.outcome) || null;
  return {
    state,
    outcome: state === 'resolved' ? (flag.outcome ?? answer) : null,
  };
}

const isClaim = (outcome: FlagOutcome | null): outcome is ClaimKind =>
  outcome !== null && outcome !== 'stands';

export async function changeFlags(
  tx: Tx,
  caller: Caller,
  flags: FlagRow[],
  change: FlagChange,
  now: number,
) {
  if (change.state !== 'resolved' && flags.some(flag => flag.withdrawn)) {
    throw refusal(
      'flag_withdrawn',
      'Later evidence has disproved this flag, so it stays resolved.',
      'state',
    );
  }
  const byName = await nameOf(tx, caller.memberId);
  const changed: FlagRow[] = [];
  const claimedShiftIds = new Set<string>();

  for (const flag of flags) {
    const { state, outcome } = handlingAfter(flag, change);
    const noted = withNote(flag, change.note, byName, now);
    const details = detailsOf(
      { state, outcome, note: noted?.note },
      { state: flag.state, outcome: flag.outcome },
    );
    if (details.length === 0) {
      continue;
    }
    const hasMoved = state !== flag.state;
    await editFlag(tx, flag.key, {
      state,
      outcome,
      ...noted,
      ...(hasMoved && signatureOf(state, caller.memberId, now)),
    });
    await recordAudit(tx, caller, {
      at: now,
      action: hasMoved ? ACTIONS[state] : 'flag.changed',
      subjectId: flag.id,
      subject: nameShift(flag),
      details,
    });
    changed.push(flag);

    if (isClaim(outcome) && !isClaim(flag.outcome)) {
      const reason = noted?.note ?? flag.note;
      await claimFlagTime(tx, caller, flag, { kind: outcome, reason }, now);
      claimedShiftIds.add(flag.shiftId);
    } else if (isClaim(flag.outcome) && !isClaim(outcome)) {
      await withdrawFlagClaim(tx, caller, flag, now);
      claimedShiftIds.add(flag.shiftId);
    }
  }

  if (claimedShiftIds.size > 0) {
    await claimsChanged(tx, [...claimedShiftIds], now);
  }
  if (changed.length > 0) {
    await flagsChanged(tx, caller.agencyId, changed, now);
  }
}

export async function explainFlag(
  tx: Tx,
  flag: FlagRow,
  explanation: string,
  now: number,
) {
  if (explanation !== flag.explanation) {
    await editFlag(tx, flag.key, { explanation, explainedAt: now });
    await flagsChanged(tx, flag.agencyId, [flag], now);
  }
}

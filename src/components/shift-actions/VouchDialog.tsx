import { heldSpans } from '@guard/core/roster/heldTime';
import type { ClaimKind } from '@guard/core/schemas/claim';
import { DAY, HOUR, MINUTE, toIso } from '@guard/core/time/units';
import { useState } from 'react';
import { roundedDown } from '../../hooks/useNow';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { trustedNow } from '../../services/clock/trustedTime';
import { ClaimDialog } from '../claims/ClaimDialog';
import {
  instantsOf,
  type ActedShift,
  type ActionDialogProps,
} from './actedShift';
import { badgesOf } from './shiftBadges';

export interface Unverified {
  kind: ClaimKind;
  /** By default, now. */
  since?: string | null;
  /** Missing while it lasts. */
  until?: string | null;
}

/** The longest pay period. */
const LOOK_BACK = 16 * DAY;

/** A phone that is out of action is taken to stay so, and an errand to take an hour. */
function offerOf(shift: ActedShift, now: number, unverified?: Unverified) {
  const times = instantsOf(shift);
  const end = heldSpans(times)[0]?.to ?? times.endAt;
  if (!unverified) {
    return { to: end };
  }
  const { kind, since, until } = unverified;
  const from = Math.max(since ? Date.parse(since) : now, times.startAt);
  const known = until ? Date.parse(until) : undefined;
  const to =
    from < end
      ? Math.min(end, known ?? (kind === 'on_orders' ? now + HOUR : end))
      : (known ?? now);
  return { kind, from, to: Math.max(to, from + MINUTE) };
}

export function VouchDialog({
  shift,
  unverified,
  onClose,
}: ActionDialogProps & { unverified?: Unverified }) {
  const [now] = useState(() => roundedDown(trustedNow(), MINUTE));
  const { data: recent = [] } = shiftsApi.useShiftsQuery({
    query: {
      memberId: shift.memberId,
      from: toIso(now - LOOK_BACK),
      to: toIso(now),
    },
  });
  const others = recent
    .filter(each => each.id !== shift.id && each.status !== 'cancelled')
    .map(each => ({
      ...each,
      remark: badgesOf(each)
        .map(badge => badge.label)
        .join(' · '),
    }))
    .reverse();
  return (
    <ClaimDialog
      {...offerOf(shift, now, unverified)}
      {...{ shift, others, onClose }}
    />
  );
}

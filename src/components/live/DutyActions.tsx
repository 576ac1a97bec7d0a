import type { LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import type { ActedShift } from '../shift-actions/actedShift';
import { ShiftActions } from '../shift-actions/ShiftActions';
import type { Unverified } from '../shift-actions/VouchDialog';
import { isHeldOver, useLastTurningPoint } from './orders';
import { beganAt } from './useGuardStatus';

/** A shift on the map has been neither closed nor relieved. */
export const shiftOf = (guard: LiveGuard, post: Post): ActedShift => ({
  id: guard.shiftId,
  memberId: guard.memberId,
  memberName: guard.fullName,
  postId: post.id,
  postName: post.name,
  startAt: guard.startAt,
  endAt: guard.endAt,
  clockInAt: guard.clockInAt,
  status: guard.clockInAt ? 'active' : 'scheduled',
  closedAt: null,
  closedBy: null,
  endedAt: null,
  relieverName: null,
  overridden: false,
});

const unverifiedOf = (guard: LiveGuard): Unverified =>
  guard.state === 'on_post'
    ? { kind: 'on_orders' }
    : {
        kind: guard.state === 'outside' ? 'on_orders' : 'on_post',
        since: beganAt(guard),
      };

export function DutyActions({ guard, post }: { guard: LiveGuard; post: Post }) {
  const heldOver = isHeldOver(guard, useLastTurningPoint(guard));
  return (
    <ShiftActions
      shift={shiftOf(guard, post)}
      unverified={
        heldOver ? { kind: 'on_post', since: guard.endAt } : unverifiedOf(guard)
      }
      main={heldOver ? 'extend' : undefined}
    />
  );
}

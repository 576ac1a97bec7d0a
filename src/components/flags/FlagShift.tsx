import type { Flag } from '@guard/core/schemas/flag';
import type { Shift } from '@guard/core/schemas/shift';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { ShiftClaims } from '../claims/ShiftClaims';
import { FailureNotice } from '../feedback/FailureNotice';
import { ShiftActions } from '../shift-actions/ShiftActions';
import { ShiftNotices } from '../shift-actions/ShiftNotices';
import type { Unverified } from '../shift-actions/VouchDialog';

function unverifiedIn(flag: Flag, shift: Shift): Unverified | undefined {
  const span = { since: flag.openedAt, until: flag.closedAt };
  switch (flag.kind) {
    case 'missed_clock_in':
      return { ...span, kind: 'on_post', since: shift.startAt };
    case 'stale_location':
      return { ...span, kind: 'on_post' };
    case 'aor_breach':
    case 'probably_away':
      return { ...span, kind: 'on_orders' };
    default:
      return undefined;
  }
}

/** What has been done about the flag's shift, and what can be. */
export function FlagShift({ flag }: { flag: Flag }) {
  const canCommand = useCanCommand();
  const query = shiftsApi.useShiftQuery({ params: { id: flag.shiftId } });
  useRefetchOnFlagChange(query);
  const shift = query.currentData;
  if (!shift) {
    return <FailureNotice error={query.error} onRetry={query.refetch} />;
  }
  const isAwaited = !shift.clockInAt && shift.claimedBy !== 'commander';
  return (
    <>
      <ShiftNotices shift={shift} />
      {canCommand && !flag.withdrawn && (
        <ShiftActions
          shift={shift}
          unverified={unverifiedIn(flag, shift)}
          main={isAwaited ? 'relieve' : undefined}
        />
      )}
      <ShiftClaims shiftId={shift.id} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { DutyShift } from '../../services/duty/dutyStore';
import type { NextStep } from '../../services/duty/nextStep';
import { refreshRoster } from '../../services/duty/roster';
import type { Tracking } from '../../services/tracking/tracker';
import { PillButton } from '../buttons/PillButton';
import { Pending } from '../feedback/Pending';
import { Guidance } from './Guidance';
import { OnDutyBanner } from './OnDutyBanner';
import { stepGuidance } from './stepGuidance';

interface Props {
  step: NextStep;
  next: DutyShift | undefined;
  tracking: Tracking | null;
  /** The shift that `tracking` is about. */
  tracked: DutyShift | undefined;
  isBlocked: boolean;
  now: number;
}

/** The head of Home: what to do next and, on duty, how the shift stands. */
export function DutyStatus({
  step,
  next,
  tracking,
  tracked,
  isBlocked,
  now,
}: Props) {
  const { t } = useTranslation('common');
  const guidance = stepGuidance(step, next, now, useFormat(), isBlocked);
  return (
    <>
      {step.kind === 'loading' && <Pending />}
      {guidance && <Guidance {...guidance} />}
      {step.kind === 'unavailable' && (
        <PillButton label={t('retry')} onPress={refreshRoster} />
      )}
      {tracking && tracked && (
        <OnDutyBanner
          shift={tracked}
          tracking={tracking}
          readiness={step.kind === 'on_duty' ? step.readiness : undefined}
          now={now}
        />
      )}
    </>
  );
}

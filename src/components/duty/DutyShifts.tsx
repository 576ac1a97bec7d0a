import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { handset } from '../../services/device/handset';
import type { DutyShift } from '../../services/duty/dutyStore';
import type { NextStep } from '../../services/duty/nextStep';
import { PillButton } from '../buttons/PillButton';
import { Section } from '../layout/Section';
import { OtherShiftButton } from './OtherShiftButton';
import { ShiftCard } from './ShiftCard';

interface Props {
  step: NextStep;
  upcoming: DutyShift[];
  now: number;
}

/** The present shift, any that overlaps it at a handover, and those to come. */
export function DutyShifts({ step, upcoming, now }: Props) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const shift = 'shift' in step ? step.shift : null;
  const other = 'other' in step ? step.other : null;
  const later = upcoming.filter(({ id }) => id !== shift?.id);
  const isOver = step.kind === 'done' || step.kind === 'missed';
  return (
    <>
      {shift && (
        <ShiftCard
          shift={shift}
          now={now}
          footer={
            isOver && (
              <PillButton
                variant="secondary"
                label={t('step.seeShift')}
                onPress={() =>
                  navigation.navigate('ShiftStatement', { shiftId: shift.id })
                }
              />
            )
          }
        />
      )}
      {other && (
        <ShiftCard
          shift={other.shift}
          now={now}
          footer={handset.canClockIn() && <OtherShiftButton {...other} />}
        />
      )}
      {later.length > 0 && (
        <Section title={t('shift.next')}>
          {later.map(each => (
            <ShiftCard key={each.id} shift={each} />
          ))}
        </Section>
      )}
    </>
  );
}

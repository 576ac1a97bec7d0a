import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { isOpen } from '../../services/duty/dutyShift';
import type { DutyShift } from '../../services/duty/dutyStore';
import type { CardProps } from '../cards/Card';
import { DayCard } from '../cards/DayCard';
import { Row, Stack } from '../layout/Stack';
import { Badge } from '../text/Badge';
import { Txt } from '../text/Txt';

const TONES = {
  scheduled: 'neutral',
  active: 'good',
  completed: 'good',
  missed: 'bad',
  relieved: 'neutral',
} as const;

function statusAt(shift: DutyShift, now: number) {
  if (shift.endedHow === 'relieved') {
    return 'relieved';
  }
  if (shift.clockInAt === null) {
    return now > shift.endAt ? 'missed' : 'scheduled';
  }
  return isOpen(shift, now) ? 'active' : 'completed';
}

interface Props extends Pick<CardProps, 'footer'> {
  shift: DutyShift;
  /** Left out for a shift still to come, which needs no status. */
  now?: number;
}

export function ShiftCard({ shift, now, footer }: Props) {
  const { t } = useTranslation('duty');
  const format = useFormat();
  const status = now === undefined ? null : statusAt(shift, now);
  return (
    <DayCard
      day={format.dayOfMonth(shift.startAt)}
      weekday={format.weekday(shift.startAt)}
      bar={TONES[status ?? 'scheduled']}
      footer={footer}
    >
      <Row wrap>
        <Txt variant="heading">
          {format.timeRange(shift.startAt, shift.endAt)}
        </Txt>
        {status && (
          <Badge label={t(`shift.status.${status}`)} tone={TONES[status]} />
        )}
      </Row>
      <Stack gap="xs">
        <Txt>{shift.post.name}</Txt>
        {status && (
          <Txt variant="caption" tone="muted">
            {shift.post.client}
          </Txt>
        )}
      </Stack>
    </DayCard>
  );
}

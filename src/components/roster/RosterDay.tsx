import type { Shift } from '@guard/core/schemas/shift';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { DayCard } from '../cards/DayCard';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { RosterEntry } from './RosterEntry';

export interface RosterDayProps {
  date: string;
  isToday: boolean;
  shifts: readonly Shift[];
  onOpen: (shift: Shift) => void;
  /** Left out for a post that takes no new shifts. */
  onAssign?: (date: string) => void;
}

/** A day of the week on a phone. */
export function RosterDayCard(day: RosterDayProps) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const isCovered = day.shifts.some(shift => shift.status !== 'cancelled');
  return (
    <DayCard
      day={format.dayOfMonth(day.date)}
      weekday={day.isToday ? t('today') : format.weekday(day.date)}
      bar={isCovered ? 'good' : 'neutral'}
    >
      <Row>
        <Stack grow gap="sm">
          <Shifts {...day} />
        </Stack>
        <AssignButton {...day} />
      </Row>
    </DayCard>
  );
}

/** A day of the week on a desk. */
export function RosterDayColumn(day: RosterDayProps) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <View style={[styles.column, day.isToday && styles.today]}>
      <Txt variant="label" tone={day.isToday ? 'good' : 'plain'} align="center">
        {`${format.weekday(day.date)} ${format.dayOfMonth(day.date)}`}
      </Txt>
      <Shifts {...day} boxed />
      <View style={styles.centred}>
        <AssignButton {...day} />
      </View>
    </View>
  );
}

function Shifts({
  shifts,
  onOpen,
  boxed,
}: RosterDayProps & { boxed?: boolean }) {
  const { t } = useTranslation('roster');
  const styles = useStyles();
  if (shifts.length === 0) {
    return (
      <Txt variant="caption" tone="muted" align={boxed ? 'center' : 'left'}>
        {t('noShifts')}
      </Txt>
    );
  }
  return shifts.map(shift => (
    <Tappable
      key={shift.id}
      onPress={() => onOpen(shift)}
      style={[styles.shift, boxed && styles.boxed]}
    >
      <RosterEntry shift={shift} />
    </Tappable>
  ));
}

function AssignButton({ date, onAssign }: RosterDayProps) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  return (
    onAssign && (
      <IconButton
        icon={Plus}
        tone="good"
        label={t('assignOn', { day: format.day(date) })}
        onPress={() => onAssign(date)}
      />
    )
  );
}

const useStyles = themedStyles(colors => ({
  column: {
    flex: 1,
    minHeight: 280,
    gap: space.sm,
    padding: 6,
    paddingTop: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  today: { borderColor: colors.good.text },
  centred: { alignItems: 'center' },
  shift: { gap: 2, justifyContent: 'center' },
  boxed: {
    padding: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
}));

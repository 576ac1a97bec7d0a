import type { Shift } from '@guard/core/schemas/shift';
import type { Span } from '@guard/core/time/spans';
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
  view: 'post' | 'guard';
  shifts: readonly Shift[];
  /** Of a post that is manned round the clock. */
  gaps: readonly Span[];
  onOpen: (shift: Shift) => void;
  /** Left out for a post that takes no new shifts. */
  onAssign?: (date: string, gap?: Span) => void;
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
      bar={day.gaps.length > 0 ? 'warn' : isCovered ? 'good' : 'neutral'}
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

function Shifts({ boxed, ...day }: RosterDayProps & { boxed?: boolean }) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const styles = useStyles();
  const look = [styles.shift, boxed && styles.boxed];
  const entries = [
    ...day.shifts.map(shift => ({ from: Date.parse(shift.startAt), shift })),
    ...day.gaps,
  ].sort((a, b) => a.from - b.from);
  if (entries.length === 0) {
    return (
      <Txt variant="caption" tone="muted" align={boxed ? 'center' : 'left'}>
        {t('noShifts')}
      </Txt>
    );
  }
  const titleField = day.view === 'post' ? 'memberName' : 'postName';
  return entries.map(entry =>
    'shift' in entry ? (
      <Tappable
        key={entry.shift.id}
        onPress={() => day.onOpen(entry.shift)}
        style={look}
      >
        <RosterEntry shift={entry.shift} title={entry.shift[titleField]} />
      </Tappable>
    ) : (
      <Tappable
        key={entry.from}
        onPress={() => day.onAssign?.(day.date, entry)}
        style={[look, styles.gap]}
      >
        <Txt variant="label" tone="warn">
          {t('gap')}
        </Txt>
        <Txt variant="caption">
          {format.timeRange(entry.from, entry.to).replace(/00:00$/, '24:00')}
        </Txt>
      </Tappable>
    ),
  );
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
  gap: {
    paddingHorizontal: 6,
    borderRadius: radius.small,
    backgroundColor: colors.warn.tint,
  },
  boxed: {
    paddingVertical: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.small,
    backgroundColor: colors.field,
  },
}));

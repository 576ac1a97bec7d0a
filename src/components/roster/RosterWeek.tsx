import type { Post } from '@guard/core/schemas/post';
import { addDays, instantAt } from '@guard/core/time/calendar';
import { toIso } from '@guard/core/time/units';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { FailureNotice } from '../feedback/FailureNotice';
import { Pending } from '../feedback/Pending';
import { Stack } from '../layout/Stack';
import { RosterDayCard, RosterDayColumn } from './RosterDay';
import { WEEKDAYS } from './shiftForm';

interface Props {
  post: Post;
  monday: string;
  today: string;
}

/** A post's shifts, each under the day on which it starts. */
export function RosterWeek({ post, monday, today }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  const midnight = (date: string) =>
    toIso(instantAt(date, '00:00', format.zone));
  const {
    currentData: shifts,
    error,
    refetch,
  } = shiftsApi.useShiftsQuery({
    query: {
      postId: post.id,
      from: midnight(monday),
      to: midnight(addDays(monday, 7)),
    },
  });
  useRefetchOnReturn(refetch);
  if (!shifts) {
    return <Pending error={error} onRetry={refetch} />;
  }

  const Day = isWide ? RosterDayColumn : RosterDayCard;
  const assign = (date: string) =>
    navigation.navigate('ShiftForm', { postId: post.id, date });
  return (
    <>
      <FailureNotice error={error} onRetry={refetch} />
      <Stack gap="sm" style={isWide && styles.across}>
        {WEEKDAYS.map(weekday => addDays(monday, weekday - 1)).map(date => (
          <Day
            key={date}
            date={date}
            isToday={date === today}
            shifts={shifts.filter(
              shift => format.dateOf(shift.startAt) === date,
            )}
            onOpen={shift =>
              navigation.navigate('ShiftForm', { shiftId: shift.id })
            }
            onAssign={post.active ? assign : undefined}
          />
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ across: { flexDirection: 'row' } });

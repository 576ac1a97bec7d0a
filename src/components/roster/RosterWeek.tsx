import { gapsOn } from '@guard/core/roster/gaps';
import { heldSpans } from '@guard/core/roster/heldTime';
import type { Post } from '@guard/core/schemas/post';
import { addDays, datesFrom, instantAt } from '@guard/core/time/calendar';
import type { Span } from '@guard/core/time/spans';
import { MINUTE, toIso } from '@guard/core/time/units';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { FailureNotice } from '../feedback/FailureNotice';
import { Pending } from '../feedback/Pending';
import { Stack } from '../layout/Stack';
import { instantsOf } from '../shift-actions/actedShift';
import { RosterDayCard, RosterDayColumn } from './RosterDay';

interface Props {
  post: Post;
  /** Shows this guard's shifts at every post instead. */
  memberId?: string;
  monday: string;
}

/** In a narrower window, a column would break long names mid-word. */
const COLUMNS_FROM_WIDTH = 1280;

/** A week's shifts and gaps, each under the day on which it starts. */
export function RosterWeek({ post, memberId, monday }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= COLUMNS_FROM_WIDTH;
  const midnight = (days: number) =>
    toIso(instantAt(addDays(monday, days), '00:00', format.zone));
  const {
    currentData: shifts,
    error,
    refetch,
  } = shiftsApi.useShiftsQuery({
    query: {
      ...(memberId ? { memberId } : { postId: post.id }),
      from: midnight(0),
      // Sunday night's gap ends with Monday's first shift.
      to: midnight(8),
    },
  });
  useRefetchOnReturn(refetch);
  if (!shifts) {
    return <Pending error={error} onRetry={refetch} />;
  }

  const view = memberId ? 'guard' : 'post';
  const held = shifts.map(instantsOf).flatMap(heldSpans);
  const gaps =
    view === 'post' && post.active && post.roundTheClock
      ? gapsOn(datesFrom(monday, 8), held, format.zone)
      : [];
  const Day = hasColumns ? RosterDayColumn : RosterDayCard;
  const assign = (date: string, gap?: Span) => {
    // Nobody can be late for the part of a gap that has passed.
    const from = gap && Math.max(gap.from, now);
    navigation.navigate('ShiftForm', {
      view,
      ...(memberId ? { memberId } : { postId: post.id }),
      date: format.dateOf(from ?? date),
      ...(from && {
        startTime: format.time(from),
        endTime: format.time(gap.to),
      }),
    });
  };
  return (
    <>
      <FailureNotice error={error} onRetry={refetch} />
      <Stack gap="sm" style={hasColumns && styles.across}>
        {datesFrom(monday, 7).map(date => (
          <Day
            key={date}
            date={date}
            view={view}
            isToday={date === format.dateOf(now)}
            shifts={shifts.filter(
              shift => format.dateOf(shift.startAt) === date,
            )}
            gaps={gaps.filter(
              gap => gap.to > now && format.dateOf(gap.from) === date,
            )}
            onOpen={shift =>
              navigation.navigate('ShiftForm', { shiftId: shift.id, view })
            }
            onAssign={post.active || memberId ? assign : undefined}
          />
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ across: { flexDirection: 'row' } });

import { dateSchema } from '@guard/core/schemas/fields';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ShiftEditor } from '../../components/roster/ShiftEditor';
import {
  blankShift,
  restOfShift,
  valuesOf,
} from '../../components/roster/shiftForm';
import { useShowRoster } from '../../components/roster/useShowRoster';
import type { ScreenProps } from '../../constants/routes';
import { useFormat } from '../../hooks/useFormat';
import { useFreshData } from '../../hooks/useFreshData';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { trustedNow } from '../../services/clock/trustedTime';

export function ShiftFormScreen({
  route,
  navigation,
}: ScreenProps<'ShiftForm'>) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const { shiftId: id, from, view, ...start } = route.params ?? {};
  const showRoster = useShowRoster();
  const query = shiftsApi.useShiftQuery(id ? { params: { id } } : skipToken);
  const shift = useFreshData(query);

  if (id && !shift) {
    return (
      <ScreenFrame header={<ScreenHeader back title={t('edit')} />}>
        <Pending error={query.error} onRetry={query.refetch} />
      </ScreenFrame>
    );
  }
  const date =
    dateSchema.safeParse(start.date).data ?? format.dateOf(trustedNow());
  const blank = {
    ...blankShift({ ...start, date }),
    ...(from === 'now' && restOfShift(format.time(trustedNow()))),
  };
  const leave = () =>
    navigation.canGoBack() ? navigation.goBack() : showRoster({});
  return (
    <ShiftEditor
      key={id}
      shift={shift}
      initial={shift ? valuesOf(shift, format.zone) : blank}
      onDone={leave}
      onSaved={({ postId, memberId, startAt }) =>
        view
          ? showRoster({
              postId,
              date: format.dateOf(startAt),
              ...(view === 'guard' && { memberId }),
            })
          : leave()
      }
    />
  );
}

import { nextInstantAt } from '@guard/core/roster/nextInstantAt';
import { isUnderWay, reliefEndAt } from '@guard/core/roster/relief';
import { reliefSchema } from '@guard/core/schemas/shift';
import { HOUR, MINUTE, toIso } from '@guard/core/time/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiForm } from '../../hooks/useApiForm';
import { useFormat } from '../../hooks/useFormat';
import { roundedDown } from '../../hooks/useNow';
import { i18n } from '../../i18n/i18n';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { trustedNow } from '../../services/clock/trustedTime';
import { toast } from '../feedback/toast';
import { ChoiceChips } from '../inputs/Chips';
import { FormField } from '../inputs/FormField';
import { ReasonField } from '../inputs/ReasonField';
import { WallClockField } from '../inputs/WallClockField';
import { Stack } from '../layout/Stack';
import { FormDialog } from '../sheets/FormDialog';
import { Txt } from '../text/Txt';
import {
  instantsOf,
  type ActedShift,
  type ActionDialogProps,
} from './actedShift';
import { RelieverField } from './RelieverField';

const USUAL_WAITS_MIN = [0, 15, 30, 60];
/** Not "now", which would make the reliever late for the whole way there. */
const USUAL_WAIT = 30 * MINUTE;

/** What becomes of a shift and its guard when another guard is given it. */
export function reliefEffect(shift: ActedShift, now: number) {
  const effect = isUnderWay(instantsOf(shift), now)
    ? shift.status === 'active'
      ? 'onDuty'
      : 'underWay'
    : shift.status === 'missed'
      ? 'missed'
      : 'toCome';
  return i18n.t(`live:relieve.effect.${effect}`, { name: shift.memberName });
}

export function ReliefDialog({ shift, onChanged, onClose }: ActionDialogProps) {
  const { t } = useTranslation(['live', 'roster']);
  const format = useFormat();
  const [relieve] = shiftsApi.useRelieveMutation();
  const [openedAt] = useState(trustedNow);
  const now = roundedDown(openedAt, MINUTE);
  const times = instantsOf(shift);
  const hasBegun = openedAt >= times.startAt;
  // A reliever who is there already was expected at a time now past.
  const nearest = (time: string) =>
    nextInstantAt(time, now - 12 * HOUR, format.zone);

  const form = useApiForm({
    schema: reliefSchema.extend({
      startAt: z
        .string()
        .min(1, t('roster:chooseTime'))
        .transform(time => toIso(nearest(time))),
    }),
    defaultValues: {
      memberId: '',
      startAt: format.time(hasBegun ? now + USUAL_WAIT : times.startAt),
      reason: '',
    },
    save: body => relieve({ params: { id: shift.id }, body }).unwrap(),
    onSaved({ memberName: name, startAt }) {
      toast.success(t('relieve.done', { name, time: format.time(startAt) }));
      onClose();
      onChanged?.();
    },
  });
  const time = form.watch('startAt');
  const startAt = time ? nearest(time) : undefined;
  const usual = [
    hasBegun && !shift.clockInAt ? 'absent' : 'request',
    'sick',
    'emergency',
  ] as const;

  return (
    <FormDialog
      title={t('relieve.title', { post: shift.postName })}
      saveLabel={t('relieve.confirm')}
      form={form}
      onClose={onClose}
    >
      <Txt tone="muted">{reliefEffect(shift, openedAt)}</Txt>
      <FormField
        control={form.control}
        name="memberId"
        render={({ onChange, error }) => (
          <RelieverField
            {...{ onChange, error }}
            shiftId={shift.id}
            startAt={startAt ? toIso(startAt) : undefined}
          />
        )}
      />
      <FormField
        control={form.control}
        name="reason"
        render={field => (
          <ReasonField
            {...field}
            label={t('end.reason')}
            usual={usual.map(reason => t(`relieve.usual.${reason}`))}
          />
        )}
      />
      <FormField
        control={form.control}
        name="startAt"
        render={({ error, ...field }) => (
          <Stack gap="sm">
            {hasBegun && (
              <ChoiceChips
                {...field}
                label={t('relieve.expectedIn')}
                choices={USUAL_WAITS_MIN.map(minutes => ({
                  value: format.time(now + minutes * MINUTE),
                  label: minutes ? format.minutes(minutes) : t('relieve.now'),
                }))}
              />
            )}
            <WallClockField
              {...field}
              mode="time"
              label={t('relieve.expectedAt')}
              hideLabel={hasBegun}
              error={error}
              hint={
                startAt
                  ? t('relieve.ownShift', {
                      day: format.day(startAt),
                      times: format.timeRange(
                        startAt,
                        reliefEndAt(times, startAt),
                      ),
                    })
                  : undefined
              }
            />
          </Stack>
        )}
      />
    </FormDialog>
  );
}

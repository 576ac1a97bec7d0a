import { minutesIn } from '@guard/core/judge/minutes';
import type { Span } from '@guard/core/time/spans';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { FieldFrame } from '../inputs/FieldFrame';
import { FormField } from '../inputs/FormField';
import { CheckboxRow } from '../inputs/ToggleRows';
import { WallClockField } from '../inputs/WallClockField';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import type { ClaimBody, ClaimedShift, ClaimValues } from './claimForm';

interface Props {
  control: Control<ClaimValues, unknown, ClaimBody>;
}

export function ClaimedTimes({ control, span }: Props & { span?: Span }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  return (
    <Stack gap="sm">
      <Row gap="md" style={styles.times}>
        {(['from', 'to'] as const).map(name => (
          <Stack key={name} grow>
            <FormField
              control={control}
              name={name}
              render={field => (
                <WallClockField {...field} mode="time" label={t(name)} />
              )}
            />
          </Stack>
        ))}
      </Row>
      {span && (
        <Txt variant="caption" tone="muted">
          {t(
            format.dateOf(span.from) === format.dateOf(span.to)
              ? 'onDay'
              : 'overnight',
            {
              length: format.minutes(minutesIn([span])),
              day: format.day(span.from),
              nextDay: format.day(span.to),
            },
          )}
        </Txt>
      )}
    </Stack>
  );
}

export function ClaimedShifts({
  control,
  shifts,
}: Props & { shifts: readonly (ClaimedShift & { remark?: string })[] }) {
  const { t } = useTranslation('claims');
  const format = useFormat();
  return (
    <FormField
      control={control}
      name="shiftIds"
      render={({ value: chosen, onChange, error }) => (
        <FieldFrame label={t('several')} hideLabel error={error}>
          <View>
            {shifts.map(({ id, startAt, endAt, postName, remark }) => (
              <CheckboxRow
                key={id}
                label={`${format.day(startAt)}, ${format.timeRange(startAt, endAt)}`}
                detail={remark ? `${postName} · ${remark}` : postName}
                value={chosen.includes(id)}
                onChange={isOn =>
                  onChange(
                    isOn ? [...chosen, id] : chosen.filter(each => each !== id),
                  )
                }
              />
            ))}
          </View>
        </FieldFrame>
      )}
    />
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });

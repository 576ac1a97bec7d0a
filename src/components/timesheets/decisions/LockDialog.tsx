import { displayPesos } from '@guard/core/money/pesos';
import type { LockCheck, PayPeriod } from '@guard/core/schemas/period';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useFreshData } from '../../../hooks/useFreshData';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { hasCode } from '../../../services/api/ApiError';
import { Notice } from '../../feedback/Notice';
import { Pending } from '../../feedback/Pending';
import { toast } from '../../feedback/toast';
import { Stack } from '../../layout/Stack';
import { ConfirmDialog } from '../../sheets/ConfirmDialog';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { isZeroPesos, joined, signedPesos, useWording } from '../useWording';
import { PostsInNoArea } from '../wage-areas/PostsInNoArea';

interface Props {
  period: PayPeriod;
  onClose: () => void;
}

export function LockDialog({ period, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const name = useWording().periodName(period);
  const params = { id: period.id };
  const checking = timesheetsApi.useLockCheckQuery({ params });
  const { data: totals } = timesheetsApi.useTimesheetTotalsQuery({
    query: { period: period.id },
  });
  const [lock] = timesheetsApi.useLockPeriodMutation();
  // Once there are figures to lock, only a refusal puts others in their place.
  const latest = useFreshData(checking);
  const [seen, setSeen] = useState<LockCheck>();
  if (!seen?.canLock && latest?.canLock) {
    setSeen(latest);
  }
  const check = seen?.canLock ? seen : latest;

  async function confirm() {
    const { totalPay, unreviewedLines } = check ?? {};
    try {
      await lock({ params, body: { totalPay, unreviewedLines } }).unwrap();
    } catch (error) {
      if (hasCode(error, 'changed')) {
        setSeen(await checking.refetch().unwrap());
      }
      throw error;
    }
    toast.success(t('lock.done', { period: name }));
  }
  const leaveTo = (label: string, go: () => void) => ({
    label,
    onPress() {
      onClose();
      go();
    },
  });

  return (
    <ConfirmDialog
      title={t('lock.title', { period: name })}
      message={check?.canLock ? t('lock.effect') : undefined}
      confirmLabel={t(check?.unreviewedLines ? 'lock.anyway' : 'lock.confirm')}
      disabled={!check?.canLock}
      onConfirm={confirm}
      onClose={onClose}
    >
      {!check && <Pending error={checking.error} onRetry={checking.refetch} />}
      {check && <Blockers check={check} />}
      {!!check?.unreviewedLines && (
        <Notice
          tone="warn"
          message={[
            t('lock.unreviewed', { count: check.unreviewedLines }),
            check.claimedLines > 0 &&
              t('lock.claims', {
                count: check.claimedLines,
                time: format.minutes(check.claimedMin),
              }),
          ]
            .filter(Boolean)
            .join('\n\n')}
          action={leaveTo(t('review.open'), () =>
            navigation.navigate('NeedsReview', { periodId: period.id }),
          )}
        />
      )}
      {check?.incompleteHolidayYears.map(year => (
        <Notice
          key={year}
          tone="warn"
          message={t('lock.holidays', { year })}
          action={leaveTo(t('holiday.title'), () =>
            navigation.navigate('Holidays', { year: String(year) }),
          )}
        />
      ))}
      {check && (
        <PostsInNoArea
          action={leaveTo(t('wageArea.title'), () =>
            navigation.navigate('WageAreas'),
          )}
        />
      )}
      {check?.canLock && totals && (
        <Stack gap="sm">
          <ValueRow label={t('figure.guards')} value={String(totals.guards)} />
          {!isZeroPesos(totals.adjustments) && (
            <ValueRow
              label={t('adjustment.onTop')}
              value={signedPesos(totals.adjustments)}
            />
          )}
          {(['undecidedPay', 'doubtedPay'] as const).map(
            sum =>
              !isZeroPesos(check[sum]) && (
                <ValueRow
                  key={sum}
                  tone="warn"
                  label={t(`lock.${sum}`)}
                  value={displayPesos(check[sum])}
                />
              ),
          )}
          <ValueRow
            strong
            label={t('figure.totalPay')}
            value={displayPesos(check.totalPay)}
          />
        </Stack>
      )}
    </ConfirmDialog>
  );
}

function Blockers({ check }: { check: LockCheck }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { ended, period, blockingShifts } = check;
  const count = check.scheduledShifts + check.activeShifts;
  const unlisted = count - blockingShifts.length;
  if (!ended) {
    return (
      <Notice
        tone="bad"
        message={t('lock.notEnded', { date: format.day(period.endDate) })}
      />
    );
  }
  return count > 0 ? (
    <Stack>
      <Notice tone="bad" message={t('lock.openShifts', { count })} />
      {blockingShifts.map(shift => (
        <View key={shift.shiftId} accessible>
          <Txt>{joined(shift.fullName, t(`status.${shift.status}`))}</Txt>
          <Txt variant="caption" tone="muted">
            {joined(
              shift.postName,
              t('lock.ends', { when: format.dateTime(shift.endAt) }),
            )}
          </Txt>
        </View>
      ))}
      {unlisted > 0 && (
        <Txt tone="muted">{t('andMore', { number: unlisted })}</Txt>
      )}
    </Stack>
  ) : null;
}

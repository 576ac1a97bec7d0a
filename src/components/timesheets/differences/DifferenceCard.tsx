import type { Difference } from '@guard/core/schemas/difference';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { Row, Stack } from '../../layout/Stack';
import { Badge } from '../../text/Badge';
import { Txt } from '../../text/Txt';
import { isZeroPesos, joined, signedPesos } from '../useWording';
import { directionOf } from './UnsettledSums';

interface Props {
  difference: Difference;
  onOpen?: () => void;
  onSettle: () => void;
}

export function DifferenceCard({ difference, onOpen, onSettle }: Props) {
  const { t } = useTranslation('timesheets');
  const { fullName, employeeNo, causes, settledPay } = difference;
  const direction = directionOf(difference);
  const button = (label: string) => ({
    label,
    spokenLabel: `${label}: ${fullName}`,
  });
  return (
    <Card
      bar={direction === 'owed' ? 'warn' : 'bad'}
      footer={
        <>
          <PillButton
            variant="secondary"
            {...button(t('settle.action'))}
            onPress={onSettle}
          />
          {onOpen && (
            <PillButton
              variant="quiet"
              {...button(t('difference.shifts'))}
              onPress={onOpen}
            />
          )}
        </>
      }
    >
      <Row style={styles.top}>
        <Stack grow style={styles.tight}>
          <Txt variant="heading">{fullName}</Txt>
          <Txt variant="caption" tone="muted">
            {joined(employeeNo, t(`difference.${direction}`))}
          </Txt>
        </Stack>
        <Txt variant="heading">{signedPesos(difference.unsettledPay)}</Txt>
      </Row>
      <Row wrap gap="xs">
        {causes.map(cause => (
          <Badge key={cause} label={t(`cause.${cause}`)} />
        ))}
      </Row>
      {!isZeroPesos(settledPay) && (
        <Txt variant="caption" tone="muted">
          {t('difference.partlySettled', {
            whole: signedPesos(difference.differencePay),
            settled: signedPesos(settledPay),
          })}
        </Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  tight: { gap: 0 },
});

import { displayPesos } from '@guard/core/money/pesos';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, type CardProps } from '../../cards/Card';
import { Row, Stack } from '../../layout/Stack';
import { Badge } from '../../text/Badge';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { TimeFigures } from '../Figures';
import { isZeroPesos, signedPesos } from '../useWording';
import type { Sums } from './columns';

interface Props extends Pick<CardProps, 'onPress' | 'bar'> {
  title: string;
  detail?: string | null;
  sums: Sums;
}

/** A row of the table, as a phone shows it. */
export function SumsCard({ title, detail, sums, ...card }: Props) {
  const { t } = useTranslation('timesheets');
  return (
    <Card {...card}>
      <Row style={styles.top}>
        <Stack grow style={styles.tight}>
          <Txt variant="heading">{title}</Txt>
          {!!detail && (
            <Txt variant="caption" tone="muted">
              {detail}
            </Txt>
          )}
        </Stack>
        <Txt variant="heading">{displayPesos(sums.totalPay)}</Txt>
      </Row>
      <TimeFigures sums={sums} />
      {!isZeroPesos(sums.adjustments) && (
        <ValueRow
          label={t('adjustment.onTop')}
          value={signedPesos(sums.adjustments)}
        />
      )}
      {card.onPress && sums.unreviewedLines > 0 && (
        <Badge
          tone="warn"
          label={t('stage.review.title', { count: sums.unreviewedLines })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  tight: { gap: 0 },
});

import type { UnsettledPeriod } from '@guard/core/schemas/difference';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { space } from '../../../themes/metrics';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { Row, Stack } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { signedPesos, useWording } from '../useWording';

/** Locked periods with claims to decide or differences to settle, whichever period is on show. */
export function UnsettledPeriods({ periods }: { periods: UnsettledPeriod[] }) {
  const cards = periods.map(each => (
    <UnsettledCard key={each.period.id} {...each} />
  ));
  // A desk's page does not scroll, and a backdated raise can reach many periods.
  return useIsWide() && cards.length > 2 ? (
    <ScrollView style={styles.capped} contentContainerStyle={styles.cards}>
      {cards}
    </ScrollView>
  ) : (
    cards
  );
}

function UnsettledCard(unsettled: UnsettledPeriod) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { period, guards, claimedLines, unsettledPay } = unsettled;
  const name = useWording().periodName(period);
  const button = (label: string, screen: 'NeedsReview' | 'Differences') => (
    <PillButton
      variant="secondary"
      label={label}
      spokenLabel={`${label}: ${name}`}
      onPress={() => navigation.navigate(screen, { periodId: period.id })}
      style={!isWide && styles.shared}
    />
  );
  return (
    <Card bar="warn">
      <Row wrap gap="md">
        <Stack style={styles.words}>
          <Txt variant="heading">
            {t('afterLock.unsettled', { period: name })}
          </Txt>
          {claimedLines > 0 && (
            <Txt variant="caption" tone="muted">
              {t('afterLock.claims', { count: claimedLines })}
            </Txt>
          )}
          {guards > 0 && (
            <Txt variant="caption" tone="muted">
              {t('afterLock.differences', {
                count: guards,
                amount: signedPesos(unsettledPay),
              })}
            </Txt>
          )}
        </Stack>
        {claimedLines > 0 && button(t('afterLock.decide'), 'NeedsReview')}
        {guards > 0 && button(t('settle.action'), 'Differences')}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  capped: { flexGrow: 0, flexShrink: 0, maxHeight: 220 },
  cards: { gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 0 },
  shared: { flexGrow: 1 },
});

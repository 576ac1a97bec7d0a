import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { flagsApi } from '../../redux/endpoints/flags';
import { space } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Tappable } from '../buttons/Tappable';
import { Pending } from '../feedback/Pending';
import { FlagStateBadge, GpsErrorBadge } from '../flags/FlagBadges';
import { FlagTiming } from '../flags/FlagTiming';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

const PAGE_SIZE = 5;

/** A guard's breaches at every post, newest first. */
export function BreachHistory({ memberId }: { memberId: string }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const query = flagsApi.useFlagsInfiniteQuery({
    query: { memberId, kind: 'aor_breach', limit: PAGE_SIZE },
  });
  const { items, loadMore } = usePagedItems(query);
  useRefetchOnFlagChange(query);

  return (
    <Section title={t('breachHistory')}>
      {!items && <Pending error={query.error} onRetry={query.refetch} />}
      {items?.length === 0 && <Txt tone="muted">{t('noBreaches')}</Txt>}
      {items?.map(flag => (
        <Tappable
          key={flag.id}
          onPress={() => navigation.navigate('FlagDetail', { flagId: flag.id })}
          style={styles.breach}
        >
          <Row>
            <Stack grow>
              <Txt>{flag.postName}</Txt>
            </Stack>
            <FlagStateBadge flag={flag} />
          </Row>
          <FlagTiming flag={flag} />
          <GpsErrorBadge flag={flag} />
        </Tappable>
      ))}
      {query.hasNextPage && (
        <PillButton
          variant="quiet"
          label={t('earlierBreaches')}
          busy={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ breach: { gap: space.xs } });

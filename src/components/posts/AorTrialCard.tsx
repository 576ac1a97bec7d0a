import type { Aor } from '@guard/core/geofence/aor';
import type { AorTrial } from '@guard/core/schemas/aorFit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { postsApi } from '../../redux/endpoints/posts';
import { iconSize } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Card } from '../cards/Card';
import { FailureNotice } from '../feedback/FailureNotice';
import { Row, Stack } from '../layout/Stack';
import { StateGlyph } from '../maps/scene/StateGlyph';
import { Txt } from '../text/Txt';

interface Props {
  postId: string;
  /** Undefined while the shape is unfinished. */
  aor: Aor | undefined;
}

/** What the judge would have made of the last two weeks, under the shape now drawn. */
export function AorTrialCard({ postId, aor }: Props) {
  const { t } = useTranslation(['posts', 'common']);
  const { colors } = useTheme();
  const tried = useDebounced(aor);
  const { data, error, isFetching, refetch } = postsApi.useAorTrialQuery(
    tried ? { params: { id: postId }, body: tried } : skipToken,
    { refetchOnFocus: false },
  );
  const isOutdated = !!aor && (tried !== aor || isFetching);

  return (
    <Card>
      <Row>
        <Txt variant="caption" tone="muted" style={styles.title}>
          {t('trial.title')}
        </Txt>
        {isOutdated && (
          <ActivityIndicator
            size={iconSize.small}
            color={colors.muted}
            aria-label={t('common:loading')}
          />
        )}
      </Row>
      <Stack gap="xs" role="status" aria-busy={isOutdated}>
        {!aor ? (
          <Txt tone="muted">{t('trial.unfinished')}</Txt>
        ) : error ? (
          <FailureNotice error={error} onRetry={refetch} />
        ) : (
          data && <Outcome {...data} isOutdated={isOutdated} />
        )}
      </Stack>
      <Row wrap gap="md">
        {(['on_post', 'outside'] as const).map(state => (
          <Row key={state} gap="xs">
            <StateGlyph state={state} size={12} />
            <Txt variant="caption" tone="muted">
              {t(`trial.legend.${state}`)}
            </Txt>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function Outcome({
  doubtful,
  clear,
  added,
  isOutdated,
}: AorTrial & { isOutdated: boolean }) {
  const { t } = useTranslation('posts');
  const { spared, total } = doubtful;
  const warning = isOutdated ? 'muted' : 'warn';
  return (
    <>
      <Txt
        variant="label"
        tone={isOutdated ? 'muted' : spared > 0 ? 'good' : 'plain'}
      >
        {total > 0
          ? t('trial.spared', { spared, count: total })
          : t('trial.noneDoubtful')}
      </Txt>
      {clear.spared > 0 && (
        <Txt tone={warning}>{t('trial.missed', { count: clear.spared })}</Txt>
      )}
      {added > 0 && (
        <Txt tone={warning}>{t('trial.added', { count: added })}</Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

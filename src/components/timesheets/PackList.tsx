import type { PayPeriod } from '@guard/core/schemas/period';
import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearch } from '../../hooks/useSearch';
import { postsApi } from '../../redux/endpoints/posts';
import { timesheetsApi } from '../../redux/endpoints/timesheets';
import {
  shareExport,
  type ExportScope,
} from '../../services/timesheets/shareExport';
import { MenuRow } from '../buttons/MenuRow';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { ChoiceChips } from '../inputs/Chips';
import { SearchField } from '../inputs/SearchField';
import { DataList } from '../lists/DataList';
import { Txt } from '../text/Txt';
import { useSharing } from './useExport';

interface Pack {
  key: string;
  label: string;
  detail?: string;
  scope: ExportScope;
}

const GROUPINGS = ['client', 'post'] as const;

const wordsOf = ({ label, detail = '' }: Pack) => `${label} ${detail}`;

function usePacks(periodId: string) {
  const {
    currentData: places,
    error,
    refetch,
  } = timesheetsApi.useTimesheetPlacesQuery({ query: { period: periodId } });
  const { data: posts } = postsApi.usePostsQuery({ query: {} });
  useRefetchOnReturn(refetch);
  const packs = useMemo(() => {
    // Many clients have a "Main Gate".
    const clientOf = new Map(posts?.map(post => [post.id, post.client]));
    return {
      client: places?.clients.map((client): Pack => ({
        key: client,
        label: client,
        scope: { client },
      })),
      post: places?.posts.map(({ id, name }): Pack => ({
        key: id,
        label: name,
        detail: clientOf.get(id),
        scope: { postId: id },
      })),
    };
  }, [places, posts]);
  return { packs, error, refetch };
}

/** The clients or the posts of a period. Choosing one gives its pack. */
export function PackList({ period }: { period: PayPeriod }) {
  const { t } = useTranslation(['timesheets', 'common']);
  const [grouping, setGrouping] =
    useState<(typeof GROUPINGS)[number]>('client');
  const [search, setSearch] = useState('');
  const { packs, error, refetch } = usePacks(period.id);
  const matches = useSearch(packs[grouping], wordsOf, search);
  const sharing = useSharing((pack: Pack) =>
    shareExport('pack', period, pack.scope),
  );
  const hasPacks = !!packs.client?.length;

  return (
    <DataList
      dense
      items={matches}
      keyOf={pack => pack.key}
      extraData={sharing}
      error={error}
      onRefresh={refetch}
      header={
        hasPacks && (
          <>
            <Txt tone="muted">{t('packs.intro')}</Txt>
            {period.state === 'open' && (
              <Notice tone="warn" message={t('export.draft')} />
            )}
            <SearchField
              label={t('common:search')}
              value={search}
              onChange={setSearch}
            />
            <ChoiceChips
              hideLabel
              label={t('filter.place')}
              choices={GROUPINGS.map(value => ({
                value,
                label: t(`packs.by.${value}`),
              }))}
              value={grouping}
              onChange={setGrouping}
            />
          </>
        )
      }
      empty={
        hasPacks
          ? { title: t('common:noMatches') }
          : { title: t('noShifts.title'), message: t('packs.none') }
      }
      renderItem={pack => (
        <>
          <MenuRow
            icon={FileDown}
            label={pack.label}
            detail={
              pack.key === sharing.preparing?.key
                ? t('export.preparing')
                : pack.detail
            }
            disabled={!!sharing.preparing}
            onPress={() => sharing.start(pack)}
          />
          {pack.key === sharing.failed?.key && (
            <FailureNotice error={sharing.error} />
          )}
        </>
      )}
    />
  );
}

import type { AuditFilter } from '@guard/core/schemas/audit';
import { dateSchema } from '@guard/core/schemas/fields';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { AuditEntryCard } from '../../components/settings/AuditEntryCard';
import {
  AuditFilters,
  isFiltered,
} from '../../components/settings/AuditFilters';
import { usePagedItems } from '../../hooks/usePagedItems';
import { agencyApi } from '../../redux/endpoints/agency';

export function AuditTrailScreen() {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useState<AuditFilter>({});
  // A year that is half typed is no date yet.
  const [from, to] = [filter.from, filter.to].map(
    date => dateSchema.safeParse(date).data,
  );
  const trail = agencyApi.useAuditTrailInfiniteQuery({
    query: { ...filter, from, to },
  });
  const { items, loadMore } = usePagedItems(trail);
  return (
    <ScreenFrame
      scroll={false}
      header={<ScreenHeader back title={t('title')} subtitle={t('subtitle')} />}
    >
      <DataList
        items={trail.currentData && items}
        keyOf={entry => entry.id}
        renderItem={entry => <AuditEntryCard entry={entry} />}
        header={<AuditFilters filter={filter} onChange={setFilter} />}
        empty={{
          icon: ScrollText,
          title: t(isFiltered(filter) ? 'filter.noMatch' : 'emptyTitle'),
          message: t(
            isFiltered(filter) ? 'filter.noMatchHint' : 'emptyMessage',
          ),
        }}
        error={trail.error}
        onRefresh={trail.refetch}
        onEndReached={loadMore}
        loadingMore={trail.isFetchingNextPage}
      />
    </ScreenFrame>
  );
}

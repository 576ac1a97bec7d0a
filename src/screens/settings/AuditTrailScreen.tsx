import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { AuditEntryCard } from '../../components/settings/AuditEntryCard';
import { usePagedItems } from '../../hooks/usePagedItems';
import { agencyApi } from '../../redux/endpoints/agency';

export function AuditTrailScreen() {
  const { t } = useTranslation('audit');
  const trail = agencyApi.useAuditTrailInfiniteQuery({ query: {} });
  const { items, loadMore } = usePagedItems(trail);
  return (
    <ScreenFrame
      scroll={false}
      header={<ScreenHeader back title={t('title')} subtitle={t('subtitle')} />}
    >
      <DataList
        items={items}
        keyOf={entry => entry.id}
        renderItem={entry => <AuditEntryCard entry={entry} />}
        empty={{
          icon: ScrollText,
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        error={trail.error}
        onRefresh={trail.refetch}
        onEndReached={loadMore}
        loadingMore={trail.isFetchingNextPage}
      />
    </ScreenFrame>
  );
}

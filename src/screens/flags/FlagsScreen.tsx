import { useNavigation } from '@react-navigation/native';
import Funnel from 'lucide-react-native/icons/funnel';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlagMoveDialog,
  type FlagMove,
} from '../../components/flags/FlagActions';
import { FlagCard } from '../../components/flags/FlagCard';
import {
  FlagFilters,
  type FlagFilter,
} from '../../components/flags/FlagFilters';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { ConnectionNotice } from '../../components/live/ConnectionNotice';
import { useCanCommand } from '../../hooks/useCanCommand';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { flagsApi } from '../../redux/endpoints/flags';

const PAGE_SIZE = 30;
const UNRESOLVED: FlagFilter = { state: 'unresolved' };

export function FlagsScreen() {
  const { t } = useTranslation('flags');
  const navigation = useNavigation();
  const canCommand = useCanCommand();
  const [filter, setFilter] = useState(UNRESOLVED);
  const [move, setMove] = useState<FlagMove>();

  const query = flagsApi.useFlagsInfiniteQuery({
    query: { ...filter, limit: PAGE_SIZE },
  });
  const { items, loadMore } = usePagedItems({
    ...query,
    data: query.currentData,
  });
  useRefetchOnFlagChange(query);

  const open = useCallback(
    (flagId: string) => navigation.navigate('FlagDetail', { flagId }),
    [navigation],
  );
  const isNarrowed =
    filter.state !== 'unresolved' || filter.kind || filter.postId;

  return (
    <ScreenFrame
      scroll={false}
      header={
        <>
          <ScreenHeader title={t('title')} />
          <ConnectionNotice poll="flags" />
        </>
      }
    >
      <DataList
        items={items}
        keyOf={flag => flag.id}
        renderItem={flag => (
          <FlagCard
            flag={flag}
            onOpen={open}
            onMove={canCommand ? setMove : undefined}
          />
        )}
        header={<FlagFilters filter={filter} onChange={setFilter} />}
        error={query.error}
        onRefresh={query.refetch}
        onEndReached={loadMore}
        loadingMore={query.isFetchingNextPage}
        empty={
          isNarrowed
            ? {
                icon: Funnel,
                title: t('noMatches'),
                action: {
                  variant: 'secondary',
                  label: t('clearFilters'),
                  onPress: () => setFilter(UNRESOLVED),
                },
              }
            : {
                icon: ShieldCheck,
                title: t('emptyTitle'),
                message: t('emptyMessage'),
              }
        }
      />
      {move && <FlagMoveDialog {...move} onClose={() => setMove(undefined)} />}
    </ScreenFrame>
  );
}

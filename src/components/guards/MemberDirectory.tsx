import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../hooks/useDebounced';
import { usePagedItems } from '../../hooks/usePagedItems';
import { membersApi } from '../../redux/endpoints/members';
import { PillButton } from '../buttons/PillButton';
import { ProvisionalNotice } from '../faces/ProvisionalNotice';
import { ScreenHeader } from '../headers/ScreenHeader';
import { ChoiceChips } from '../inputs/Chips';
import { SearchField } from '../inputs/SearchField';
import { ScreenFrame } from '../layout/ScreenFrame';
import { DataList } from '../lists/DataList';
import { BulkActions } from './BulkActions';
import { MemberCard } from './MemberCard';

/** The searchable list behind both Guards and Staff. */
export function MemberDirectory({ kind }: { kind: 'guard' | 'staff' }) {
  const { t } = useTranslation('guards');
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [active, setActive] = useState(true);
  const search = useDebounced(typed.trim()) || undefined;
  const result = membersApi.useMembersInfiniteQuery({
    query: { role: kind, active, search },
  });
  const { items, loadMore } = usePagedItems(result);

  const add = () =>
    navigation.navigate('MemberForm', kind === 'staff' ? { kind } : undefined);
  const unfiltered = active
    ? {
        title: t(`${kind}.emptyTitle`),
        message: t(`${kind}.emptyMessage`),
        action: { label: t(`${kind}.addFirst`), onPress: add },
      }
    : { title: t('list.noneDeactivated') };
  const empty = search
    ? { title: t('list.noMatch', { search }), message: t('list.noMatchHint') }
    : unfiltered;

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          back={kind === 'staff'}
          title={t(`${kind}.title`)}
          actions={
            <PillButton
              label={t('list.add')}
              spokenLabel={t(`${kind}.add`)}
              onPress={add}
            />
          }
        />
      }
    >
      <DataList
        // Another filter's rows must not pass for the answer to this one.
        items={result.error && !result.currentData ? undefined : items}
        keyOf={member => member.id}
        renderItem={member => <MemberCard member={member} />}
        header={
          <>
            {kind === 'guard' && <BulkActions />}
            {kind === 'guard' && <ProvisionalNotice />}
            <SearchField
              label={t(`${kind}.search`)}
              value={typed}
              onChange={setTyped}
            />
            <ChoiceChips
              hideLabel
              label={t('list.show')}
              choices={[
                { value: true, label: t('list.active') },
                { value: false, label: t('badge.deactivated') },
              ]}
              value={active}
              onChange={setActive}
            />
          </>
        }
        empty={{ icon: Users, ...empty }}
        error={result.error}
        onRefresh={result.refetch}
        onEndReached={loadMore}
        loadingMore={result.isFetchingNextPage}
      />
    </ScreenFrame>
  );
}

import type { Flag } from '@guard/core/schemas/flag';
import Funnel from 'lucide-react-native/icons/funnel';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyPosts } from '../../hooks/useMyPosts';
import { useObservable } from '../../hooks/useObservable';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { flagsApi } from '../../redux/endpoints/flags';
import { PillButton } from '../buttons/PillButton';
import { ScreenHeader } from '../headers/ScreenHeader';
import { CheckboxRow } from '../inputs/ToggleRows';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Row, Stack } from '../layout/Stack';
import { DataList } from '../lists/DataList';
import type { FlagMove } from './FlagActions';
import { FlagCard } from './FlagCard';
import { flagFilter, FlagFilters, UNRESOLVED } from './FlagFilters';
import { FlagMoveDialog } from './FlagMoveDialog';
import { canPick, FlagSelection } from './FlagSelection';

interface Props {
  /** Shown under the title. */
  children: ReactNode;
  chosenId?: string;
  onOpen: (flagId: string) => void;
}

const PAGE_SIZE = 30;

export function FlagList({ children, chosenId, onOpen }: Props) {
  const { t } = useTranslation(['flags', 'common']);
  const chosen = useObservable(flagFilter);
  const { only, isLoading } = useMyPosts();
  // A post that is asked for by name is shown, whoever's it is.
  const filter = { ...chosen, myPosts: only && !chosen.postId };
  const query = flagsApi.useFlagsInfiniteQuery(
    { query: { ...filter, limit: PAGE_SIZE } },
    { skip: isLoading },
  );
  const { items, loadMore } = usePagedItems({
    ...query,
    data: query.currentData,
  });
  useRefetchOnFlagChange(query);

  const [move, setMove] = useState<FlagMove>();
  // A selection holds only under the filter that it was made with.
  const under = JSON.stringify(filter);
  const [selection, setSelection] = useState<{
    under: string;
    flags: Flag[];
  }>();
  const canSelect = !!items?.some(canPick);
  const picked =
    selection && (selection.under === under ? selection.flags : []);
  const pick = (flags: Flag[]) => setSelection({ under, flags });
  const stopSelecting = () => setSelection(undefined);

  function rowOf(flag: Flag) {
    const card = (
      <FlagCard
        flag={flag}
        isChosen={flag.id === chosenId}
        onOpen={onOpen}
        onMove={picked ? undefined : setMove}
      />
    );
    if (!picked) {
      return card;
    }
    const others = picked.filter(each => each.id !== flag.id);
    return (
      <Row gap="xs">
        <CheckboxRow
          hideLabel
          label={`${t(`kind.${flag.kind}`)}, ${flag.memberName}`}
          value={others.length < picked.length}
          disabled={!canPick(flag)}
          onChange={isPicked => pick(isPicked ? [...others, flag] : others)}
        />
        <Stack grow>{card}</Stack>
      </Row>
    );
  }

  const isNarrowed =
    chosen.state !== 'unresolved' || chosen.kind || chosen.postId;
  return (
    <ScreenFrame
      scroll={false}
      header={
        <>
          <ScreenHeader
            title={t('title')}
            actions={
              <PillButton
                variant="quiet"
                label={t(picked ? 'common:done' : 'bulk.select')}
                disabled={!picked && !canSelect}
                onPress={picked ? stopSelecting : () => pick([])}
              />
            }
          />
          {children}
        </>
      }
      footer={
        picked &&
        canSelect && (
          <FlagSelection
            filter={filter}
            picked={picked}
            onPick={pick}
            onMove={setMove}
          />
        )
      }
    >
      <DataList
        items={items}
        keyOf={flag => flag.id}
        renderItem={rowOf}
        header={<FlagFilters filter={chosen} onChange={flagFilter.set} />}
        error={query.error}
        onRefresh={isLoading ? undefined : query.refetch}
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
                  onPress: () => flagFilter.set(UNRESOLVED),
                },
              }
            : {
                icon: ShieldCheck,
                title: t(only ? 'emptyOnMyPosts' : 'emptyTitle'),
                message: t('emptyMessage'),
              }
        }
      />
      {move && (
        <FlagMoveDialog
          {...move}
          onMoved={stopSelecting}
          onClose={() => setMove(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

import type { Live, LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useIsWide } from '../../hooks/useIsWide';
import { space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { SearchField } from '../inputs/SearchField';
import { Hideable } from '../layout/Hideable';
import { ScreenFrame } from '../layout/ScreenFrame';
import { MapAndPanel } from '../maps/MapAndPanel';
import { MapToolbar } from '../maps/MapToolbar';
import type { ActedShift } from '../shift-actions/actedShift';
import { ExtendDialog } from '../shift-actions/ExtendDialog';
import { ReliefDialog } from '../shift-actions/ReliefDialog';
import { shiftOf } from './DutyActions';
import { GuardDetails } from './GuardDetails';
import { GuardSheet } from './GuardSheet';
import { LiveHeader } from './LiveHeader';
import { StateCounts } from './StateCounts';
import { useEmptyList } from './useEmptyList';
import { useGuardTrail } from './useGuardTrail';
import { useLiveFilters } from './useLiveFilters';
import { useLiveFocus } from './useLiveFocus';
import { useLivePosts } from './useLivePosts';
import { LivePostList } from './LivePostList';
import { LivePostMap } from './LivePostMap';

type Picture = Pick<Live, 'posts' | 'guards' | 'departures'>;

/** Each new picture is drawn in slices, between which scrolling and typing go on. */
export function LiveBoard({ posts, guards, departures }: Picture) {
  const picture = useMemo(
    () => ({ posts, guards, departures }),
    [posts, guards, departures],
  );
  return <Board {...useDeferredValue(picture)} />;
}

const Board = memo(function ({ posts, guards, departures }: Picture) {
  const { t } = useTranslation('live');
  const isWide = useIsWide();
  const [isMapOnly, setMapOnly] = useState(false);
  const filters = useLiveFilters();
  const { all, shown, counts } = useLivePosts(
    posts,
    guards,
    departures,
    filters.search,
    filters.state,
  );
  const { focus, focusOn, clearFocus } = useLiveFocus(all, filters.key);
  const trail = useGuardTrail(focus?.guard);
  const empty = useEmptyList(posts.length > 0, filters.clear);
  const canCommand = useCanCommand();
  // Held here, since a row is drawn anew whenever its post changes rank.
  const [extended, setExtended] = useState<ActedShift>();
  const [relieved, setRelieved] = useState<ActedShift>();
  const extend = useCallback(
    (guard: LiveGuard, post: Post) => setExtended(shiftOf(guard, post)),
    [],
  );

  const details = focus?.guard && {
    guard: focus.guard,
    post: focus.site.post,
    trail,
    onClose: clearFocus,
  };
  // On a phone the keyboard leaves room for the matches or the map, not both.
  const needsRoom = posts.length === 0 || (filters.isSearching && !focus);

  const header = (
    <>
      <LiveHeader
        unmanned={
          posts.length > 0
            ? all.filter(each => each.manning === 'unmanned').length
            : undefined
        }
        isSearching={filters.isSearching}
        onToggleSearch={isWide ? undefined : filters.toggleSearch}
      />
      {(isWide || filters.isSearching) && (
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={filters.search}
            onChange={filters.setSearch}
            autoFocus={!isWide}
          />
        </View>
      )}
      <StateCounts
        counts={counts}
        chosen={filters.state}
        onToggle={filters.toggleState}
      />
    </>
  );

  const map = (
    <>
      <LivePostMap
        posts={details ? all : shown}
        focus={focus}
        trail={trail.points}
        filterKey={filters.key}
        onGuardPress={focusOn}
      />
      <MapToolbar>
        {focus && (
          <IconButton
            filled
            icon={ArrowLeft}
            label={t('showAllPosts')}
            onPress={clearFocus}
          />
        )}
        {!isWide && !details && (
          <IconButton
            filled
            icon={isMapOnly ? List : Maximize}
            label={t(isMapOnly ? 'showList' : 'enlargeMap')}
            onPress={() => setMapOnly(!isMapOnly)}
          />
        )}
      </MapToolbar>
    </>
  );

  return (
    <ScreenFrame scroll={false} width="full" header={!isWide && header}>
      <MapAndPanel
        map={map}
        only={needsRoom ? 'panel' : isMapOnly && !details ? 'map' : undefined}
      >
        {isWide && header}
        <View style={styles.fill}>
          <Hideable
            hidden={!!details}
            style={[styles.fill, styles.belowCounts]}
          >
            <LivePostList
              posts={shown}
              empty={empty}
              onPostPress={focusOn}
              onGuardPress={focusOn}
              onExtend={canCommand ? extend : undefined}
              onRelieve={setRelieved}
            />
          </Hideable>
          {isWide && details && (
            <ScrollView
              key={details.guard.shiftId}
              style={StyleSheet.absoluteFill}
              contentContainerStyle={styles.belowCounts}
            >
              <GuardDetails {...details} />
            </ScrollView>
          )}
        </View>
      </MapAndPanel>
      {!isWide && details && <GuardSheet {...details} />}
      {extended && (
        <ExtendDialog shift={extended} onClose={() => setExtended(undefined)} />
      )}
      {relieved && (
        <ReliefDialog shift={relieved} onClose={() => setRelieved(undefined)} />
      )}
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  fill: { flex: 1 },
  belowCounts: { paddingTop: space.sm },
});

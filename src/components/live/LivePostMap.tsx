import type { LiveGuard } from '@guard/core/schemas/live';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useSteady } from '../../hooks/useSteady';
import { plainWords } from '../../i18n/i18n';
import { AorMap } from '../maps/AorMap';
import { aorCorners } from '../maps/scene/camera';
import type { MapMarker, MapPing } from '../maps/scene/mapContent';
import type { LivePost } from './manning';
import { StackSheet } from './StackSheet';
import type { LiveFocus } from './useLiveFocus';

interface Props {
  posts: readonly LivePost[];
  focus?: LiveFocus;
  trail?: readonly MapPing[];
  /** Changes with the filters, so that the view fits what they leave. */
  filterKey: string;
  onGuardPress: (shiftId: string) => void;
}

const areaOf = ({ site, manning }: LivePost) =>
  site.areas[
    manning === 'unmanned' ? 'alert' : manning === 'vacant' ? 'muted' : 'normal'
  ];

const extentOf = ({ site }: LivePost, guards: readonly LiveGuard[]) => [
  ...aorCorners(site.post),
  // A guard on post is within the corners already.
  ...guards.flatMap(
    ({ state, position }) => (state !== 'on_post' && position) || [],
  ),
];

export function LivePostMap({
  posts,
  focus,
  trail,
  filterKey,
  onGuardPress,
}: Props) {
  const { t } = useTranslation(['live', 'maps']);
  const [stack, setStack] = useState<string[]>();
  const selectedId = focus?.guard?.shiftId;
  const areas = useSteady(posts.map(areaOf), shallowEqual);

  const markers = useMemo(() => {
    const stateNames = t('maps:state', { returnObjects: true });
    return posts.flatMap(({ site, guards }) =>
      guards.map((guard): MapMarker => ({
        id: guard.shiftId,
        position: guard.position ?? site.center,
        state: guard.state,
        label: `${guard.fullName}, ${stateNames[guard.state] ?? plainWords(guard.state)}`,
        caption: guard.fullName,
        selected: guard.shiftId === selectedId,
      })),
    );
  }, [posts, selectedId, t]);

  const fitTo = focus
    ? [
        ...extentOf(focus, focus.guard ? [focus.guard] : focus.guards),
        ...(trail ?? []).filter(point => point.verdict === 'outside'),
      ]
    : posts.flatMap(each => extentOf(each, each.guards));

  return (
    <>
      <AorMap
        label={t('mapLabel')}
        style={styles.map}
        clustered
        areas={areas}
        markers={markers}
        trail={trail}
        fitTo={fitTo}
        fitKey={focus ? `${focus.site.post.id} ${selectedId}` : filterKey}
        onMarkerPress={onGuardPress}
        onStackPress={setStack}
      />
      {stack && (
        <StackSheet
          posts={posts}
          shiftIds={stack}
          onPick={onGuardPress}
          onClose={() => setStack(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

import type { LiveGuard } from '@guard/core/schemas/live';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useSteady } from '../../hooks/useSteady';
import { AorMap } from '../maps/AorMap';
import { aorCorners } from '../maps/scene/camera';
import type { MapMarker, TrailPoint } from '../maps/scene/mapContent';
import type { Watch } from './manning';
import { StackSheet } from './StackSheet';
import type { LiveFocus } from './useLiveFocus';

interface Props {
  watches: readonly Watch[];
  focus?: LiveFocus;
  trail?: readonly TrailPoint[];
  /** Changes with the filters, so that the view fits what they leave. */
  filterKey: string;
  onGuardPress: (shiftId: string) => void;
}

const areaOf = ({ site, manning }: Watch) =>
  site.areas[
    manning === 'unmanned' ? 'alert' : manning === 'vacant' ? 'muted' : 'normal'
  ];

const extentOf = ({ site }: Watch, guards: readonly LiveGuard[]) => [
  ...aorCorners(site.post),
  // A guard on post is within the corners already.
  ...guards.flatMap(
    ({ state, position }) => (state !== 'on_post' && position) || [],
  ),
];

export function WatchMap({
  watches,
  focus,
  trail,
  filterKey,
  onGuardPress,
}: Props) {
  const { t } = useTranslation(['live', 'maps']);
  const [stack, setStack] = useState<string[]>();
  const selectedId = focus?.guard?.shiftId;
  const areas = useSteady(watches.map(areaOf), shallowEqual);

  const markers = useMemo(() => {
    const stateNames = t('maps:state', { returnObjects: true });
    return watches.flatMap(({ site, guards }) =>
      guards.map((guard): MapMarker => ({
        id: guard.shiftId,
        position: guard.position ?? site.center,
        state: guard.state,
        label: `${guard.fullName}, ${stateNames[guard.state]}`,
        caption: guard.fullName,
        selected: guard.shiftId === selectedId,
      })),
    );
  }, [watches, selectedId, t]);

  const fitTo = focus
    ? [
        ...extentOf(
          focus.watch,
          focus.guard ? [focus.guard] : focus.watch.guards,
        ),
        ...(trail ?? []).filter(point => point.verdict === 'outside'),
      ]
    : watches.flatMap(watch => extentOf(watch, watch.guards));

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
        fitKey={focus ? `${focus.watch.site.post.id} ${selectedId}` : filterKey}
        onMarkerPress={onGuardPress}
        onStackPress={setStack}
      />
      {stack && (
        <StackSheet
          watches={watches}
          shiftIds={stack}
          onPick={onGuardPress}
          onClose={() => setStack(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

import type { LiveState } from '@guard/core/schemas/live';
import Supercluster from 'supercluster';
import { TILE_SIZE, worldSize } from './camera';
import { stateRank } from './guardStates';
import type { MapMarker } from './mapContent';

/** Keeps neighbouring pins a thumb apart. A large agency's tallies make wider pins. */
const clusterRadius = (guards: number) =>
  guards < 100 ? 48 : guards < 1000 ? 68 : 84;

/** A marker as drawn: one guard, or a cluster in its worst member's state. */
export interface Pin extends MapMarker {
  members: readonly MapMarker[];
  /** A cluster's size as "12", or as "1/12" when only some are in its state. */
  tally?: string;
}

export const lonePin = (marker: MapMarker): Pin => ({
  ...marker,
  members: [marker],
});

/** Clusters regroup at every half level of zoom. */
export const clusterStep = (zoom: number) => Math.floor(zoom * 2) / 2;

const worstOf = (members: MapMarker[]) =>
  members.reduce((worst, member) =>
    stateRank(member.state) < stateRank(worst.state) ? member : worst,
  );

/** Does not depend on the members' order, so a cluster keeps its pin from ping to ping. */
const idOf = (members: MapMarker[]) =>
  members.reduce((least, member) => (member.id < least.id ? member : least)).id;

/**
 * Indexes the one zoom level in view. Markers move every second, so an index
 * of all levels would be out of date before another level was asked for.
 */
export function clusterMarkers(
  markers: readonly MapMarker[],
  step: number,
  describeCluster: (state: LiveState, tally: string) => string,
): Pin[] {
  const zoom = Math.floor(step);
  const index = new Supercluster<MapMarker>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: clusterRadius(markers.length) / 2 ** (step - zoom),
    extent: TILE_SIZE,
  }).load(
    markers
      .filter(marker => !marker.selected)
      .map(marker => ({
        type: 'Feature',
        properties: marker,
        geometry: {
          type: 'Point',
          coordinates: [marker.position.lng, marker.position.lat],
        },
      })),
  );
  // A member who moves a few metres leaves the pin where it is.
  const pixel = 360 / worldSize(step);
  const toPixel = (degrees: number) => Math.round(degrees / pixel) * pixel;
  const pins = index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties, geometry }): Pin => {
      if (!('cluster' in properties)) {
        return lonePin(properties);
      }
      const members = index
        .getLeaves(properties.cluster_id, Infinity)
        .map(leaf => leaf.properties);
      const [lng = 0, lat = 0] = geometry.coordinates.map(toPixel);
      const { state } = worstOf(members);
      const inState = members.filter(member => member.state === state).length;
      const tally =
        inState < members.length
          ? `${inState}/${members.length}`
          : `${inState}`;
      return {
        id: `cluster-${idOf(members)}`,
        position: { lat, lng },
        state,
        tally,
        label: describeCluster(state, tally),
        members,
      };
    });
  return [...pins, ...markers.filter(marker => marker.selected).map(lonePin)];
}

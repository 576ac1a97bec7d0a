import { toIso } from '@guard/core/time/units';
import type { StyleProp, ViewStyle } from 'react-native';
import { evidenceApi } from '../../redux/endpoints/evidence';
import { Pending } from '../feedback/Pending';
import { TrailMap } from './TrailMap';

interface Props {
  shiftId: string;
  from?: number;
  to?: number;
  /** For the map itself, to change its height. */
  style?: StyleProp<ViewStyle>;
}

/** Every stored ping of a shift, or those between two instants. */
export function ShiftTrailMap({ shiftId, from, to, style }: Props) {
  const { currentData, error, refetch } = evidenceApi.useTrailQuery({
    params: { id: shiftId },
    query: {
      from: from === undefined ? undefined : toIso(from),
      to: to === undefined ? undefined : toIso(to),
    },
  });
  return currentData ? (
    <TrailMap aor={currentData.aor} trail={currentData.points} style={style} />
  ) : (
    <Pending error={error} onRetry={refetch} />
  );
}

import { SECOND } from '@guard/core/time/units';
import { useIsInView } from '../../hooks/useIsInView';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { facesApi } from '../../redux/endpoints/faces';

/** How a shift's selfies compared. It asks again while one is waiting. */
export function useShiftFaces(shiftId: string) {
  const input = { params: { id: shiftId } };
  const known = facesApi.endpoints.shiftFaces.useQueryState(input).currentData;
  const isWaiting = known?.items.some(face => face.result === null);
  const query = facesApi.useShiftFacesQuery(input, {
    pollingInterval: useIsInView() && isWaiting ? 3 * SECOND : 0,
  });
  useRefetchOnFlagChange(query);
  return { ...query, faces: query.currentData?.items ?? [] };
}

import { skipToken } from '@reduxjs/toolkit/query';
import {
  useProtectedPhotoQuery,
  type PhotoSource,
} from '../redux/endpoints/photos';

/** Fetches a photo with the member's token. `uri` suits an `Image`; pass nothing to wait. */
export function useProtectedPhoto(source: PhotoSource | null | undefined) {
  const { currentData, isFetching, error, refetch } = useProtectedPhotoQuery(
    source ?? skipToken,
    // A photo never changes: a new one has a new `version`.
    {
      refetchOnMountOrArgChange: false,
      refetchOnFocus: false,
      refetchOnReconnect: false,
    },
  );
  return { uri: currentData, isLoading: isFetching, error, refetch };
}

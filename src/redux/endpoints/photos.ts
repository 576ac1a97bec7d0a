import type { Call } from '@guard/core/api/call';
import { memberCalls } from '@guard/core/api/members';
import type { Member } from '@guard/core/schemas/member';
import { callApi } from '../../services/api/callApi';
import { api, toQueryResult } from '../api';

type PhotoCall = Omit<Call, 'query' | 'body'> & {
  params: typeof memberCalls.referencePhoto.params;
  reply: 'image/jpeg';
};

export interface PhotoSource {
  call: PhotoCall;
  id: string;
  /** Anything that changes when the photo at this address does. */
  version?: string;
}

export const referencePhotoOf = ({
  id,
  referencePhotoPath,
}: Pick<Member, 'id' | 'referencePhotoPath'>): PhotoSource | undefined =>
  referencePhotoPath
    ? { call: memberCalls.referencePhoto, id, version: referencePhotoPath }
    : undefined;

export const jpegUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

export const { useProtectedPhotoQuery } = api.injectEndpoints({
  endpoints: build => ({
    protectedPhoto: build.query<string, PhotoSource>({
      serializeQueryArgs: ({ queryArgs: { call, id, version } }) =>
        `photo ${call.path} ${id} ${version}`,
      queryFn: ({ call, id }) =>
        toQueryResult<string>(
          callApi(call, { params: { id } }).then(file => jpegUri(file.base64)),
        ),
    }),
  }),
});

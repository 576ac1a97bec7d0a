import { faceCalls } from '@guard/core/api/faces';
import { api, mutation, query } from '../api';

export const facesApi = api.injectEndpoints({
  endpoints: build => ({
    shiftFaces: query(build, faceCalls.ofShift, ['Flags']),
    faceReferences: query(build, faceCalls.references, ['Members']),
    provisionalFaces: query(build, faceCalls.provisional, ['Members']),
    decideFaces: mutation(build, faceCalls.decide, [
      'Flags',
      'Members',
      'Review',
      'Timesheets',
    ]),
  }),
});

import type { CallInput } from '@guard/core/api/call';
import { authCalls } from '@guard/core/api/auth';
import { memberCalls } from '@guard/core/api/members';
import type { ImportReport } from '@guard/core/schemas/guardImport';
import { callApi } from '../../services/api/callApi';
import { callOnce } from '../../services/api/callOnce';
import { FILE_TRANSFER } from '../../services/api/send';
import {
  api,
  mutation,
  pagedQuery,
  query,
  toQueryResult,
  type Tag,
} from '../api';

type Upload = CallInput<typeof memberCalls.import>['body'];

/** Names and rates show on the roster and the timesheets too. */
const SHOWING_MEMBERS: Tag[] = ['Members', 'Shifts', 'Timesheets'];

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    members: pagedQuery(build, memberCalls.list, ['Members']),
    member: query(build, memberCalls.get, ['Members']),
    payTerms: query(build, memberCalls.payTerms, ['Members']),
    deactivationEffect: query(build, memberCalls.deactivationEffect),
    createMember: mutation(build, memberCalls.create, ['Members']),
    updateMember: mutation(build, memberCalls.update, SHOWING_MEMBERS),
    deactivateMember: mutation(build, memberCalls.deactivate, SHOWING_MEMBERS),
    changeStep: mutation(build, memberCalls.changeStep, SHOWING_MEMBERS),
    removeStep: mutation(build, memberCalls.removeStep, SHOWING_MEMBERS),
    previewImport: build.mutation<ImportReport, Upload>({
      queryFn: upload =>
        toQueryResult(
          callApi(
            memberCalls.import,
            { body: { ...upload, dryRun: true } },
            FILE_TRANSFER,
          ),
        ),
    }),
    importGuards: build.mutation<ImportReport, Upload>({
      queryFn: body =>
        toQueryResult(callOnce(memberCalls.import, { body }, FILE_TRANSFER)),
      invalidatesTags: SHOWING_MEMBERS,
    }),
    invitee: query(build, authCalls.invitee),
    inviteCounts: query(build, memberCalls.inviteCounts, ['Members']),
    inviteMember: mutation(build, memberCalls.invite),
    setReferencePhoto: mutation(build, memberCalls.setReferencePhoto, [
      'Members',
    ]),
  }),
});

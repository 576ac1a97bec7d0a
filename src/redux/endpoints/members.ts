import { memberCalls } from '@guard/core/api/members';
import { api, mutation, pagedQuery, query, type Tag } from '../api';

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
    inviteMember: mutation(build, memberCalls.invite),
    setReferencePhoto: mutation(build, memberCalls.setReferencePhoto, [
      'Members',
    ]),
  }),
});

import { faceCalls } from '@guard/core/api/faces';
import { fetchPage, mapPage, wholePage } from '../../platform/http/paging';
import { findMember } from '../../records/members';
import { findShift } from '../../records/shifts';
import type { Api } from '../api';
import { decideFaces } from './decideFaces';
import { listComparisons, referencesOf, toFaceReference } from './faceLists';

export function registerFaceRoutes({ route, act, database: { read } }: Api) {
  route(faceCalls.ofShift, async ({ params, caller }) => {
    const shift = await findShift(read, caller, params.id);
    return mapPage(wholePage(await listComparisons(read, shift.key)), each =>
      caller.role === 'guard' ? { ...each, resembles: null } : each,
    );
  });

  route(faceCalls.references, async ({ params, caller }) => {
    const member = await findMember(read, caller.agencyId, params.id);
    const references = await referencesOf(read, caller.agencyId)
      .where('reference.memberId', '=', member.id)
      .orderBy('reference.key')
      .execute();
    return wholePage(references.map(toFaceReference));
  });

  route(faceCalls.provisional, async ({ query, caller }) => {
    const references = referencesOf(read, caller.agencyId)
      .where('provisional', '=', 1)
      .where('members.active', '=', 1);
    const page = await fetchPage(references, query, {
      by: { 'members.sortName': 'text', 'reference.key': 'integer' },
    });
    return mapPage(page, toFaceReference);
  });

  act(faceCalls.decide, async (tx, { body, caller, now }) => ({
    changedIds: await decideFaces(tx, caller, body, now),
  }));
}

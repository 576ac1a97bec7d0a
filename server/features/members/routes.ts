import { memberCalls } from '@guard/core/api/members';
import type { MemberChange } from '@guard/core/schemas/member';
import { STAFF } from '@guard/core/schemas/role';
import { parseMobile } from '@guard/core/text/mobile';
import { holdsWords } from '../../platform/db/search';
import { toBit, type Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { fetchPage, wholePage } from '../../platform/http/paging';
import { createMember } from '../../records/createMember';
import {
  findMember,
  loadFullMember,
  membersOf,
  withoutPay,
  withPay,
  type MemberRow,
} from '../../records/members';
import {
  FROM_THE_START,
  loadHistory,
  presentTerms,
} from '../../records/payTerms';
import { toShift } from '../../records/shifts';
import type { Api } from '../api';
import { assertMayManage, findManagedMember } from './access';
import { changeMember } from './changeMember';
import { registerImportRoute } from './import/route';
import { registerInviteRoutes } from './invites';
import { changeStep, removeStep } from './payTerms';
import { registerReferencePhotoRoutes } from './referencePhoto';
import { loadRosterEffect } from './rosterEffect';

async function change(
  tx: Tx,
  caller: Caller,
  id: string,
  fields: MemberChange,
  now: number,
) {
  const member = await findManagedMember(tx, caller, id);
  assertMayManage(caller, fields.role ?? member.role);
  await changeMember(tx, caller, member, fields, now);
  return loadFullMember(tx, id, now);
}

export function registerMemberRoutes(api: Api) {
  const { route, act, database, clock } = api;
  const { read } = database;

  const present = async (caller: Caller, rows: MemberRow[]) =>
    caller.role === 'commander'
      ? rows.map(withoutPay)
      : withPay(read, rows, clock.now());

  route(memberCalls.list, async ({ query, caller }) => {
    const { search, role, active } = query;
    let members = membersOf(read, caller.agencyId);
    if (search) {
      members = members.where(eb =>
        eb('mobile', '=', parseMobile(search) ?? '').or(
          holdsWords('members.searchText', search),
        ),
      );
    }
    if (role) {
      members = members.where('role', 'in', role === 'staff' ? STAFF : [role]);
    }
    if (active !== undefined) {
      members = members.where('active', '=', toBit(active));
    }
    const page = await fetchPage(members, query, {
      by: { sortName: 'text', id: 'text' },
    });
    return { ...page, items: await present(caller, page.items) };
  });

  route(memberCalls.get, async ({ params, caller }) => {
    const row = await findMember(read, caller.agencyId, params.id);
    return (await present(caller, [row]))[0]!;
  });

  act(memberCalls.create, async (tx, { body, caller, now }) => {
    assertMayManage(caller, body.role);
    return loadFullMember(tx, await createMember(tx, caller, body, now), now);
  });

  act(memberCalls.update, (tx, { params, body, caller, now }) =>
    change(tx, caller, params.id, body, now),
  );

  act(memberCalls.deactivate, (tx, { params, caller, now }) =>
    change(tx, caller, params.id, { active: false }, now),
  );

  route(memberCalls.deactivationEffect, async ({ params, caller }) => {
    const member = await findManagedMember(read, caller, params.id);
    const shifts = await loadRosterEffect(read, member, clock.now());
    return {
      futureShifts: shifts.future.length,
      onDuty: shifts.active !== undefined,
      startedShift: shifts.started ? toShift(shifts.started) : null,
    };
  });

  route(memberCalls.payTerms, async ({ params, caller }) => {
    const { id } = await findMember(read, caller.agencyId, params.id);
    return wholePage(
      (await loadHistory(read, id)).toReversed().flatMap(terms => {
        const { hourlyRate, restDay } = presentTerms(terms);
        const { effectiveFrom: from, steps } = terms;
        const effectiveFrom = from === FROM_THE_START ? null : from;
        return hourlyRate ? { effectiveFrom, hourlyRate, restDay, steps } : [];
      }),
    );
  });

  act(memberCalls.changeStep, async (tx, { params, body, caller, now }) => {
    const member = await findManagedMember(tx, caller, params.id);
    await changeStep({ tx, actor: caller, member, now }, params, body);
    return loadFullMember(tx, member.id, now);
  });

  act(memberCalls.removeStep, async (tx, { params, body, caller, now }) => {
    const member = await findManagedMember(tx, caller, params.id);
    await removeStep({ tx, actor: caller, member, now }, params, body);
    return loadFullMember(tx, member.id, now);
  });

  registerImportRoute(api);
  registerInviteRoutes(api);
  registerReferencePhotoRoutes(api);
}

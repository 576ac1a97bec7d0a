import { memberCalls } from '@guard/core/api/members';
import { toPesos } from '@guard/core/money/pesos';
import type { MemberChange } from '@guard/core/schemas/member';
import { STAFF } from '@guard/core/schemas/role';
import { holdsWords } from '../../platform/db/search';
import { toBit } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { fetchPage, wholePage } from '../../platform/http/paging';
import { createMember } from '../../records/createMember';
import { createInvite } from '../../records/links';
import {
  findMember,
  loadFullMember,
  membersOf,
  withoutPay,
  withPay,
  type MemberRow,
} from '../../records/members';
import { FROM_THE_START, loadPayTerms } from '../../records/payTerms';
import { futureShiftsOf, shiftsOf } from '../../records/shifts';
import type { Api } from '../api';
import { assertMayManage, findManagedMember } from './access';
import { changeMember } from './changeMember';
import { registerReferencePhotoRoutes } from './referencePhoto';

export function registerMemberRoutes(api: Api) {
  const { route, database, clock, originOf } = api;
  const { read } = database;

  const present = async (caller: Caller, rows: MemberRow[]) =>
    caller.role === 'commander'
      ? rows.map(withoutPay)
      : withPay(read, rows, clock.now());

  const change = (caller: Caller, id: string, fields: MemberChange) =>
    database.write(async tx => {
      const member = await findManagedMember(tx, caller, id);
      assertMayManage(caller, fields.role ?? member.role);
      await changeMember(tx, caller, member, fields, clock.now());
      return loadFullMember(tx, id, clock.now());
    });

  route(memberCalls.list, async ({ query, caller }) => {
    const { search, role, active } = query;
    let members = membersOf(read, caller.agencyId);
    if (search) {
      members = members.where(holdsWords('members.searchText', search));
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

  route(memberCalls.create, ({ body, caller }) =>
    database.write(async tx => {
      assertMayManage(caller, body.role);
      const id = await createMember(tx, caller, body, clock.now());
      return loadFullMember(tx, id, clock.now());
    }),
  );

  route(memberCalls.update, ({ params, body, caller }) =>
    change(caller, params.id, body),
  );

  route(memberCalls.deactivate, ({ params, caller }) =>
    change(caller, params.id, { active: false }),
  );

  route(memberCalls.deactivationEffect, async ({ params, caller }) => {
    const { id, agencyId } = await findManagedMember(read, caller, params.id);
    const future = await futureShiftsOf(read, agencyId, id, clock.now());
    const onDuty = await shiftsOf(read, agencyId)
      .where('shifts.memberId', '=', id)
      .where('shifts.status', '=', 'active')
      .executeTakeFirst();
    return { futureShifts: future.length, onDuty: onDuty !== undefined };
  });

  route(memberCalls.payTerms, async ({ params, caller }) => {
    const { id } = await findMember(read, caller.agencyId, params.id);
    const history = (await loadPayTerms(read, [id])).get(id) ?? [];
    return wholePage(
      history.toReversed().flatMap(({ effectiveFrom, hourlyRate, restDay }) =>
        hourlyRate === null
          ? []
          : {
              effectiveFrom:
                effectiveFrom === FROM_THE_START ? null : effectiveFrom,
              hourlyRate: toPesos(hourlyRate),
              restDay,
            },
      ),
    );
  });

  route(memberCalls.invite, ({ params, caller, request }) =>
    database.write(async tx => {
      const member = await findManagedMember(tx, caller, params.id);
      return createInvite(tx, caller, member, originOf(request), clock.now());
    }),
  );

  registerReferencePhotoRoutes(api);
}

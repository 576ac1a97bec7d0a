import { Readable } from 'node:stream';
import { memberCalls } from '@guard/core/api/members';
import { signInNameOf, SLIPS_PER_FILE } from '@guard/core/schemas/member';
import { formatInstant } from '@guard/core/time/calendar';
import type { Db, Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { writePdf } from '../../platform/pdf/writePdf';
import { loadAgency } from '../../records/agencies';
import { createInvites } from '../../records/links';
import type { Api } from '../api';
import { findManagedMember } from './access';
import { inviteSlips, type SlipBatch } from './inviteSlips';

/** A slip for a guard who has a password would let its finder take their account. */
const guardsNotJoined = (db: Db, agencyId: string, now: number) =>
  db
    .selectFrom('members')
    .leftJoin('links', join =>
      join.onRef('links.memberId', '=', 'members.id').on('expiresAt', '>', now),
    )
    .where('agencyId', '=', agencyId)
    .where('role', '=', 'guard')
    .where('active', '=', 1)
    .where('passwordHash', 'is', null);

async function inviteGuards(
  tx: Tx,
  caller: Caller,
  { replace, origin }: { replace?: boolean; origin: string },
  now: number,
): Promise<SlipBatch> {
  // The oldest invites go first, so that asking again reaches the guards who were left out.
  const due = guardsNotJoined(tx, caller.agencyId, now)
    .select([
      'id',
      'fullName',
      'sortName',
      'employeeNo',
      'email',
      'mobile',
      'active',
    ])
    .$if(!replace, query => query.where('expiresAt', 'is', null))
    .orderBy('expiresAt', order => order.asc().nullsFirst())
    .orderBy('sortName')
    .limit(SLIPS_PER_FILE);
  const guards = await tx
    .selectFrom(due.as('due'))
    .selectAll()
    .orderBy('sortName')
    .execute();
  if (guards.length === 0) {
    throw refusal(
      'nobody_to_invite',
      'Every guard has joined or has an invite.',
    );
  }
  const invites = await createInvites(tx, caller, guards, origin, now);
  const { name, timezone } = await loadAgency(tx, caller.agencyId);
  const slips = guards.map((guard, index) => ({
    fullName: guard.fullName,
    employeeNo: guard.employeeNo ?? '',
    signInName: signInNameOf(guard),
    ...invites[index]!,
  }));
  return { agencyName: name, timezone, madeAt: now, slips };
}

export function registerInviteRoutes(api: Api) {
  const { route, act, database, clock, originOf, fontsDir } = api;

  act(memberCalls.invite, async (tx, { params, caller, request, now }) => {
    const member = await findManagedMember(tx, caller, params.id);
    const origin = originOf(request);
    return (await createInvites(tx, caller, [member], origin, now))[0]!;
  });

  route(memberCalls.inviteCounts, async ({ caller }) => {
    const { guards, invited } = await guardsNotJoined(
      database.read,
      caller.agencyId,
      clock.now(),
    )
      .select(({ fn }) => [
        fn.countAll<number>().as('guards'),
        fn.count<number>('expiresAt').as('invited'),
      ])
      .executeTakeFirstOrThrow();
    return { uninvited: guards - invited, invited };
  });

  // A repeat draws the first request's links again, so no slip dies by a lost reply.
  act.around(
    memberCalls.inviteSlips,
    async ({ body, caller, request }, once) => {
      const asked = { ...body, origin: originOf(request) };
      const batch = await database.writeUnhurried(
        tx => once(tx, () => inviteGuards(tx, caller, asked, clock.now())),
        caller.agencyId,
      );
      const made = formatInstant(
        batch.madeAt,
        batch.timezone,
        'YYYY-MM-DD-HHmm',
      );
      const pdf = writePdf(inviteSlips(batch), fontsDir);
      return {
        fileName: `invite-slips-${made}.pdf`,
        content: Readable.from(pdf, { objectMode: false }),
      };
    },
  );
}

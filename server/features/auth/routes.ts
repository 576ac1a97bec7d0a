import { authCalls } from '@guard/core/api/auth';
import { signInNameOf } from '@guard/core/schemas/member';
import type { Db, Tx } from '../../platform/db/types';
import { ApiError, notSignedIn, refusal } from '../../platform/http/errors';
import type { RouteInput } from '../../platform/http/route';
import { findLink, revokeInvite, spendLink } from '../../records/links';
import { memberSigningInAs } from '../../records/memberIdentity';
import { loadFullMember } from '../../records/members';
import { endSessionsOf } from '../../records/sessions';
import type { Api } from '../api';
import { createAgency } from './createAgency';
import { createPasswordQueue } from './passwordQueue';
import { endSession, findSession, type Sessions } from './sessions';

const wrongSignIn = () =>
  new ApiError(
    401,
    'wrong_sign_in',
    'The mobile number, e-mail or password is wrong.',
  );

const findAccount = (db: Db, id: string) =>
  db
    .selectFrom('members')
    .select(['id', 'agencyId', 'passwordHash'])
    .where(eb => eb.and({ id, active: 1 }))
    .executeTakeFirst();

/** Whoever knew the old password, or held an invite, is shut out. */
async function setPassword(
  tx: Tx,
  memberId: string,
  passwordHash: string,
  keptSessionId?: string,
) {
  await tx
    .updateTable('members')
    .set({ passwordHash })
    .where('id', '=', memberId)
    .execute();
  await endSessionsOf(tx, memberId, keptSessionId);
  await revokeInvite(tx, memberId);
}

export function registerAuthRoutes(
  { route, act, database, clock }: Api,
  sessions: Sessions,
) {
  const passwords = createPasswordQueue(clock);

  route(authCalls.setUp, async ({ body, request }) => {
    // Checked before the costly hash, and again when the link is spent.
    await findLink(database.read, 'setup', body.token, clock.now());
    const passwordHash = await passwords.hash(request, body.password);
    return database.write(async tx => {
      await spendLink(tx, 'setup', body.token, clock.now());
      const { adminId } = await createAgency(tx, body, clock.now());
      await setPassword(tx, adminId, passwordHash);
      return sessions.open(tx, adminId);
    });
  });

  route(authCalls.invitee, async ({ body }) => {
    const { read } = database;
    const link = await findLink(read, 'invite', body.token, clock.now());
    const { agencyName, fullName, ...names } = await read
      .selectFrom('members')
      .innerJoin('agencies', 'agencies.id', 'members.agencyId')
      .select(['agencies.name as agencyName', 'fullName', 'email', 'mobile'])
      .where('members.id', '=', link.memberId)
      .executeTakeFirstOrThrow();
    return { agencyName, fullName, signInName: signInNameOf(names) };
  });

  route(authCalls.acceptInvite, async ({ body, request }) => {
    const { memberId } = await findLink(
      database.read,
      'invite',
      body.token,
      clock.now(),
    );
    const account = await findAccount(database.read, memberId!);
    const passwordHash = await passwords.hash(request, body.password);
    return database.write(async tx => {
      const link = await spendLink(tx, 'invite', body.token, clock.now());
      await setPassword(tx, link.memberId!, passwordHash);
      return sessions.open(tx, link.memberId!);
    }, account?.agencyId);
  });

  route(authCalls.signIn, async ({ body: { email, password }, request }) => {
    const account = await memberSigningInAs(database.read, email);
    const matches = await passwords.matches(
      request,
      email,
      account?.passwordHash,
      password,
    );
    if (!account?.active || !matches) {
      throw wrongSignIn();
    }
    return database.write(async tx => {
      // The password may have been reset while it was being checked.
      const current = await findAccount(tx, account.id);
      if (current?.passwordHash !== account.passwordHash) {
        throw wrongSignIn();
      }
      return sessions.open(tx, account.id);
    }, account.agencyId);
  });

  route(authCalls.refresh, async ({ body: { refreshToken } }) => {
    const session = await findSession(database.read, refreshToken);
    if (!session) {
      throw notSignedIn();
    }
    return database.write(
      tx => sessions.refresh(tx, refreshToken),
      session.agencyId,
    );
  });

  route(authCalls.signOut, async ({ body: { refreshToken } }) => {
    const session = await findSession(database.read, refreshToken);
    // A twin of this request may have ended it in a commit that is not yet on disk.
    await (session
      ? database.write(tx => endSession(tx, refreshToken), session.agencyId)
      : database.flush());
  });

  route(authCalls.me, ({ caller }) =>
    loadFullMember(database.read, caller.memberId, clock.now()),
  );

  async function hashNewPassword({
    body,
    caller,
    request,
  }: RouteInput<typeof authCalls.changePassword>) {
    const account = await findAccount(database.read, caller.memberId);
    const matches = await passwords.matches(
      request,
      caller.memberId,
      account?.passwordHash,
      body.currentPassword,
    );
    if (!matches) {
      throw refusal(
        'wrong_password',
        'That is not your current password.',
        'currentPassword',
      );
    }
    return passwords.hash(request, body.newPassword);
  }

  act(
    authCalls.changePassword,
    async (tx, { caller, now, prepared }) => {
      await setPassword(tx, caller.memberId, prepared, caller.sessionId);
      return loadFullMember(tx, caller.memberId, now);
    },
    hashNewPassword,
  );

  act(authCalls.acknowledgePrivacy, async (tx, { query, caller, now }) => {
    await tx
      .updateTable('members')
      .set({ privacyAcknowledgedAt: now, privacyNoticeVersion: query.version })
      .where('id', '=', caller.memberId)
      .where(eb =>
        eb('privacyAcknowledgedAt', 'is', null).or(
          'privacyNoticeVersion',
          '<',
          query.version,
        ),
      )
      .execute();
    return loadFullMember(tx, caller.memberId, now);
  });
}

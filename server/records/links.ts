import { DAY, toIso } from '@guard/core/time/units';
import type { Db, Tx } from '../platform/db/types';
import { refusal } from '../platform/http/errors';
import { recordAudit, type Actor } from './audit';
import { hashToken, randomSecret } from './secrets';

const LINK_LIFE = 7 * DAY;

type LinkKind = 'setup' | 'invite';

const DEAD_LINK: Record<LinkKind, string> = {
  setup: 'This set-up link has been used or has expired. Ask for a new one.',
  invite: 'This invite has been used or has expired. Ask for a new one.',
};

async function storeLink(tx: Tx, memberId: string | null, now: number) {
  const token = randomSecret();
  const expiresAt = now + LINK_LIFE;
  await tx
    .insertInto('links')
    .values({ tokenHash: hashToken(token), memberId, expiresAt })
    .execute();
  return { token, expiresAt };
}

export const revokeInvite = (tx: Tx, memberId: string) =>
  tx.deleteFrom('links').where('memberId', '=', memberId).execute();

/** Those made in the future were made now. */
export const redateLinks = (tx: Tx, now: number) =>
  tx
    .updateTable('links')
    .set({ expiresAt: now + LINK_LIFE })
    .where('expiresAt', '>', now + LINK_LIFE)
    .execute();

/** A one-time link that creates an agency. */
export async function createSetUpLink(tx: Tx, origin: string, now: number) {
  const { token } = await storeLink(tx, null, now);
  return { token, link: `${origin}/app/setup?token=${token}` };
}

/** A one-time link with which a member chooses a password. It replaces any other. */
export async function createInvite(
  tx: Tx,
  actor: Actor,
  member: { id: string; fullName: string; active: number },
  origin: string,
  now: number,
) {
  if (!member.active) {
    throw refusal('inactive', 'Reactivate this member before inviting them.');
  }
  await revokeInvite(tx, member.id);
  const { token, expiresAt } = await storeLink(tx, member.id, now);
  await recordAudit(tx, actor, {
    at: now,
    action: 'member.invited',
    subjectId: member.id,
    subject: member.fullName,
  });
  return {
    link: `${origin}/app/invite?token=${token}`,
    expiresAt: toIso(expiresAt),
  };
}

export async function findLink(
  db: Db,
  kind: LinkKind,
  token: string,
  now: number,
) {
  const link = await db
    .selectFrom('links')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .where('memberId', kind === 'setup' ? 'is' : 'is not', null)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!link) {
    throw refusal('dead_link', DEAD_LINK[kind], 'token');
  }
  return link;
}

/** Uses the link up, unless the rest of the job fails. */
export async function spendLink(
  tx: Tx,
  kind: LinkKind,
  token: string,
  now: number,
) {
  const link = await findLink(tx, kind, token, now);
  await tx
    .deleteFrom('links')
    .where('tokenHash', '=', link.tokenHash)
    .execute();
  return link;
}

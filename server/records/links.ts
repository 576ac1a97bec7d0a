import { DAY, toIso } from '@guard/core/time/units';
import { prepareInsert } from '../platform/db/prepared';
import type { Db, Tx } from '../platform/db/types';
import { refusal } from '../platform/http/errors';
import { auditRow, insertAuditRows, type Actor } from './audit';
import { hashToken, randomSecret } from './secrets';

const LINK_LIFE = 7 * DAY;

type LinkKind = 'setup' | 'invite';

const DEAD_LINK: Record<LinkKind, string> = {
  setup: 'This set-up link has been used or has expired. Ask for a new one.',
  invite: 'This invite has been used or has expired. Ask for a new one.',
};

/** A member's link replaces any other of theirs. */
const storeLinks = prepareInsert(
  'links',
  { tokenHash: 'text', memberId: 'text', expiresAt: 'bigint' },
  { key: ['memberId'], update: ['tokenHash', 'expiresAt'] },
);

const linkRow = (token: string, memberId: string | null, now: number) => ({
  tokenHash: hashToken(token),
  memberId,
  expiresAt: now + LINK_LIFE,
});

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
  const token = randomSecret();
  await storeLinks(tx, [linkRow(token, null, now)]);
  return { token, link: `${origin}/app/setup?token=${token}` };
}

/** For each member, a one-time link with which they choose a password. */
export async function createInvites(
  tx: Tx,
  actor: Actor,
  members: { id: string; fullName: string; active: number }[],
  origin: string,
  now: number,
) {
  if (members.some(member => !member.active)) {
    throw refusal('inactive', 'Reactivate this member before inviting them.');
  }
  const tokens = members.map(() => randomSecret());
  await storeLinks(
    tx,
    members.map(({ id }, index) => linkRow(tokens[index]!, id, now)),
  );
  await insertAuditRows(
    tx,
    members.map(({ id, fullName }) =>
      auditRow(actor, {
        at: now,
        action: 'member.invited',
        subjectId: id,
        subject: fullName,
      }),
    ),
  );
  return tokens.map(token => ({
    link: `${origin}/app/invite?token=${token}`,
    expiresAt: toIso(now + LINK_LIFE),
  }));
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

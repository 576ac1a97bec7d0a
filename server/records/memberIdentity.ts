import { searchColumns } from '../platform/db/search';
import type { Tx } from '../platform/db/types';
import { refusal } from '../platform/http/errors';

interface Identity {
  id: string;
  agencyId: string;
  fullName: string;
  email: string;
  employeeNo: string | null;
}

/** The columns that name a member, once their e-mail and number are known to be free. */
export async function claimIdentity(tx: Tx, member: Identity) {
  const { id, agencyId, fullName, email, employeeNo } = member;
  const employeeKey = employeeNo?.normalize('NFKC').toLowerCase() ?? null;
  const others = tx
    .selectFrom('members')
    .select('fullName')
    .where('id', '!=', id);

  // Sign-in names no agency, so an address is unique across all of them.
  if (await others.where('email', '=', email).executeTakeFirst()) {
    throw refusal(
      'email_taken',
      'That e-mail address is already in use.',
      'email',
    );
  }
  const holder =
    employeeKey &&
    (await others
      .where('agencyId', '=', agencyId)
      .where('employeeKey', '=', employeeKey)
      .executeTakeFirst());
  if (holder) {
    throw refusal(
      'employee_no_taken',
      `That employee number belongs to ${holder.fullName}.`,
      'employeeNo',
    );
  }
  return {
    fullName,
    email,
    employeeNo,
    employeeKey,
    ...searchColumns(fullName, email, employeeNo),
  };
}

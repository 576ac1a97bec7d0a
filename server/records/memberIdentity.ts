import { SIGN_IN_FIELDS, type SignInField } from '@guard/core/schemas/member';
import { searchColumns } from '../platform/db/search';
import type { Db, Tx } from '../platform/db/types';
import { refusal } from '../platform/http/errors';
import type { MemberRow } from './members';

type Names = Pick<MemberRow, 'fullName' | 'email' | 'mobile' | 'employeeNo'>;
type UniqueField = SignInField | 'employeeNo';

export const employeeKeyOf = (employeeNo: string) =>
  employeeNo.normalize('NFKC').toLowerCase();

export const identityColumns = ({
  fullName,
  email,
  mobile,
  employeeNo,
}: Names) => ({
  fullName,
  email,
  mobile,
  employeeNo,
  employeeKey: employeeNo && employeeKeyOf(employeeNo),
  ...searchColumns(fullName, email, employeeNo),
});

/** Sign-in names no agency, so such a name is unique across all of them. */
export const memberSigningInAs = (db: Db, name: string) =>
  db
    .selectFrom('members')
    .selectAll()
    .where(name.includes('@') ? 'email' : 'mobile', '=', name)
    .executeTakeFirst();

const TAKEN = {
  email: { code: 'email_taken', what: 'That e-mail address' },
  mobile: { code: 'mobile_taken', what: 'That mobile number' },
  employeeNo: { code: 'employee_no_taken', what: 'That employee number' },
};

/** Another agency's member is never named. */
export function takenMessage(
  field: UniqueField,
  holder: MemberRow,
  agencyId: string,
) {
  const { what } = TAKEN[field];
  if (holder.agencyId !== agencyId) {
    return `${what} is already in use.`;
  }
  return holder.active
    ? `${what} belongs to ${holder.fullName}.`
    : `${what} is kept for ${holder.fullName}, who is deactivated. Reactivate them, or change it on their page.`;
}

/** An import that is accepted must find its agency's guards, and its names, as it saw them. */
async function assertNoImport(tx: Tx, member: Names & { agencyId: string }) {
  const names = SIGN_IN_FIELDS.flatMap(field => member[field] ?? []);
  const queued = await tx
    .selectFrom('importSteps')
    .select('key')
    .where(eb =>
      eb.or([
        eb('agencyId', '=', member.agencyId),
        ...names.map(name => eb('step', 'like', `%"${name}"%`)),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  if (queued) {
    throw refusal(
      'import_under_way',
      'A guard list is being saved. Try again in a moment.',
    );
  }
}

/** The columns that name a member, once those that are unique are known to be free. */
export async function claimIdentity(
  tx: Tx,
  member: Names & Pick<MemberRow, 'id' | 'agencyId'>,
) {
  const { id, agencyId } = member;
  const columns = identityColumns(member);
  function assertFree(field: UniqueField, holder: MemberRow | undefined) {
    if (holder && holder.id !== id) {
      const message = takenMessage(field, holder, agencyId);
      throw refusal(TAKEN[field].code, message, field);
    }
  }

  await assertNoImport(tx, member);
  for (const field of SIGN_IN_FIELDS) {
    const name = member[field];
    if (name) {
      assertFree(field, await memberSigningInAs(tx, name));
    }
  }
  if (columns.employeeKey) {
    const holder = await tx
      .selectFrom('members')
      .selectAll()
      .where('agencyId', '=', agencyId)
      .where('employeeKey', '=', columns.employeeKey)
      .executeTakeFirst();
    assertFree('employeeNo', holder);
  }
  return columns;
}

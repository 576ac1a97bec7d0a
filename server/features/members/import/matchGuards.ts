import type { Remark } from '@guard/core/schemas/guardImport';
import { SIGN_IN_FIELDS } from '@guard/core/schemas/member';
import { chunksOf } from '../../../platform/db/chunks';
import { selectIn } from '../../../platform/db/selectIn';
import type { Db } from '../../../platform/db/types';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { takenMessage } from '../../../records/memberIdentity';
import { membersOf, type MemberRow } from '../../../records/members';
import { loadPayTerms, presentTerms, termsOn } from '../../../records/payTerms';
import type { Field } from './headings';
import type { GuardList, ListedGuard } from './readList';

const GUARDS_PER_QUERY = 100;

/** A row, beside the guard who has its number today. */
export interface Match {
  listed: ListedGuard;
  stored: (MemberRow & ReturnType<typeof presentTerms>) | undefined;
}

/** What a new guard lacks. A missing column is told once, at the headings. */
function gapsOf(listed: ListedGuard, { columns, headingRow }: GuardList) {
  const needs: [what: string, has: unknown, from: Field[]][] = [
    ['a full name', listed.fullName, ['fullName', 'firstName']],
    [
      'a mobile number or an e-mail address',
      listed.mobile ?? listed.email,
      ['mobile', 'email'],
    ],
    [
      'a daily or an hourly rate',
      listed.hourlyRate ?? 'bareRate' in columns,
      ['dailyRate', 'hourlyRate'],
    ],
  ];
  return needs
    .filter(([, has]) => !has)
    .map(([what, , from]) => ({
      row: from.some(field => field in columns) ? listed.row : headingRow,
      message: `A new guard needs ${what}.`,
    }));
}

const withoutZeros = (key: string | null) => key?.replace(/^0+/, '');

/** Who has each of these guards' sign-in names now, in any agency. */
async function loadHolders(db: Db, guards: ListedGuard[]) {
  const holders = new Map<string | null | undefined, MemberRow>();
  for (const field of SIGN_IN_FIELDS) {
    const members = await selectIn(
      guards.flatMap(guard => guard[field] ?? []),
      names => db.selectFrom('members').selectAll().where(field, 'in', names),
    );
    members.forEach(member => holders.set(member[field], member));
  }
  return holders;
}

/** Each row that has no fault of its own, with what keeps it from being saved. */
export async function* matchGuards(
  db: Db,
  agencyId: string,
  list: GuardList,
  today: string,
): AsyncGenerator<Match & { problems: Remark[] }> {
  function clashOf(
    { listed, stored }: Match,
    holders: Awaited<ReturnType<typeof loadHolders>>,
  ) {
    if (stored && stored.role !== 'guard') {
      return `${stored.fullName} has that employee number, and is not a guard.`;
    }
    for (const field of SIGN_IN_FIELDS) {
      const holder = holders.get(listed[field]);
      if (!holder || holder.id === stored?.id) {
        continue;
      }
      const key = holder.agencyId === agencyId ? holder.employeeKey : null;
      // The list gives its holder another, as when two were mixed up.
      if (key && list.guards.get(key)?.[field]) {
        continue;
      }
      return !stored && withoutZeros(key) === listed.employeeKey
        ? `“${listed.employeeNo}” seems to be “${holder.employeeNo}” without its zeros. Format the column as text, and type it again.`
        : takenMessage(field, holder, agencyId);
    }
    return undefined;
  }

  const sound = [...list.guards.values()].filter(
    ({ faults }) => faults.length === 0,
  );
  for (const guards of chunksOf(sound, GUARDS_PER_QUERY)) {
    const members = await membersOf(db, agencyId)
      .where(
        'employeeKey',
        'in',
        guards.map(guard => guard.employeeKey),
      )
      .execute();
    const byKey = new Map(members.map(member => [member.employeeKey, member]));
    const histories = await loadPayTerms(
      db,
      members.map(member => member.id),
    );
    await giveWay();
    const holders = await loadHolders(db, guards);

    for (const listed of guards) {
      await giveWay();
      const member = byKey.get(listed.employeeKey);
      const stored = member && {
        ...member,
        ...presentTerms(termsOn(histories.get(member.id), today)),
      };
      const problems = [
        clashOf({ listed, stored }, holders),
        listed.hourlyRate !== stored?.hourlyRate && listed.rateDoubt,
      ]
        .flatMap(message => (message ? { row: listed.row, message } : []))
        .concat(stored ? [] : gapsOf(listed, list));
      yield { listed, stored, problems };
    }
  }
}

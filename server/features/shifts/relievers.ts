import { heldSpans } from '@guard/core/roster/heldTime';
import type { ShiftTimes } from '@guard/core/roster/repeat';
import type { Reliever } from '@guard/core/schemas/shift';
import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { dateAt, weekdayOf } from '@guard/core/time/calendar';
import { DAY, HOUR, MINUTE } from '@guard/core/time/units';
import { type InferResult, sql } from 'kysely';
import { holdsWords } from '../../platform/db/search';
import { selectIn } from '../../platform/db/selectIn';
import type { Bit, Db } from '../../platform/db/types';
import { eachPage } from '../../platform/http/paging';
import { loadAgency } from '../../records/agencies';
import { loadPayTerms, termsOn } from '../../records/payTerms';
import { endingAfter, type ShiftRow, shiftsOf } from '../../records/shifts';

const LISTED = 50;
const GUARDS_PER_READ = 200;
const KNOWN_FOR = 60 * DAY;
const FULL_REST = 8 * HOUR;

/** The shifts that hold some of each guard's time between two instants. */
const holding = (db: Db, from: number, to: number) =>
  db
    .selectFrom('shifts as held')
    .where('held.memberId', '=', sql.ref<string>('members.id'))
    .where('held.startAt', '>', from - SHIFT_MAX_LENGTH)
    .where('held.startAt', '<', to)
    .where('held.endAt', '>', from)
    .where('held.status', '<>', 'cancelled')
    .where(eb =>
      eb('held.endedAt', 'is', null).or(
        eb('held.endedAt', '>', from).and(
          'held.endedAt',
          '>',
          eb.ref('held.startAt'),
        ),
      ),
    );

const isHeld = (db: Db, from: number, to: number) =>
  sql<Bit>`case when exists ${holding(db, from, to).select('held.key')} then 1 else 0 end`;

/** Free guards first, those who know the post on top, and then the rested. */
export async function findRelievers(
  db: Db,
  shift: ShiftRow,
  { startAt, endAt }: ShiftTimes,
  search?: string,
): Promise<Reliever[]> {
  const { agencyId, postId } = shift;
  const regulars = db
    .selectFrom('shifts')
    .select('memberId')
    .where('postId', '=', postId)
    .where('startAt', '>', startAt - KNOWN_FOR)
    .where('startAt', '<', startAt)
    .where('status', '<>', 'cancelled');
  const candidates = db
    .selectFrom('members')
    .select(eb => [
      'id as memberId',
      'fullName',
      'employeeNo',
      eb
        .case()
        .when('id', 'in', regulars)
        .then(1)
        .else(0)
        .end()
        .as('knowsPost'),
      isHeld(db, startAt, endAt).as('isBusy'),
      isHeld(db, startAt - FULL_REST, endAt + FULL_REST).as('lacksRest'),
    ])
    .where('agencyId', '=', agencyId)
    .where('role', '=', 'guard')
    .where('active', '=', 1)
    .where('id', '<>', shift.memberId)
    .$if(Boolean(search), found =>
      found.where(holdsWords('members.searchText', search!)),
    );
  // A page at a time, since one sort of a large agency would hold pings up.
  let guards: InferResult<typeof candidates> = [];
  for await (const page of eachPage(candidates, GUARDS_PER_READ, {
    by: { sortName: 'text', id: 'text' },
  })) {
    guards = [...guards, ...page]
      .sort(
        (a, b) =>
          a.isBusy - b.isBusy ||
          b.knowsPost - a.knowsPost ||
          a.lacksRest - b.lacksRest,
      )
      .slice(0, LISTED);
  }

  const memberIds = guards.map(guard => guard.memberId);
  const near = await selectIn(memberIds, ids =>
    endingAfter(shiftsOf(db, agencyId), startAt - FULL_REST)
      .where('shifts.memberId', 'in', ids)
      .where('shifts.startAt', '<', endAt + FULL_REST),
  );
  const payTerms = await loadPayTerms(db, memberIds);
  const { timezone } = await loadAgency(db, agencyId);
  const dates = [dateAt(startAt, timezone), dateAt(endAt - 1, timezone)];

  return guards.map(guard => {
    const gaps = near
      .filter(each => each.memberId === guard.memberId)
      .flatMap(each =>
        heldSpans(each).map(({ from, to }) => ({
          postName: each.postName,
          ms: Math.max(startAt - to, from - endAt),
        })),
      );
    const rest = Math.min(...gaps.map(gap => gap.ms));
    const { restDay } = termsOn(payTerms.get(guard.memberId), dates[0]!);
    return {
      memberId: guard.memberId,
      fullName: guard.fullName,
      employeeNo: guard.employeeNo,
      busyAt: gaps.find(gap => gap.ms < 0)?.postName ?? null,
      knowsPost: guard.knowsPost === 1,
      onRestDay: dates.some(date => weekdayOf(date) === restDay),
      shortRestMin:
        rest >= 0 && rest < FULL_REST ? Math.floor(rest / MINUTE) : null,
    };
  });
}

import { timesOn } from '@guard/core/roster/hours';
import type { WeekFill } from '@guard/core/schemas/pattern';
import { datesFrom, weekdayOf } from '@guard/core/time/calendar';
import type { Caller } from '../../platform/http/caller';
import { giveWay } from '../../platform/scheduling/giveWay';
import { loadAgency } from '../../records/agencies';
import { loadHistory, termsOn } from '../../records/payTerms';
import type { Api } from '../api';
import { placeShifts, type WantedShift } from './placeShifts';
import { assertLength, nameOfActiveGuard, nameOfOpenPost } from './shiftChecks';

export async function fillWeek(api: Api, caller: Caller, fill: WeekFill) {
  const { read } = api.database;
  const { agencyId } = caller;
  const { postId, from, teams, skipRestDays } = fill;
  const { timezone } = await loadAgency(read, agencyId);
  const postName = await nameOfOpenPost(read, agencyId, postId);
  teams.forEach(team => assertLength(timesOn(from, team, timezone)));

  const byGuard: WantedShift[][] = [];
  for (const memberId of new Set(teams.flatMap(team => team.memberIds))) {
    const memberName = await nameOfActiveGuard(read, agencyId, memberId);
    const names = { postId, postName, memberId, memberName };
    const terms = skipRestDays ? await loadHistory(read, memberId) : undefined;
    const dates = datesFrom(from, 7).filter(
      date => weekdayOf(date) !== termsOn(terms, date).restDay,
    );
    byGuard.push(
      teams
        .filter(team => team.memberIds.includes(memberId))
        .flatMap(team => dates.map(date => timesOn(date, team, timezone)))
        .map(times => ({ ...names, ...times })),
    );
    await giveWay();
  }
  return placeShifts(api, caller, byGuard, fill.dryRun);
}

import { mergeSpans } from '@guard/core/time/spans';
import { HOUR } from '@guard/core/time/units';
import { loadLinesOfShifts } from '../../records/currentLines';
import { formerTermsOf } from '../../records/formerTerms';
import { contentOf } from '../../records/lines';
import { loadFacts } from '../../records/shiftEvidence';
import type { TestServer } from '../testServer';
import type { SimulatedGuard } from './guard';

/** What became of a guard's shifts, for a failed seed. Times are hours from the start. */
export async function storyOf(
  { database: { read } }: TestServer,
  { member, duties }: SimulatedGuard,
  start: number,
) {
  const shifts = await read
    .selectFrom('shifts')
    .selectAll()
    .where('memberId', '=', member.id)
    .orderBy('startAt')
    .execute();
  const lineOf = await loadLinesOfShifts(
    read,
    shifts.map(shift => shift.id),
  );
  const briefly = (_: string, value: any) => {
    if (value > 1e12) {
      return Number(((value - start) / HOUR).toFixed(2));
    }
    if (value?.from && value.to) {
      return `${briefly('', value.from)}-${briefly('', value.to)}`;
    }
    return value?.length === 36
      ? value.slice(0, 4)
      : value?.length === 0
        ? undefined
        : value || undefined;
  };
  return (await loadFacts(read, shifts))
    .map(({ shift, facts }) => {
      const { id, postId, status, endedHow } = shift;
      const { fault, recorded } = duties.get(id) ?? {};
      const line = lineOf.get(id);
      const claims =
        line &&
        contentOf(line).claims.map(({ basis, spans }) => [basis, spans]);
      return JSON.stringify(
        {
          id,
          postId,
          status,
          endedHow,
          facts,
          former: formerTermsOf(shift),
          fault,
          recorded: mergeSpans(recorded ?? []),
          claims,
        },
        briefly,
      ).replaceAll('"', '');
    })
    .join('\n');
}

import { spanSchema } from '@guard/core/pay/judgedTime';
import { onPostSpans } from '@guard/core/pay/unmanned';
import type { Period } from '@guard/core/periods/periodBook';
import { OVERRIDE_MAX_MIN } from '@guard/core/schemas/override';
import { SHIFT_MAX_LENGTH } from '@guard/core/schemas/shiftLength';
import { columnFormat } from '@guard/core/storage/storedFormat';
import { clipSpans, intersectSpans, type Span } from '@guard/core/time/spans';
import { MINUTE } from '@guard/core/time/units';
import { z } from 'zod';
import { runningEvidence } from '../../../derived/current';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { loadLinesOfShifts } from '../../../records/currentLines';
import { contentOf, decidedOn } from '../../../records/lines';
import type { Api } from '../../api';

/** How far beyond its shift an override or a claim can pay. */
const REACH = OVERRIDE_MAX_MIN * MINUTE;

const spansJson = columnFormat(z.array(spanSchema));

async function findCover(
  { database, clock }: Api,
  period: Period,
  postId: string,
  gaps: Span[],
) {
  const db = database.read;
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'startAt', 'endAt', 'status'])
    .where('postId', '=', postId)
    .where('startAt', '>', gaps[0]!.from - SHIFT_MAX_LENGTH - REACH)
    .where('startAt', '<', gaps.at(-1)!.to + REACH)
    .where(eb =>
      eb('status', '=', 'active')
        .or('startAt', '<', period.startAt)
        .or('startAt', '>=', period.endAt),
    )
    .execute();
  const cover: Span[] = [];
  for (const { id, startAt, endAt, status } of shifts) {
    if (clipSpans(gaps, { from: startAt - REACH, to: endAt + REACH })[0]) {
      const line = (await loadLinesOfShifts(db, [id])).get(id);
      if (line?.standing) {
        cover.push(...onPostSpans(contentOf(line)));
      } else if (status === 'active') {
        const evidence = await runningEvidence(db, id, clock.now());
        cover.push(...onPostSpans({ ...evidence, ...decidedOn(line) }));
      }
      await giveWay();
    }
  }
  return intersectSpans(gaps, cover);
}

/**
 * How much of these gaps was stood on shifts that have no line in the period,
 * such as a reliever's that began after the cut-off. The lock does not freeze
 * those, so a locked period keeps the answer that its first sheet printed.
 */
export async function otherCover(
  api: Api,
  period: Period,
  postId: string,
  gaps: Span[],
) {
  if (gaps.length === 0) {
    return [];
  }
  if (!period.lock) {
    return findCover(api, period, postId, gaps);
  }
  const key = { periodId: period.id, postId };
  const kept = api.database.read
    .selectFrom('printedCover')
    .select('spans')
    .where(eb => eb.and(key));
  if (!(await kept.executeTakeFirst())) {
    const spans = spansJson.write(await findCover(api, period, postId, gaps));
    await api.database.writeUnhurried(
      tx =>
        tx
          .insertInto('printedCover')
          .values({ ...key, spans })
          .onConflict(conflict => conflict.doNothing())
          .execute(),
      period.agencyId,
    );
  }
  return spansJson.read((await kept.executeTakeFirstOrThrow()).spans);
}

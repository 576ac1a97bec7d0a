import type { DateRange } from '@guard/core/periods/payCalendar';
import type { Statement } from '@guard/core/schemas/statement';
import { PORTRAIT, type Pen } from '../../../platform/pdf/pen';
import type { Form } from '../../../platform/pdf/writePdf';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { documentOf, periodLetterhead } from '../letterhead';
import { drawIdentity, drawLetterhead, IDENTITY_BOTTOM } from '../pdf/frame';
import { dateAndTime, formatDate, longDates } from '../wording';
import { loadEvidence } from './evidence';
import type { Source } from './guardShifts';
import { BOTTOM, section, storyBlocks } from './sections';
import { selfieRows } from './selfies';
import { shiftList } from './shiftList';
import { storiesOf } from './stories';
import { sums } from './sums';
import { timeline } from './timeline';
import { trailPlan } from './trailPlan';
import { timesOf } from './words';

const TITLE = 'Proof of Shift';
const LIST_TITLE = 'Record of Shifts';

/** Notes and claims can follow a lock, so it says when it was made. */
function letterheadOf({ api, book }: Source, statement: Statement) {
  const now = api.clock.now();
  const times = timesOf(statement);
  const period = book.on(statement.period.startDate);
  const { footer, ...usual } = periodLetterhead(book, period, now);
  return {
    ...usual,
    date: now,
    dates: formatDate(times.date, 'dddd, D MMMM YYYY'),
    footer: usual.isFinal ? `Made on ${times.stamp(now)}. ${footer}` : footer,
  };
}

async function shiftForm(
  pen: Pen,
  source: Source,
  statement: Statement,
): Promise<Form> {
  const evidence = await loadEvidence(source, statement);
  const letterhead = letterheadOf(source, statement);
  const times = timesOf(statement);
  await giveWay();
  const blocks = [...timeline(pen, statement), sums(pen, statement)];
  for (const [title, stories] of storiesOf(statement, evidence)) {
    blocks.push(...section(pen, title, await storyBlocks(pen, stories)));
  }
  blocks.push(
    ...section(pen, 'Trail', trailPlan(pen, evidence.trail, times)),
    ...section(
      pen,
      'Selfies',
      selfieRows(pen, source, evidence.selfies, times),
    ),
  );
  return {
    page: PORTRAIT,
    drawFrame() {
      drawLetterhead(pen, PORTRAIT, TITLE, letterhead);
      drawIdentity(pen, PORTRAIT, statement.line ?? source.guard, {
        client: evidence.client,
        postName: statement.postName,
      });
    },
    top: IDENTITY_BOTTOM - 6,
    bottom: BOTTOM,
    blocks,
  };
}

export const shiftProof = (source: Source, statement: Statement) =>
  documentOf(TITLE, letterheadOf(source, statement), async function* (pen) {
    yield shiftForm(pen, source, statement);
  });

/** A list of the shifts, then the proof of each. */
export function guardProof(
  source: Source,
  { startDate, endDate, isFinal }: DateRange & { isFinal: boolean },
  statements: Statement[],
) {
  const { name, timezone } = source.book.agency;
  const date = source.api.clock.now();
  const letterhead = {
    agencyName: name,
    date,
    dates: longDates(startDate, endDate),
    isFinal,
    footer: `Made on ${dateAndTime(date, timezone)}.`,
  };
  return documentOf(LIST_TITLE, letterhead, async function* (pen) {
    if (statements.length > 0) {
      yield shiftList(pen, source.guard, statements, () =>
        drawLetterhead(pen, PORTRAIT, LIST_TITLE, letterhead),
      );
    }
    for (const statement of statements) {
      yield shiftForm(pen, source, statement);
    }
  });
}

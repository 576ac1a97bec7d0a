import type { Period } from '@guard/core/periods/periodBook';
import { PORTRAIT } from '../../platform/pdf/pen';
import type { Pdf } from '../../platform/pdf/writePdf';
import type { Book } from '../../records/periods';
import { drawLetterhead, type Letterhead } from './pdf/frame';
import { dateAndTime, longDates } from './wording';

/** A locked period's has nothing that a later day or a new name would change. */
export function periodLetterhead(book: Book, period: Period, now: number) {
  const { lock } = period;
  const date = lock?.at ?? now;
  const stamp = dateAndTime(date, period.timezone);
  return {
    date,
    agencyName: lock?.agencyName ?? book.agency.name,
    dates: longDates(period.startDate, period.endDate),
    isFinal: lock !== null,
    footer: lock
      ? `Locked on ${stamp} by ${lock.byName}.`
      : `Draft of ${stamp}. Figures can change until the period is locked.`,
  };
}

export type DatedLetterhead = Letterhead & { date: number };

/** The forms as one document, or one page that says that there are none. */
export const documentOf = (
  title: string,
  letterhead: DatedLetterhead,
  forms: Pdf['forms'],
): Pdf => ({
  title: `${title}, ${letterhead.dates}`,
  author: letterhead.agencyName,
  date: letterhead.date,
  async *forms(pen) {
    let isEmpty = true;
    for await (const form of forms(pen)) {
      isEmpty = false;
      yield form;
    }
    function drawFrame() {
      drawLetterhead(pen, PORTRAIT, title, letterhead);
      pen.text('There are no shifts to record.', PORTRAIT.left, 116, {
        size: 10,
      });
    }
    if (isEmpty) {
      yield { page: PORTRAIT, drawFrame, top: 0, bottom: 0, blocks: [] };
    }
  },
});

import type { TimesheetLine } from '@guard/core/schemas/line';
import { i18n } from '../../../i18n/i18n';
import { timesheetsApi } from '../../../redux/endpoints/timesheets';
import { store } from '../../../redux/store';
import { failureText } from '../../../services/api/failureText';
import { toast } from '../../feedback/toast';
import type { SeenLine } from './decision';
import { refetchReviewLists } from './reviewLists';
import { sendDecision, type Send } from './sendDecision';

/** Putting a line back for review is right whatever has become of it, so that names no revision. */
export const sendTick =
  (reviewed: boolean): Send<SeenLine> =>
  seen => {
    const lines = reviewed ? seen : seen.map(({ id }) => ({ id }));
    return store
      .dispatch(
        timesheetsApi.endpoints.setReviewed.initiate(
          { body: { lines, reviewed } },
          { track: false },
        ),
      )
      .unwrap();
  };

export const announceUnticked = ({ length: count }: TimesheetLine[]) =>
  toast.success(i18n.t('timesheets:review.reopened', { count }));

async function undoTick(ticked: TimesheetLine[]) {
  try {
    const lines = ticked.map(line => ({ ...line, notes: [] }));
    const saved = new Map<string, TimesheetLine>();
    await sendDecision(lines, sendTick(false), saved);
    announceUnticked([...saved.values()]);
  } catch (error) {
    toast.error(failureText(error));
  }
  refetchReviewLists();
}

const announceWithUndo =
  (words: 'review.ticked' | 'answer.done') => (lines: TimesheetLine[]) =>
    toast.success(i18n.t(`timesheets:${words}`, { count: lines.length }), {
      label: i18n.t('timesheets:review.undo'),
      onPress: () => undoTick(lines),
    });

export const announceTicked = announceWithUndo('review.ticked');
export const announceAnswered = announceWithUndo('answer.done');

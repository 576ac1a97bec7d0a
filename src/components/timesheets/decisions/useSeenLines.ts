import type { TimesheetLine } from '@guard/core/schemas/line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../../services/api/ApiError';
import { sumOf } from '../lineFacts';
import type { DecisionProps, SeenLine } from './decision';
import { sendDecision, type Send } from './sendDecision';

/** A dialog's lines. They change only when HR is shown how. */
export function useSeenLines(opened: DecisionProps) {
  const { t } = useTranslation('timesheets');
  const [{ left: lines, changes }, setShown] = useState({
    left: opened.lines,
    changes: opened.changes ?? [],
  });
  const [saved] = useState(new Map<string, TimesheetLine>());

  /** Rejects unless all is saved, which keeps the dialog open with what was typed. */
  async function submit<Line extends SeenLine>(
    chosen: Line[],
    send: Send<Line>,
    announce: (done: TimesheetLine[], addedMin: number) => void,
  ) {
    const refusal = await sendDecision(chosen, send, saved);
    if (saved.size > 0) {
      announce(
        [...saved.values()],
        sumOf(
          lines,
          line => (saved.get(line.id) ?? line).paidMin - line.paidMin,
        ),
      );
    }
    if (refusal) {
      const message = t(saved.size > 0 ? 'changed.partly' : 'changed.unsaved');
      saved.clear();
      setShown(refusal);
      throw new ApiError({ status: 422, code: 'changed', message });
    }
  }

  return { lines, changes, submit };
}

import { needsReason } from '@guard/core/schemas/cause';
import type { TimesheetLine } from '@guard/core/schemas/line';
import { useState } from 'react';
import { failureText } from '../../../services/api/failureText';
import { toast } from '../../feedback/toast';
import { AnswerDialog } from './AnswerDialog';
import { refetchSums, sendAnswer, type Answering } from './answering';
import type { DecisionProps, SeenLine } from './decision';
import { sendDecision } from './sendDecision';
import { announceAnswered } from './ticking';

type Asking = Answering & Omit<DecisionProps, 'onClose'>;

/** Starts HR's answer to one cause. The screen draws `dialog`. */
export function useAnswers() {
  const [asking, setAsking] = useState<Asking>();
  const ask = (answering: Answering, lines: SeenLine[]) =>
    setAsking(open => open ?? { ...answering, lines });

  async function answerAtOnce(answering: Answering, lines: SeenLine[]) {
    try {
      const saved = new Map<string, TimesheetLine>();
      const refusal = await sendDecision(lines, sendAnswer(answering), saved);
      if (refusal) {
        const { left, changes } = refusal;
        setAsking(open => open ?? { ...answering, lines: left, changes });
      } else {
        announceAnswered([...saved.values()]);
      }
    } catch (error) {
      toast.error(failureText(error));
    }
    refetchSums();
  }

  return {
    ask,
    /** Asks nothing about one line that is left as it is. */
    answer: (answering: Answering, lines: SeenLine[]) =>
      lines.length > 1 || needsReason(answering.cause, answering.answer)
        ? ask(answering, lines)
        : void answerAtOnce(answering, lines),
    dialog: asking && (
      <AnswerDialog {...asking} onClose={() => setAsking(undefined)} />
    ),
  };
}

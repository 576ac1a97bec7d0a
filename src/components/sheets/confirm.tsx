import { useObservable } from '../../hooks/useObservable';
import { createObservable } from '../../services/observable';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

type Question = Omit<ConfirmDialogProps, 'onConfirm' | 'onClose'>;

const asked = createObservable<{
  question: Question;
  answer: (isYes: boolean) => void;
} | null>(null);

/** Asks a yes-or-no question from outside a render, as when leaving a form. */
export const confirm = (question: Question) =>
  new Promise<boolean>(answer => {
    asked.get()?.answer(false);
    asked.set({ question, answer });
  });

/** Mounted once; shows what `confirm` asks. */
export function ConfirmHost() {
  const current = useObservable(asked);
  if (!current) {
    return null;
  }
  const reply = (isYes: boolean) => {
    if (asked.get() === current) {
      asked.set(null);
    }
    current.answer(isYes);
  };
  return (
    <ConfirmDialog
      {...current.question}
      onConfirm={() => reply(true)}
      onClose={() => reply(false)}
    />
  );
}

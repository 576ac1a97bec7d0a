import { useQuestion } from '../../hooks/useQuestion';
import { ConfirmDialog } from './ConfirmDialog';

/** Mounted once; shows what `confirm` asks. */
export function ConfirmHost() {
  const asked = useQuestion();
  return (
    asked && (
      <ConfirmDialog
        {...asked.question}
        onConfirm={() => asked.answer(true)}
        onClose={() => asked.answer(false)}
      />
    )
  );
}

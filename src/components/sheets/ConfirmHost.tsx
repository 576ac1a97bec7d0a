import { useQuestion, type Asked } from '../../hooks/useQuestion';
import { ConfirmDialog } from './ConfirmDialog';

export function AskedDialog({ asked }: { asked: Asked | null }) {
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

/** Mounted once; shows what `confirm` asks. */
export function ConfirmHost() {
  return <AskedDialog asked={useQuestion()} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../hooks/useQuestion';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { Txt } from '../text/Txt';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps extends Question {
  hasUnsaved?: boolean;
  /**
   * The dialog waits for a promise, and closes unless it gives `false`.
   * A rejection is shown inside the dialog, which stays open.
   */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  disabled,
  hasUnsaved,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation('common');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirm() {
    setBusy(true);
    setError(undefined);
    try {
      if ((await onConfirm()) !== false) {
        onClose();
      }
    } catch (failure) {
      setError(failure);
    } finally {
      setBusy(false);
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasUnsaved={hasUnsaved}
      notice={!!error && <FailureNotice error={error} />}
      actions={
        <>
          <PillButton
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={onClose}
          />
          <PillButton
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={confirm}
          />
        </>
      }
    >
      {!!message && <Txt>{message}</Txt>}
      {children}
    </Dialog>
  );
}

import { NOTE_MAX_LENGTH } from '@guard/core/schemas/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  type ConfirmDialogProps,
} from '../sheets/ConfirmDialog';
import { TextField } from './TextField';

interface Props extends Omit<ConfirmDialogProps, 'onConfirm'> {
  fieldLabel: string;
  placeholder?: string;
  initialNote?: string;
  optional?: boolean;
  /** False where the keyboard would cover a question that comes first. */
  autoFocus?: boolean;
  onConfirm: (note: string) => unknown;
}

/** Asks for a note or a reason, which stays in place if saving fails. */
export function NoteDialog({
  fieldLabel,
  placeholder,
  initialNote = '',
  optional,
  autoFocus = true,
  onConfirm,
  children,
  ...dialog
}: Props) {
  const { t } = useTranslation('common');
  const [note, setNote] = useState(initialNote);
  const [hasTried, setHasTried] = useState(false);
  const isMissing = !optional && note.trim() === '';

  function confirm() {
    setHasTried(true);
    return !isMissing && onConfirm(note.trim());
  }

  return (
    <ConfirmDialog
      {...dialog}
      hasUnsaved={note !== initialNote}
      onConfirm={confirm}
    >
      {children}
      <TextField
        label={fieldLabel}
        placeholder={placeholder}
        value={note}
        onChangeText={setNote}
        error={hasTried && isMissing ? t('noteMissing') : undefined}
        maxLength={NOTE_MAX_LENGTH}
        multiline
        autoFocus={autoFocus}
      />
    </ConfirmDialog>
  );
}

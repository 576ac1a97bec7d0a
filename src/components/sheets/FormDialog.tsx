import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Asked } from '../../hooks/useQuestion';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { AskedDialog } from './ConfirmHost';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  saveLabel?: string;
  /** From `useApiForm`. */
  form: {
    submit: () => void;
    saving: boolean;
    failure: string | undefined;
    asked: Asked | null;
    formState: { isDirty: boolean };
  };
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({ saveLabel, form, children, ...dialog }: Props) {
  const { t } = useTranslation('common');
  return (
    <Dialog
      {...dialog}
      hasUnsaved={form.formState.isDirty}
      notice={form.failure && <FailureNotice error={form.failure} />}
      actions={
        <>
          <PillButton
            variant="secondary"
            label={t('cancel')}
            onPress={dialog.onClose}
          />
          <PillButton
            label={saveLabel ?? t('save')}
            busy={form.saving}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <AskedDialog asked={form.asked} />
    </Dialog>
  );
}

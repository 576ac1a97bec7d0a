import { useTranslation } from 'react-i18next';
import { failureText } from '../../services/api/failureText';
import { Notice } from './Notice';

interface Props {
  /** A failure, or its text. Nothing is drawn while there is none. */
  error: unknown;
  onRetry?: () => void;
}

export function FailureNotice({ error, onRetry }: Props) {
  const { t } = useTranslation('common');
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="bad"
      message={typeof error === 'string' ? error : failureText(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { outboxStore } from '../../services/outbox/outbox';
import { Notice } from '../feedback/Notice';

/** The server's figures are not the whole story while this phone holds a backlog. */
export function UnsentEvidenceNotice() {
  const { t } = useTranslation('timesheets');
  return (
    useObservable(outboxStore, outbox => outbox.hasBacklog) && (
      <Notice tone="warn" icon={CloudUpload} message={t('unsentEvidence')} />
    )
  );
}

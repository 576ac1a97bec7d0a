import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../feedback/Notice';

export function OfflineNotice({ savedAt }: { savedAt: number | undefined }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  return savedAt ? (
    <Notice
      icon={CloudOff}
      message={t('offline', { when: format.dateTime(savedAt) })}
    />
  ) : null;
}

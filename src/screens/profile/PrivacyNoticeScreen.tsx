import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PrivacyText } from '../../components/profile/PrivacyText';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';

export function PrivacyNoticeScreen() {
  const { t } = useTranslation('privacy');
  const format = useFormat();
  const { privacyAcknowledgedAt } = useSession().member;
  return (
    <ScreenFrame header={<ScreenHeader back title={t('title')} />}>
      <PrivacyText />
      {privacyAcknowledgedAt && (
        <Notice
          tone="good"
          message={t('acknowledged', {
            date: format.date(privacyAcknowledgedAt),
          })}
        />
      )}
    </ScreenFrame>
  );
}

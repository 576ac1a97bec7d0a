import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { PermissionRow } from '../../components/duty/PermissionRow';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { CheckboxRow } from '../../components/inputs/ToggleRows';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useSession } from '../../hooks/useSession';
import {
  PERMISSION_ORDER,
  askForEachPermission,
} from '../../services/permissions/permissions';
import { acknowledgePrivacy } from '../../services/permissions/privacy';

/** The notice comes before any of the system's questions, and before any fix is read. */
export function FirstRunScreen() {
  const { t } = useTranslation('permissions', { keyPrefix: 'firstRun' });
  const navigation = useNavigation();
  const { privacyAcknowledgedAt } = useSession().member;
  const [agreed, setAgreed] = useState(false);
  const [asking, setAsking] = useState(false);

  async function proceed() {
    setAsking(true);
    // Whatever is refused here, Home offers to fix.
    await askForEachPermission().finally(acknowledgePrivacy);
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t(privacyAcknowledgedAt ? 'changedTitle' : 'title')}
        />
      }
      footer={
        <>
          <CheckboxRow label={t('agree')} value={agreed} onChange={setAgreed} />
          <PillButton
            label={t('continue')}
            disabled={!agreed}
            busy={asking}
            onPress={proceed}
          />
        </>
      }
    >
      <Notice
        icon={ShieldCheck}
        title={t('privacyTitle')}
        message={t('privacy')}
        action={{
          label: t('readAll'),
          onPress: () => navigation.navigate('PrivacyNotice'),
        }}
      />
      {[...PERMISSION_ORDER, 'biometric' as const].map(name => (
        <PermissionRow key={name} name={name} />
      ))}
    </ScreenFrame>
  );
}

import { displayMobile } from '@guard/core/text/mobile';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { membersApi } from '../../redux/endpoints/members';
import { Txt } from '../text/Txt';
import { PillButton } from './PillButton';

/** Opens the dialler. Nothing is drawn for a member with no mobile number. */
export function CallButton({ memberId }: { memberId: string }) {
  const { t } = useTranslation('guards');
  const [hasFailed, setFailed] = useState(false);
  const mobile = membersApi.useMemberQuery({ params: { id: memberId } })
    .currentData?.mobile;
  return (
    !!mobile && (
      <>
        <PillButton
          variant="secondary"
          icon={Phone}
          label={t('call.action', { number: displayMobile(mobile) })}
          onPress={() =>
            Linking.openURL(`tel:${mobile}`).catch(() => setFailed(true))
          }
        />
        {hasFailed && (
          <Txt role="alert" tone="bad">
            {t('call.failed')}
          </Txt>
        )}
      </>
    )
  );
}

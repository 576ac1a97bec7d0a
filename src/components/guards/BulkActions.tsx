import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../buttons/PillButton';
import { Row } from '../layout/Stack';
import { InviteSlipsDialog } from './InviteSlipsDialog';

export function BulkActions() {
  const { t } = useTranslation('guards');
  const navigation = useNavigation();
  const [isInviting, setInviting] = useState(false);
  return (
    <Row wrap>
      <PillButton
        variant="secondary"
        icon={FileUp}
        label={t('import.open')}
        onPress={() => navigation.navigate('ImportGuards')}
      />
      <PillButton
        variant="secondary"
        icon={QrCode}
        label={t('slips.title')}
        onPress={() => setInviting(true)}
      />
      {isInviting && <InviteSlipsDialog onClose={() => setInviting(false)} />}
    </Row>
  );
}

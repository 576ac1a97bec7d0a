import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext } from '../../hooks/useSession';
import { PillButton } from '../buttons/PillButton';

export function LeaveLinkButton() {
  const { t } = useTranslation(['signIn', 'common']);
  const navigation = useNavigation();
  const isSignedIn = useContext(SessionContext) !== null;
  return (
    <PillButton
      variant="quiet"
      label={t(isSignedIn ? 'common:cancel' : 'backToSignIn')}
      onPress={() =>
        navigation.reset({ routes: [{ name: isSignedIn ? 'Tabs' : 'SignIn' }] })
      }
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext } from '../../hooks/useSession';
import { PillButton } from '../buttons/PillButton';

export function LeaveLinkButton({ isLinkDead }: { isLinkDead?: boolean }) {
  const { t } = useTranslation(['signIn', 'common']);
  const navigation = useNavigation();
  const isSignedIn = useContext(SessionContext) !== null;
  const labels = isLinkDead
    ? ({ signedIn: 'common:close', signedOut: 'signIn' } as const)
    : ({ signedIn: 'common:cancel', signedOut: 'backToSignIn' } as const);
  return (
    <PillButton
      variant={isLinkDead ? 'primary' : 'quiet'}
      label={t(isSignedIn ? labels.signedIn : labels.signedOut)}
      onPress={() =>
        navigation.reset({ routes: [{ name: isSignedIn ? 'Tabs' : 'SignIn' }] })
      }
    />
  );
}

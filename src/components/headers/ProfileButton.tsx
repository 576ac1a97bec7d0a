import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import type { Tone } from '../../themes/colors';
import { radius } from '../../themes/metrics';
import { Tappable } from '../buttons/Tappable';
import { Avatar } from './Avatar';

export function ProfileButton({ dot }: { dot?: Tone }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { member } = useSession();
  return (
    <Tappable
      onPress={() => navigation.navigate('Profile')}
      style={styles.button}
    >
      <View role="img" aria-label={t('profile')}>
        <Avatar name={member.fullName} dot={dot} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});

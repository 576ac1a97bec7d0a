import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/buttons/MenuRow';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { FirstSteps } from '../../components/settings/FirstSteps';
import { useSession } from '../../hooks/useSession';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'guards', 'audit']);
  const navigation = useNavigation();
  const { agency } = useSession();
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('title')} subtitle={agency.name} />}
    >
      <FirstSteps />
      <View>
        <MenuRow
          icon={SlidersHorizontal}
          label={t('agency.title')}
          detail={t('agency.summary', {
            ping: agency.pingIntervalSec,
            grace: agency.breachGraceSec,
            accuracy: agency.accuracyLimitM,
            period: t(`payPeriod.${agency.payPeriod}`),
          })}
          onPress={() => navigation.navigate('AgencySettings')}
        />
        <MenuRow
          icon={UserCog}
          label={t('guards:staff.title')}
          detail={t('staffHint')}
          onPress={() => navigation.navigate('Staff')}
        />
        <MenuRow
          icon={ScrollText}
          label={t('audit:title')}
          detail={t('auditHint')}
          onPress={() => navigation.navigate('AuditTrail')}
        />
      </View>
    </ScreenFrame>
  );
}

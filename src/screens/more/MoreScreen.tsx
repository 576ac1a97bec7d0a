import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/buttons/MenuRow';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import {
  BAR_OF_ROLE,
  TAB_ICONS,
  TABS_OF_ROLE,
} from '../../constants/staffTabs';

const OVERFLOW = TABS_OF_ROLE.admin.filter(
  tab => !BAR_OF_ROLE.admin.includes(tab),
);

/** The admin's tabs that do not fit in a phone's bar. */
export function MoreScreen() {
  const { t } = useTranslation('app');
  const navigation = useNavigation();
  return (
    <ScreenFrame header={<ScreenHeader title={t('tab.More')} />}>
      <View>
        {OVERFLOW.map(screen => (
          <MenuRow
            key={screen}
            icon={TAB_ICONS[screen]}
            label={t(`tab.${screen}`)}
            onPress={() => navigation.navigate('Tabs', { screen })}
          />
        ))}
      </View>
    </ScreenFrame>
  );
}

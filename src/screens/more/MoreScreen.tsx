import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { barOf, TAB_ICONS, tabsOf } from '../../constants/staffTabs';
import { useSession } from '../../hooks/useSession';

const OVERFLOW = tabsOf('admin').filter(tab => !barOf('admin').includes(tab));

/** The admin's tabs that do not fit in a phone's bar, and an unknown role's only tab. */
export function MoreScreen() {
  const { t } = useTranslation('app');
  const navigation = useNavigation();
  const { role } = useSession().member;
  return (
    <ScreenFrame header={<ScreenHeader title={t('tab.More')} />}>
      <View>
        {role === 'admin' ? (
          OVERFLOW.map(screen => (
            <MenuRow
              key={screen}
              icon={TAB_ICONS[screen]}
              label={t(`tab.${screen}`)}
              onPress={() => navigation.navigate('Tabs', { screen })}
            />
          ))
        ) : (
          <Notice title={t(`role.${role}`)} message={t('unknownRole')} />
        )}
      </View>
    </ScreenFrame>
  );
}

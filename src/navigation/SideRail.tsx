import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '../components/buttons/Tappable';
import { Avatar } from '../components/headers/Avatar';
import { Logo } from '../components/layout/Logo';
import { Row, Stack } from '../components/layout/Stack';
import { Txt } from '../components/text/Txt';
import { tabsOf, type StaffRole } from '../constants/staffTabs';
import { useSession } from '../hooks/useSession';
import { radius, space } from '../themes/metrics';
import { themedStyles } from '../themes/theme';
import { TabButton } from './TabButton';
import { useOpenTab } from './useOpenTab';

interface Props {
  role: StaffRole;
  stack: NavigationState;
}

/** It stands beside the whole stack, so that it stays while a form is open. */
export function SideRail({ role, stack }: Props) {
  const { t } = useTranslation(['app', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { member, agency } = useSession();
  const openTab = useOpenTab(stack);
  const tabs = tabsOf(role);
  const tabsRoute = stack.routes.find(route => route.name === 'Tabs');
  const current =
    (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? tabs[0];

  return (
    <View
      role="navigation"
      style={[styles.rail, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row style={styles.brand}>
        <Logo size={32} />
        <Stack grow>
          <Txt variant="label" numberOfLines={3}>
            {agency.name}
          </Txt>
        </Stack>
      </Row>
      <ScrollView>
        <Stack role="tablist" gap="xs">
          {tabs.map(screen => (
            <TabButton
              key={screen}
              tab={screen}
              place="rail"
              selected={screen === current}
              onPress={() => openTab(screen)}
            />
          ))}
        </Stack>
      </ScrollView>
      <Tappable
        onPress={() => navigation.navigate('Profile', undefined, { pop: true })}
        style={styles.profile}
      >
        <View role="img" aria-label={t('common:profile')}>
          <Avatar name={member.fullName} size={36} />
        </View>
        <Stack grow gap="xs">
          <Txt variant="caption" numberOfLines={1}>
            {member.fullName}
          </Txt>
          <Txt variant="caption" tone="muted">
            {t(`role.${role}`)}
          </Txt>
        </Stack>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  rail: {
    width: 216,
    paddingHorizontal: space.md,
    backgroundColor: colors.tabBar,
  },
  brand: { paddingHorizontal: space.xs, paddingVertical: space.lg },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    marginVertical: space.md,
    borderRadius: radius.card,
  },
}));

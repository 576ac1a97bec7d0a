import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { CrashBoundary } from '../components/feedback/CrashBoundary';
import type { TabParams } from '../constants/routes';
import { barOf, tabsOf, type StaffRole } from '../constants/staffTabs';
import { useSession } from '../hooks/useSession';
import { MoreScreen } from '../screens/more/MoreScreen';
import { GuardTabs } from './GuardTabs';
import { adminTabs } from './routes/admin';
import { commandTabs } from './routes/command';
import { timesheetTabs } from './routes/timesheets';
import { StaffTabBar } from './StaffTabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const screens = {
  ...commandTabs,
  ...timesheetTabs,
  ...adminTabs,
  More: MoreScreen,
};

/** A screen opened by its address has a tab beneath it, which need not load until it is seen. */
function OnceSeen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [wasSeen, setSeen] = useState(isFocused);
  if (isFocused && !wasSeen) {
    setSeen(true);
  }
  return wasSeen && children;
}

const screenLayout = ({ children }: PropsWithChildren) => (
  <OnceSeen>
    <CrashBoundary scope="screen">{children}</CrashBoundary>
  </OnceSeen>
);

function StaffTabs({ role }: { role: StaffRole }) {
  const { t } = useTranslation('app');
  const tabBar = useCallback(
    (props: BottomTabBarProps) => <StaffTabBar {...props} role={role} />,
    [role],
  );
  const names = [...new Set([...tabsOf(role), ...barOf(role)])];
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
    >
      {names.map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screens[name]}
          options={{ title: t(`tab.${name}`) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function RoleTabs() {
  const { role } = useSession().member;
  return role === 'guard' ? <GuardTabs /> : <StaffTabs role={role} />;
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { barOf, type StaffRole } from '../constants/staffTabs';
import { useIsWide } from '../hooks/useIsWide';
import { themedStyles } from '../themes/theme';
import { TabButton } from './TabButton';

export function StaffTabBar({
  role,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { role: StaffRole }) {
  const styles = useStyles();
  if (useIsWide()) {
    return null;
  }
  const tabs = barOf(role);
  const current = state.routes[state.index]?.name;
  const selected = tabs.find(tab => tab === current) ?? 'More';
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(tab => (
        <TabButton
          key={tab}
          tab={tab}
          place="bar"
          selected={tab === selected}
          onPress={() => navigation.navigate(tab)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
}));

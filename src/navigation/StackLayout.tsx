import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlagAlerts } from '../components/flags/FlagAlerts';
import { tabsOf } from '../constants/staffTabs';
import { useIsWide } from '../hooks/useIsWide';
import { SessionContext } from '../hooks/useSession';
import { CheckReminder } from './CheckReminder';
import { SideRail } from './SideRail';

export interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** What staff see beside and over every screen. */
export function StackLayout({ state, children }: StackLayoutProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const role = useContext(SessionContext)?.member.role;
  const isStaff = role !== undefined && role !== 'guard';
  return (
    <View style={styles.beside}>
      {isStaff && isWide && <SideRail role={role} stack={state} />}
      <View role="main" style={styles.screens}>
        {children}
        {role === 'guard' && <CheckReminder stack={state} />}
        {isStaff && tabsOf(role).includes('Flags') && (
          <FlagAlerts
            onOpen={flagId => navigation.navigate('FlagDetail', { flagId })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, minWidth: 0 },
});

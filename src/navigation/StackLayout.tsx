import type { NavigationState } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlagAlerts } from '../components/flags/FlagAlerts';
import { useIsWide } from '../hooks/useIsWide';
import { SessionContext } from '../hooks/useSession';
import { CheckReminder } from './CheckReminder';
import { openFlag } from './navigationRef';
import { SideRail } from './SideRail';

export interface StackLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

/** What staff see beside and over every screen. */
export function StackLayout({ state, children }: StackLayoutProps) {
  const isWide = useIsWide();
  const role = useContext(SessionContext)?.member.role;
  const isStaff = role !== undefined && role !== 'guard';
  return (
    <View style={styles.beside}>
      {isStaff && isWide && <SideRail role={role} stack={state} />}
      <View role="main" style={styles.screens}>
        {children}
        {role === 'guard' && <CheckReminder stack={state} />}
        {isStaff && <FlagAlerts onOpen={openFlag} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, minWidth: 0 },
});

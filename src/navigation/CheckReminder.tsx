import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import { CheckBar } from '../components/presence/CheckCall';
import { useObservable } from '../hooks/useObservable';
import { presenceStore } from '../services/presence/presenceChecks';

/** A tapped notification opens the app where it was left, so the check shows there too. */
export function CheckReminder({ stack }: { stack: NavigationState }) {
  const check = useObservable(presenceStore).unanswered;
  const top = stack.routes[stack.index];
  const screen =
    top?.name === 'Tabs'
      ? (getFocusedRouteNameFromRoute(top) ?? 'GuardHome')
      : top?.name;
  const showsItself = screen === 'GuardHome' || screen === 'BiometricCheck';
  return check && !showsItself && <CheckBar check={check} />;
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { RosterParams } from '../../constants/routes';

/** Leaves a form for the week in which it saved. */
export function useShowRoster() {
  const navigation = useNavigation();
  return (params: RosterParams) =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Roster', params }),
    );
}

import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { APP_SCHEME, INVITE_PATH, WEB_ROOT } from '../constants/links';
import type { StackParams, TabParams } from '../constants/routes';
import { config } from '../services/device/config';
import { stackRoutes } from './stackRoutes';

const tabPaths: Record<keyof TabParams, string> = {
  GuardHome: 'home',
  MyTimesheet: 'my-timesheet',
  LiveMap: 'live',
  Flags: 'flags',
  Roster: 'roster',
  Posts: 'posts',
  Timesheets: 'timesheets',
  Guards: 'guards',
  Settings: 'settings',
  More: 'more',
};

/** Every screen has an address: a deep link on a phone, a URL in a browser. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [APP_SCHEME, `${config.serverUrl}/${WEB_ROOT}`],
  config: {
    path: Platform.select({ web: WEB_ROOT }),
    // A screen opened by its address has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      SetUp: 'setup',
      AcceptInvite: INVITE_PATH,
      Tabs: { screens: tabPaths },
      ...Object.fromEntries(
        stackRoutes.map(([name, { path }]) => [name, path]),
      ),
    },
  },
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const top = state?.routes.at(-1);
    const tab = stackRoutes.find(([name]) => name === top?.name)?.[1].tab;
    return top && tab
      ? {
          index: 1,
          routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, top],
        }
      : state;
  },
};

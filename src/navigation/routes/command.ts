import { OPERATIONS, STAFF } from '@guard/core/schemas/role';
import { FlagDetailScreen } from '../../screens/flags/FlagDetailScreen';
import { FlagsScreen } from '../../screens/flags/FlagsScreen';
import { LiveMapScreen } from '../../screens/live/LiveMapScreen';
import { PostFormScreen } from '../../screens/posts/PostFormScreen';
import { PostsScreen } from '../../screens/posts/PostsScreen';
import { CopyWeeksScreen } from '../../screens/roster/CopyWeeksScreen';
import { FillWeekScreen } from '../../screens/roster/FillWeekScreen';
import { RosterScreen } from '../../screens/roster/RosterScreen';
import { ShiftFormScreen } from '../../screens/roster/ShiftFormScreen';
import { WatchScreen } from '../../screens/watch/WatchScreen';
import type { StackRoutes, TabScreens } from './types';

export const commandTabs = {
  LiveMap: LiveMapScreen,
  Flags: FlagsScreen,
  Roster: RosterScreen,
  Posts: PostsScreen,
} satisfies TabScreens;

export const commandRoutes = {
  FlagDetail: {
    component: FlagDetailScreen,
    path: 'flags/:flagId',
    roles: STAFF,
    tab: 'Flags',
  },
  Watch: {
    component: WatchScreen,
    path: 'watch',
    roles: OPERATIONS,
    tab: 'Flags',
  },
  PostForm: {
    component: PostFormScreen,
    path: 'post',
    roles: OPERATIONS,
    tab: 'Posts',
  },
  ShiftForm: {
    component: ShiftFormScreen,
    path: 'shift',
    roles: OPERATIONS,
    tab: 'Roster',
  },
  FillWeek: {
    component: FillWeekScreen,
    path: 'roster/fill',
    roles: OPERATIONS,
    tab: 'Roster',
  },
  CopyWeeks: {
    component: CopyWeeksScreen,
    path: 'roster/copy',
    roles: OPERATIONS,
    tab: 'Roster',
  },
} satisfies StackRoutes;

import { STAFF } from '@guard/core/schemas/role';
import { FlagDetailScreen } from '../../screens/flags/FlagDetailScreen';
import { FlagsScreen } from '../../screens/flags/FlagsScreen';
import type { StackRoutes, TabScreens } from './types';

export const commandTabs = { Flags: FlagsScreen } satisfies TabScreens;

export const commandRoutes = {
  FlagDetail: {
    component: FlagDetailScreen,
    path: 'flags/:flagId',
    roles: STAFF,
  },
} satisfies StackRoutes;

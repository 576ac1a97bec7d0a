import type { Role } from '@guard/core/schemas/role';
import type { ComponentType } from 'react';
import type {
  ScreenProps,
  StackParams,
  TabParams,
} from '../../constants/routes';

/** The signed-in screens of one area that open above the tabs. */
export type StackRoutes = {
  [Name in keyof StackParams]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Under `/app/`. Params that it does not name go in the query. */
    path: string;
    roles: readonly Role[] | 'any';
    /** The tab that lies beneath it when it is opened by its address. */
    tab?: keyof TabParams;
  };
};

/** One area's tabs. A tab reads its params with `useRoute`. */
export type TabScreens = { [Name in keyof TabParams]?: ComponentType };

import type { AppProcess } from '../system/appProcess';
import { partial } from './stubs';

const createSynchronizable = (value: unknown) =>
  partial({
    __synchronizableRef: true,
    getBlocking: () => value,
    getDirty: () => value,
  });

/** Enough for Reanimated to load. No worklet runs, so nothing moves. */
export const animationModules = ({ world }: AppProcess) => ({
  WorkletsModule: partial({
    installTurboModule() {
      world.__workletsModuleProxy = partial({ createSynchronizable }, () => ({
        __serializableRef: true,
      }));
      return true;
    },
  }),
  ReanimatedModule: partial({
    installTurboModule() {
      world.__reanimatedModuleProxy = partial({ getSettledUpdates: () => [] });
      return true;
    },
  }),
});

import { createContext } from 'node:vm';
import { createClock } from '@sinonjs/fake-timers';
import type { Device } from './device';

export interface Launch {
  now: number;
  onScreen: boolean;
  link?: string;
}

/** One run of the app: an empty JavaScript world, and what the system knows of it. */
export function createAppProcess(device: Device, launch: Launch) {
  const world = createContext();
  const pending = new Set<Promise<unknown>>();
  const tasks = new Map<number, () => void>();
  const errors: unknown[] = [];
  const fail = (error: unknown) => void errors.push(error);
  let lastTaskId = 0;

  return {
    device,
    world,
    clock: createClock(launch.now, Infinity),
    link: launch.link ?? null,
    onScreen: launch.onScreen,
    splashShown: true,
    watching: false,
    /** The notice of Android's foreground service. */
    serviceId: null as string | null,
    errors,
    fail,
    /** Real work, during which the phone's time stands still. */
    pending,
    waitFor(work: Promise<unknown>) {
      const done = work.catch(fail).finally(() => pending.delete(done));
      pending.add(done);
    },
    emit(event: string, body: unknown) {
      world.__rctDeviceEventEmitter.emit(event, body);
    },
    hasHeadlessTask: () => tasks.size > 0,
    startHeadlessTask(key: string, data: object, onFinished = () => {}) {
      tasks.set(++lastTaskId, onFinished);
      world.RN$AppRegistry.startHeadlessTask(lastTaskId, key, data);
    },
    finishHeadlessTask(id: number) {
      tasks.get(id)?.();
      tasks.delete(id);
    },
  };
}
export type AppProcess = ReturnType<typeof createAppProcess>;

import { version } from 'react-native-nitro-modules/package.json';
import { sampleSelfie } from '../../../../server/demo/sampleSelfie';
import type { AppProcess } from '../system/appProcess';
import { answer, ignore, partial } from './stubs';

const subscribe = () => ({ remove: ignore });

function storageFactory({ device: { files } }: AppProcess) {
  function createMMKV({ id }: { id: string }) {
    const file = files.get(id) ?? new Map<string, string>();
    files.set(id, file);
    return partial({
      getString: (key: string) => file.get(key),
      set: (key: string, value: string) => file.set(key, value),
      remove: (key: string) => file.delete(key),
      getAllKeys: () => [...file.keys()],
      clearAll: () => file.clear(),
    });
  }
  return { createMMKV };
}

const imageOf = (width: number, height: number): object => ({
  width,
  height,
  resizeAsync: async (...size: [number, number]) => imageOf(...size),
  toEncodedImageDataAsync: async () => ({
    buffer: Uint8Array.from(Buffer.from(sampleSelfie(), 'base64')).buffer,
  }),
});

function cameraFactory({ clock }: AppProcess) {
  async function createCameraSession() {
    const listeners = new Set<() => void>();
    const session = {
      configure: answer([partial({ configure: answer() }, subscribe)]),
      addOnStartedListener(listener: () => void) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      start: async () =>
        void clock.setTimeout(() => listeners.forEach(tell => tell()), 300),
      stop: answer(),
    };
    return partial(session, subscribe);
  }
  const photo = { toImageAsync: answer(imageOf(768, 1024)), dispose: ignore };
  return {
    cameraPermissionStatus: 'authorized',
    createCameraSession,
    createDeviceFactory: answer(partial({ cameraDevices: [] }, subscribe)),
    createOrientationManager: () => partial({ currentOrientation: 'up' }),
    createPreviewOutput: () => ({}),
    createPhotoOutput: () => ({ capturePhoto: answer(photo) }),
  };
}

/** MMKV and the camera reach their native halves through Nitro. */
export function nitroModules(app: AppProcess) {
  const factories: Record<string, object> = {
    MMKVFactory: storageFactory(app),
    CameraFactory: cameraFactory(app),
  };
  function install() {
    app.world.NitroModulesProxy = partial({
      version,
      box: (boxed: object) => ({ unbox: () => boxed }),
      createHybridObject: (name: string) => partial(factories[name]),
    });
  }
  return { NitroModules: { install } };
}

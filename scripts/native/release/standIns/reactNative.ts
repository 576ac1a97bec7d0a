import type { AppProcess } from '../system/appProcess';
import { answer, partial, withConstants } from './stubs';

export const WINDOW = { x: 0, y: 0, width: 360, height: 740 };

/** The adapters log a failed native call as a warning, so those count too. */
const WARNING_LEVEL = 2;

/** React Native and the libraries do without these when they are missing. */
const ABSENT =
  /^(Native(Performance|IntersectionObserver|MutationObserver|ViewTransition)|BlobModule$|UIManager$|Expo|DevSettings|RNEdgeToEdge|__esModule)/;

export const appStateOf = ({ onScreen }: AppProcess) => ({
  app_state: onScreen ? 'active' : 'background',
});

function coreModules(app: AppProcess) {
  const size = { ...WINDOW, scale: 1, fontScale: 1, densityDpi: 160 };
  const linking = partial({ getInitialURL: answer(app.link) });
  return {
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 34,
      osVersion: '18.0',
    }),
    DeviceInfo: withConstants({ Dimensions: { window: size, screen: size } }),
    SourceCode: withConstants({ scriptURL: 'assets://index.bundle' }),
    SettingsManager: withConstants({ settings: {} }),
    StatusBarManager: withConstants({
      HEIGHT: 24,
      DEFAULT_BACKGROUND_COLOR: 0,
    }),
    AppState: withConstants({ initialAppState: appStateOf(app).app_state }),
    IntentAndroid: linking,
    LinkingManager: linking,
    HeadlessJsTaskSupport: { notifyTaskFinished: app.finishHeadlessTask },
    ExceptionsManager: partial({
      reportException: ({ message }: { message: string }) => app.fail(message),
    }),
    NativeMicrotasksCxx: {
      queueMicrotask: (job: () => void) =>
        void Promise.resolve().then(job).catch(app.fail),
    },
  };
}

/** What Hermes and React Native's host put in place before a bundle runs. */
export function runtimeGlobals(app: AppProcess, libraries: object) {
  const { clock } = app;
  const modules: Record<string, object> = { ...coreModules(app), ...libraries };
  return {
    HermesInternal: { hasPromise: () => true },
    atob,
    btoa,
    TextEncoder,
    Date: clock.Date,
    nativePerformanceNow: () => clock.performance.now(),
    setTimeout: clock.setTimeout,
    clearTimeout: clock.clearTimeout,
    setInterval: clock.setInterval,
    clearInterval: clock.clearInterval,
    requestAnimationFrame: clock.requestAnimationFrame,
    cancelAnimationFrame: clock.cancelAnimationFrame,
    nativeLoggingHook: (message: string, level: number) =>
      level >= WARNING_LEVEL && app.fail(message),
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: new Proxy(modules, {
      get: (known, name) =>
        typeof name === 'symbol' || ABSENT.test(name)
          ? undefined
          : (known[name] ??= withConstants({})),
    }),
  };
}

import type { LatLng } from '@guard/core/geofence/aor';
import { DAY } from '@guard/core/time/units';
import type { Notification } from '@notifee/react-native';
import type { BiometricResult } from '../../services/device/biometrics';
import type {
  Grant,
  PermissionName,
} from '../../services/device/systemPermissions';

type Radio =
  | 'online'
  | 'airplane'
  /** Connected, but nothing passes, so each request runs into its timeout. */
  | 'dead_wifi'
  /** Every request gets a 200 and a sign-in page. */
  | 'portal'
  /** Requests reach the server, and their replies are lost. */
  | 'replies_lost';

interface SentRequest {
  path: string;
  body: any;
  timeout?: number;
}

const factorySettings = () => ({
  os: 'ios' as 'ios' | 'android',
  /** Android's. */
  apiLevel: 34,
  brand: 'Apple',
  deviceId: 'test-phone',
  /** A fraction, or -1 for unknown. */
  battery: 0.8,
  batterySaver: false,
  /** A fraction. Android's -1 follows the system. */
  brightness: 0.2,
  /** Added to `performance.now()` to give the time since the phone was switched on. */
  uptimeOffset: 3 * DAY,
  appState: 'active' as 'active' | 'inactive' | 'background',
  radio: 'online' as Radio,
  /** Answers in the server's place when it returns a reply, as a proxy would. */
  intercept: null as
    | null
    | ((request: SentRequest) => { status: number; body: object } | undefined),
  /** Changes the server's JSON replies on their way, as a reviver does. */
  rewriteReply: null as null | ((key: string, value: any) => unknown),

  /** Null gives no fix. */
  position: null as LatLng | null,
  accuracyM: 8,
  mocked: false,
  locationOn: true,
  /** Dates each fix, from the phone's clock. */
  dateFix: (phoneNow: number) => phoneNow,
  /** The running watch has died without a word; a new one works. */
  watchStuck: false,

  permissions: {
    location: 'granted',
    backgroundLocation: 'granted',
    camera: 'granted',
    notifications: 'granted',
  } as Record<PermissionName, Grant>,
  approximateOnly: false,
  /** What the guard answers when asked; `granted` where left out. */
  answers: {} as Partial<Record<PermissionName, Grant | 'approximate'>>,
  batteryLimited: false,
  /** As when the guard leaves the app just as the service starts. */
  refusesService: false,
  biometric: 'passed' as BiometricResult,
  diskFull: false,
  /** Called before each write to or removal from storage. */
  beforeWrite: () => {},
});

/** What the app did to the phone. */
const emptyRecords = () => ({
  requests: [] as SentRequest[],
  inFlight: 0,
  watching: false,
  watchesStarted: 0,
  asked: [] as PermissionName[],
  settingsOpened: [] as string[],
  biometricPrompts: 0,
  vibrations: 0,
  serviceStarts: 0,
  /** Set it to null to have the system stop the service. */
  foregroundService: null as Notification | null,
  displayed: new Map<string, Notification>(),
  scheduled: new Map<string, { notification: Notification; at: number }>(),
  files: new Map<string, Map<string, string>>(),
  storageReads: 0,
  keychain: new Map<string, string>(),
});

export type PhoneSettings = ReturnType<typeof factorySettings>;
type Listener = (changed: Partial<PhoneSettings>) => void;

function createPhone() {
  const listeners = new Set<Listener>();
  const phone = {
    ...factorySettings(),
    ...emptyRecords(),
    processId: 0,
    /** Runs the app's background handler, as Android does for a notice that it shows. */
    tellDelivered(_notification: Notification) {},

    /** Changes the hardware, and fires the events that a phone would. */
    set(change: Partial<PhoneSettings>) {
      Object.assign(phone, change);
      [...listeners].forEach(listener => listener(change));
    },
    onChange(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** The notification tray, with the scheduled ones whose time has come. */
    tray() {
      for (const [id, { notification, at }] of phone.scheduled) {
        if (at <= Date.now()) {
          phone.scheduled.delete(id);
          phone.displayed.set(id, notification);
        }
      }
      return [...phone.displayed.values()].map(({ title, body }) => ({
        title,
        body,
      }));
    },
    /** Cuts off the loaded modules. Reset Jest's modules to start the app again. */
    kill() {
      phone.processId++;
      phone.watching = false;
      phone.foregroundService = null;
      listeners.clear();
    },
    /** A new phone. Loaded modules keep running, and see empty storage. */
    reset() {
      const { inFlight, watching } = phone;
      Object.assign(phone, factorySettings(), emptyRecords(), {
        inFlight,
        watching,
      });
    },
  };
  return phone;
}

const shared = globalThis as { fakePhone?: ReturnType<typeof createPhone> };

/** The hardware behind the faked libraries. It outlives `jest.resetModules`. */
export const fakePhone = (shared.fakePhone ??= createPhone());

const processId = fakePhone.processId;

/** False for modules that were loaded before the last kill. */
export const isAlive = () => processId === fakePhone.processId;

/** What a killed process gets from a call that it would have waited for. */
export const never = () => new Promise<never>(() => {});

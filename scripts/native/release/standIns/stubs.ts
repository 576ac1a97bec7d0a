/** JavaScript itself asks for these, to learn what kind of object it has. */
const PROBES = ['then', 'toJSON', '__esModule'];

export const ignore = () => {};

export const answer =
  <Value>(value?: Value) =>
  async () =>
    value;

/** For what has no bearing on attendance: any method that is not given is `otherwise`. */
export const partial = (given: object = {}, otherwise: unknown = ignore) =>
  new Proxy(given, {
    get: (target, key) =>
      key in target || typeof key === 'symbol' || PROBES.includes(key)
        ? Reflect.get(target, key)
        : otherwise,
  });

export const withConstants = (constants: object, methods: object = {}) =>
  partial({ getConstants: () => constants, ...constants, ...methods });

export const EMITTER = { addListener: ignore, removeListeners: ignore };

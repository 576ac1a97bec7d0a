import type { Secrets } from './keyValueStore';

const keyOf = (name: string) => `secret/${name}`;

/** Per tab, so closing it on a shared office computer signs the member out. */
export const secrets: Secrets = {
  read: async name => sessionStorage.getItem(keyOf(name)) ?? undefined,
  write: async (name, value) => sessionStorage.setItem(keyOf(name), value),
  remove: async name => sessionStorage.removeItem(keyOf(name)),
};

import { phoneFormat } from '@guard/core/storage/storedFormat';
import type { z } from 'zod';
import { storage } from '../device/storage';
import { createObservable } from '../observable';
import { storedValue } from '../storage/storedValue';
import { session } from './session';

/** A member's choice on this device. It outlasts a reload, but not a sign-out. */
export function rememberedChoice<Value>(
  key: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
) {
  const stored = storedValue(storage.cache, key, phoneFormat(schema));
  const changes = createObservable({});
  let held: { memberId?: string; value: Value } = { value: initial };

  return {
    subscribe: changes.subscribe,
    get() {
      const memberId = session.get()?.member.id;
      if (memberId !== held.memberId) {
        const value = memberId ? stored.read() : undefined;
        held = { memberId, value: value ?? initial };
      }
      return held.value;
    },
    set(value: Value) {
      held = { memberId: session.get()?.member.id, value };
      try {
        stored.write(value);
      } catch {
        // On a full phone the choice lasts until the app closes.
      }
      changes.set({});
    },
  };
}

import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import { createObservable, type Observable } from '../observable';
import { persistentStore } from '../storage/persistentStore';
import { recordPrivacyAcknowledged } from '../account/account';
import { session } from '../session/session';
import { storedValue } from '../storage/storedValue';

const state = createObservable({ acknowledged: false });

/** Whether the signed-in member has acknowledged the privacy notice. */
export const privacyStore: Observable<{ acknowledged: boolean }> = state;

const unsentFormat = phoneFormat(z.literal(true));
const unsentFor = (memberId: string) =>
  storedValue(persistentStore, `privacy/${memberId}`, unsentFormat);

function publish() {
  const member = session.get()?.member;
  const acknowledged = Boolean(
    member && (member.privacyAcknowledgedAt ?? unsentFor(member.id).read()),
  );
  if (acknowledged !== state.get().acknowledged) {
    state.set({ acknowledged });
  }
}

/** Does nothing unless an acknowledgement is waiting; with no signal, it waits on. */
export async function sendAcknowledgement() {
  const member = session.get()?.member;
  const unsent = member && unsentFor(member.id);
  if (unsent?.read()) {
    await recordPrivacyAcknowledged().then(unsent.remove, () => {});
  }
}

/** Takes effect at once, so that a guard with no signal can go on to clock in. */
export function acknowledgePrivacy() {
  const member = session.get()?.member;
  if (member) {
    unsentFor(member.id).write(true);
    publish();
    void sendAcknowledgement();
  }
}

export function startPrivacy() {
  session.subscribe(publish);
  publish();
}

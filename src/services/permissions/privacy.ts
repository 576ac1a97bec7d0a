import { PRIVACY_NOTICE_VERSION } from '@guard/core/schemas/member';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import { createObservable, type Observable } from '../observable';
import { persistentStore } from '../storage/persistentStore';
import { recordPrivacyAcknowledged } from '../account/account';
import { session } from '../session/session';
import { storedValue } from '../storage/storedValue';

const state = createObservable({ acknowledged: false });

/** Whether the signed-in member has acknowledged the privacy notice as it now reads. */
export const privacyStore: Observable<{ acknowledged: boolean }> = state;

/** The version of the notice that was acknowledged. */
const unsentFormat = phoneFormat(z.literal(true)).upgradedTo(z.int(), () => 1);
const unsentFor = (memberId: string) =>
  storedValue(persistentStore, `privacy/${memberId}`, unsentFormat);

function publish() {
  const member = session.get()?.member;
  const versions = [
    member?.privacyNoticeVersion,
    member && unsentFor(member.id).read(),
  ];
  const acknowledged = versions.some(
    (version = 0) => version >= PRIVACY_NOTICE_VERSION,
  );
  if (acknowledged !== state.get().acknowledged) {
    state.set({ acknowledged });
  }
}

/** Does nothing unless an acknowledgement is waiting; with no signal, it waits on. */
export async function sendAcknowledgement() {
  const member = session.get()?.member;
  const unsent = member && unsentFor(member.id);
  const version = unsent?.read();
  if (unsent && version) {
    await recordPrivacyAcknowledged(version).then(
      () => unsent.read() === version && unsent.remove(),
      () => {},
    );
  }
}

/** Takes effect at once, so that a guard with no signal can go on to clock in. */
export function acknowledgePrivacy() {
  const member = session.get()?.member;
  if (member) {
    unsentFor(member.id).write(PRIVACY_NOTICE_VERSION);
    publish();
    void sendAcknowledgement();
  }
}

export function startPrivacy() {
  session.subscribe(publish);
  publish();
}

import type { Agency } from '@guard/core/schemas/agency';
import type { Member } from '@guard/core/schemas/member';
import { sessionSchema, type Session } from '@guard/core/schemas/session';
import { tolerant } from '@guard/core/schemas/tolerant';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import { trustedNow } from '../clock/trustedTime';
import { secrets } from '../device/secrets';
import { storage } from '../device/storage';
import { createObservable, type Observable } from '../observable';
import { storedValue } from '../storage/storedValue';

const signedInSchema = sessionSchema.pick({ member: true, agency: true });
export type SignedIn = z.infer<typeof signedInSchema>;

const tokensSchema = sessionSchema
  .pick({ accessToken: true, refreshToken: true })
  .extend({ memberId: z.string(), receivedAt: z.number() });
export type Tokens = z.infer<typeof tokensSchema>;

const tokensFormat = phoneFormat(tokensSchema);
const signedInFormat = phoneFormat(tolerant(signedInSchema));
const storedSession = storedValue(storage.cache, 'session', signedInFormat);

const state = createObservable<SignedIn | null>(null);
let tokens: Tokens | undefined;
let expired = false;

/** Who is signed in, or null. It needs no network, also after a restart. */
export const session: Observable<SignedIn | null> = state;

export const currentTokens = () => tokens;

/** Whether the server, rather than the member, ended the last session. */
export const sessionExpired = () => expired;

/** A full phone must not stop a guard: the session then lasts until the app closes. */
const warnNotStored = (error: unknown) =>
  console.warn('The session could not be stored.', error);

function publish(next: SignedIn) {
  // Each refresh repeats the member, and most change nothing worth a redraw.
  if (JSON.stringify(next) === JSON.stringify(state.get())) {
    return;
  }
  try {
    storedSession.write(next);
  } catch (error) {
    warnNotStored(error);
  }
  state.set(next);
}

/** Call once storage is unlocked. */
export async function restoreSession() {
  const saved = tokensFormat.tryRead(await secrets.read('tokens'));
  const signedIn = storedSession.read();
  // An iPhone's keychain outlives a reinstall, so tokens alone prove nothing.
  const intact = signedIn && saved?.memberId === signedIn.member.id;
  tokens = intact ? saved : undefined;
  state.set(intact ? signedIn : null);
}

/** Takes up the reply to a sign-in or a refresh. */
export async function beginSession(reply: Session) {
  const { accessToken, refreshToken, member, agency } = reply;
  if (state.get()?.member.id !== member.id) {
    state.set(null);
    storage.cache.clearAll();
  }
  tokens = {
    accessToken,
    refreshToken,
    memberId: member.id,
    receivedAt: trustedNow(),
  };
  expired = false;
  publish({ member, agency });
  await secrets
    .write('tokens', tokensFormat.write(tokens))
    .catch(warnNotStored);
}

/** Forgets the member and all that was cached for them. The outbox stays. */
export async function endSession(reason: 'signed_out' | 'expired') {
  tokens = undefined;
  expired = reason === 'expired';
  state.set(null);
  storage.cache.clearAll();
  await secrets.remove('tokens').catch(warnNotStored);
}

export function updateMember(member: Member) {
  const signedIn = state.get();
  if (signedIn?.member.id === member.id) {
    publish({ ...signedIn, member });
  }
}

export function updateAgency(agency: Agency) {
  const signedIn = state.get();
  if (signedIn?.agency.id === agency.id) {
    publish({ ...signedIn, agency });
  }
}

import { agencyCalls } from '@guard/core/api/agency';
import { authCalls } from '@guard/core/api/auth';
import type { Session } from '@guard/core/schemas/session';
import { callApi } from '../api/callApi';
import { reportedRole } from '../api/send';
import {
  beginSession,
  currentTokens,
  endSession,
  session,
  updateAgency,
  updateMember,
  type Tokens,
} from '../session/session';

/** With no signal, the server's copy of the sign-in runs out by itself. */
function revoke(tokens: Tokens | undefined) {
  if (tokens) {
    const { refreshToken } = tokens;
    callApi(authCalls.signOut, { body: { refreshToken } }).catch(() => {});
  }
}

/** Takes any call that answers with a session. It replaces whoever was signed in. */
export async function signInWith(reply: Promise<Session>) {
  const granted = await reply;
  revoke(currentTokens());
  await beginSession(granted);
}

export async function signOut() {
  revoke(currentTokens());
  await endSession('signed_out');
}

/** Catches up with a changed role, name or setting. With no signal, the stored ones stand. */
export async function syncSession() {
  await Promise.allSettled([
    callApi(authCalls.me, {}).then(updateMember),
    callApi(agencyCalls.get, {}).then(updateAgency),
  ]);
}

/** Takes up a new role at the first reply that tells of it. */
export function followRole() {
  let isSyncing = false;
  reportedRole.subscribe(() => {
    const { role } = reportedRole.get();
    if (role && role !== session.get()?.member.role && !isSyncing) {
      isSyncing = true;
      void syncSession().then(() => (isSyncing = false));
    }
  });
}

export const recordPrivacyAcknowledged = (version: number) =>
  callApi(authCalls.acknowledgePrivacy, { query: { version } }).then(
    updateMember,
  );

import { agencyCalls } from '@guard/core/api/agency';
import { authCalls } from '@guard/core/api/auth';
import { callApi } from '../api/callApi';
import {
  currentTokens,
  endSession,
  updateAgency,
  updateMember,
} from './session';

/** Works with no signal too; the server's copy of the sign-in then runs out by itself. */
export async function signOut() {
  const refreshToken = currentTokens()?.refreshToken;
  await endSession('signed_out');
  if (refreshToken) {
    callApi(authCalls.signOut, { body: { refreshToken } }).catch(() => {});
  }
}

/** Catches up with a changed role, name or setting. With no signal, the stored ones stand. */
export async function syncSession() {
  await Promise.allSettled([
    callApi(authCalls.me, {}).then(updateMember),
    callApi(agencyCalls.get, {}).then(updateAgency),
  ]);
}

export const acknowledgePrivacy = () =>
  callApi(authCalls.acknowledgePrivacy, {}).then(updateMember);

import { healthCalls } from '@guard/core/api/health';
import { callApi } from './callApi';
import { isClockVerified } from '../clock/trustedTime';

/** Asks for the server's smallest reply, for the time that it carries. */
export async function checkClock(timeoutMs?: number) {
  if (!isClockVerified()) {
    await callApi(healthCalls.reachable, {}, { timeoutMs }).catch(() => {});
  }
}

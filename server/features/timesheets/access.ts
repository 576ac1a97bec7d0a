import type { Caller } from '../../platform/http/caller';
import { notFound } from '../../platform/http/errors';

/** Whose records a request is about. A guard's are always their own. */
export function memberInView(caller: Caller, memberId: string | undefined) {
  if (caller.role !== 'guard') {
    return memberId;
  }
  if (memberId && memberId !== caller.memberId) {
    throw notFound('guard');
  }
  return caller.memberId;
}

import type { Db } from '../db/tables';
import { followSettings } from '../periods/followSettings';
import { loadBook } from '../periods/periodAccess';
import { markStale, markStaleAtPosts } from './pricing/staleness';

// Call these in the job that makes the change, after it. Locked periods are left alone.

/** A guard's name, employee number, rate or rest day. */
export const guardChanged = (tx: Db, agencyId: string, memberId: string) =>
  markStale(tx, agencyId, [memberId]);

/** A post's name or client. */
export const postChanged = async (tx: Db, agencyId: string, postId: string) =>
  markStaleAtPosts(tx, (await loadBook(tx, agencyId)).storedOpen, [postId]);

/** Any setting, and also once when the agency is created. */
export const agencyChanged = followSettings;

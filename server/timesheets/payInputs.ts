import type { Db } from '../db/tables';

export async function guardChanged(
  _tx: Db,
  _agencyId: string,
  _memberId: string,
) {}

export async function postChanged(
  _tx: Db,
  _agencyId: string,
  _postId: string,
) {}

export async function agencyChanged(_tx: Db, _agencyId: string) {}

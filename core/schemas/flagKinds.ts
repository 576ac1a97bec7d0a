export const FLAG_KINDS = [
  'aor_breach',
  'stale_location',
  'missed_clock_in',
  'missed_clock_out',
  'mock_location',
  'weak_location',
  'probably_away',
  'missed_check',
  'shared_device',
  'face_mismatch',
  'new_device',
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

export type DeductingKind = 'aor_breach' | 'stale_location';

export const deducts = (kind: FlagKind): kind is DeductingKind =>
  kind === 'aor_breach' || kind === 'stale_location';

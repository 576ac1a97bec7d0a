import type { Tone } from '../../themes/colors';

export const STATES_WORST_FIRST = [
  'outside',
  'not_clocked_in',
  'stale',
  'on_post',
] as const;

export type GuardState = (typeof STATES_WORST_FIRST)[number];

/** 0 for the worst state. */
export const stateRank = (state: GuardState) =>
  STATES_WORST_FIRST.indexOf(state);

export const stateTones: Record<GuardState, Tone> = {
  on_post: 'good',
  outside: 'bad',
  stale: 'neutral',
  not_clocked_in: 'neutral',
};

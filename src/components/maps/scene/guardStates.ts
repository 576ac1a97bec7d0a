import type { LiveState } from '@guard/core/schemas/live';
import type { Tone } from '../../../themes/colors';

const STATES_WORST_FIRST: readonly LiveState[] = [
  'outside',
  'stale',
  'not_clocked_in',
  'on_post',
];

/** 0 for the worst state. */
export const stateRank = (state: LiveState) =>
  STATES_WORST_FIRST.indexOf(state);

export const stateTones: Record<LiveState, Tone> = {
  on_post: 'good',
  outside: 'bad',
  stale: 'neutral',
  not_clocked_in: 'neutral',
};

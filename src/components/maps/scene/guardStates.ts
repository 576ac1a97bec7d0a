import type { LiveState } from '@guard/core/schemas/live';
import { withFallback } from '@guard/core/schemas/tolerant';
import type { Tone } from '../../../themes/colors';

/** 0 for the worst state. */
export const stateRank = withFallback<LiveState, number>(
  { outside: 0, stale: 1, not_clocked_in: 2, on_post: 4 },
  3,
);

export const stateTone = (state: LiveState): Tone =>
  state === 'on_post' ? 'good' : state === 'outside' ? 'bad' : 'neutral';

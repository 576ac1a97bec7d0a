import { proximityOf } from '@guard/core/judge/judgedPing';
import type { LiveGuard } from '@guard/core/schemas/live';

/** The guard's latest ping, if their state rests on one too weak for a verdict. */
export const weakPingOf = ({ lastPing }: LiveGuard) =>
  lastPing?.verdict === 'unknown'
    ? { ...lastPing, proximity: proximityOf(lastPing) }
    : null;

/** On post by the rules, though the latest ping is far from it. */
export const mayBeAway = (guard: LiveGuard) =>
  guard.state === 'on_post' && weakPingOf(guard)?.proximity === 'far';

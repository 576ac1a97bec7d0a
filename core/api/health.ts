import { z } from 'zod';
import type { Call } from './call';

export const healthCalls = {
  health: {
    method: 'GET',
    path: '/health',
    summary:
      'Answers 200 when the server is ready, and 503 without its database or on a full disk',
    access: 'anyone',
    reply: z.object({ status: z.literal('ok'), demo: z.boolean() }),
  },
  reachable: {
    method: 'GET',
    path: '/reachable',
    summary: "The smallest reply, for a phone's connectivity check",
    access: 'anyone',
    reply: z.void(),
    status: 204,
  },
} as const satisfies Record<string, Call>;

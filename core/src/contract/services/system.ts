import { z } from 'zod';
import { instant } from '../common/fields';
import { defineRoutes } from '../common/route';

export const MAX_BODY_BYTES = 64_000;
export const MAX_IDEMPOTENCY_KEY_LENGTH = 128;

export const systemRoutes = defineRoutes('system', {
  health: {
    method: 'GET',
    path: '/health',
    summary:
      'Answers 200 once the server is ready, and 503 while it cannot save data',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  ping: {
    method: 'GET',
    path: '/ping',
    summary: "An empty answer for a phone's reachability check; takes HEAD too",
    access: 'public',
  },
  contact: {
    method: 'GET',
    path: '/contact',
    summary: "The market's phone number, if one is set",
    access: 'public',
    response: z.object({ phone: z.string().nullable() }),
  },
  time: {
    method: 'GET',
    path: '/time',
    summary: "The market's clock",
    access: 'public',
    response: z.object({ serverTime: instant }),
  },
});

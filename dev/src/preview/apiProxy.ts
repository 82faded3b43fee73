import type { Agent } from 'node:http';
import { allRoutes } from '@kwian/core/contract/routes';
import type { ProxyOptions } from 'vite';

/** Puts the API and its socket on the preview's own origin, as the server allows no other. */
export function apiProxy(
  target: string,
  agent?: Agent,
): Record<string, ProxyOptions> {
  const roots = new Set(allRoutes.map(route => route.path.split('/')[1]));
  return {
    [`^/(${[...roots].join('|')})([/?]|$)`]: { target, agent },
    '/socket.io': { target, ws: true },
  };
}

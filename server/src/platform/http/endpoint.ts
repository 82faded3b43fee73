import type { Express } from 'express';
import type { CommandContext } from '../context';
import type { Sockets } from '../realtime/sockets';
import { createListener, drain, listen } from './listener';
import { Metrics } from './metrics';

export interface Endpoint {
  /** Returns the base URL. */
  start(): Promise<string>;
  /** Lets the work under way finish first. */
  stop(): Promise<void>;
}

/** The ports of one process: its routes and sockets, and its metrics if they are asked for. */
export function createEndpoint(
  { settings, log }: Pick<CommandContext, 'settings' | 'log'>,
  sockets: Sockets,
  createRoutes: (metrics: Metrics | undefined) => Express,
): Endpoint {
  const { HOST, PORT, METRICS_PORT } = settings;
  const metrics =
    METRICS_PORT === undefined ? undefined : new Metrics(METRICS_PORT, sockets);
  const listener = createListener(createRoutes(metrics), settings);
  sockets.attach(listener);

  return {
    async start() {
      const metricsUrl = await metrics?.listen();
      const url = await listen(listener, HOST, PORT);
      log.info({ url, metricsUrl }, 'listening');
      return url;
    },
    async stop() {
      await Promise.all([drain(listener), sockets.close(), metrics?.close()]);
    },
  };
}

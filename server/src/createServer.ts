import { signingKey } from './auth/signingKey';
import { Tokens } from './auth/tokens';
import { allHandlers } from './handlers';
import { createApi } from './http/api';
import { createListener, drain, listen } from './http/listener';
import { RateLimiter } from './http/rateLimiter';
import { JobRunner } from './jobs/jobRunner';
import type { Market } from './market';
import { admissionTo } from './realtime/admission';
import { Publisher } from './realtime/publisher';
import { createSockets } from './realtime/sockets';
import { serveWatchers } from './realtime/watchers';
import { stockStarterCatalogue } from './symbols/starterCatalogue';
import { Metrics } from './system/metrics';
import { allJobs } from './timetable';

export type ServerParts = Pick<
  Market,
  'store' | 'clock' | 'mailer' | 'settings' | 'log'
>;

export interface MarketServer {
  readonly market: Market;
  readonly jobs: JobRunner;
  /** Catches up on whatever fell due, then listens. Returns the base URL. */
  start(): Promise<string>;
  /** Finishes the requests and jobs under way. The store stays open for its owner. */
  stop(): Promise<void>;
}

export function createServer(parts: ServerParts): MarketServer {
  const { store, clock, settings, log } = parts;
  const sockets = createSockets();
  const limiter = new RateLimiter(settings.RATE_LIMIT_SCALE);
  const tokens = new Tokens(store, clock, signingKey(settings));
  const publisher = new Publisher(store, sockets, Boolean(settings.REDIS_URL));
  const market: Market = { ...parts, limiter, tokens, publisher };
  const jobs = new JobRunner(market, allJobs);
  const metrics =
    settings.METRICS_PORT === undefined
      ? undefined
      : new Metrics(settings.METRICS_PORT, sockets);

  const api = createApi(market, allHandlers, metrics);
  const listener = createListener(api, settings);
  sockets.attach(listener);
  serveWatchers(sockets, { admission: admissionTo(market), limiter, log });

  return {
    market,
    jobs,
    async start() {
      stockStarterCatalogue(market);
      await jobs.runAll();
      const metricsUrl = await metrics?.listen();
      const url = await listen(listener, settings.HOST, settings.PORT);
      jobs.start();
      log.info({ url, metricsUrl }, 'listening');
      return url;
    },
    async stop() {
      await jobs.stop();
      publisher.flush();
      await Promise.all([drain(listener), sockets.close(), metrics?.close()]);
      limiter.close();
    },
  };
}

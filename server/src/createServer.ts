import { signingKey } from './access/signingKey';
import { Tokens } from './access/tokens';
import { allHandlers } from './handlers';
import { createApi } from './http/api';
import { createEndpoint, type Endpoint } from './http/endpoint';
import { RateLimiter } from './access/rateLimiter';
import { JobRunner } from './jobs/jobRunner';
import type { Market } from './market';
import { admissionTo } from './watchers/admission';
import { Publisher } from './realtime/publisher';
import { createSockets, ownOutlet } from './realtime/sockets';
import { serveWatchers } from './watchers/serveWatchers';
import { Relay } from './relay/relay';
import { stockStarterCatalogue } from './symbols/starterCatalogue';
import { allJobs } from './timetable';

type ServerParts = Pick<
  Market,
  'store' | 'clock' | 'mailer' | 'settings' | 'log'
>;

export interface MarketServer extends Endpoint {
  readonly market: Market;
  readonly jobs: JobRunner;
}

/** The process that keeps the book. Whoever opened the store closes it, after `stop`. */
export function createServer(parts: ServerParts): MarketServer {
  const { store, clock, settings, log } = parts;
  const sockets = createSockets();
  const relay = settings.REDIS_URL
    ? new Relay(settings.REDIS_URL, log)
    : undefined;
  const outlets = relay ? [ownOutlet(sockets), relay] : [ownOutlet(sockets)];
  const limiter = new RateLimiter(settings.RATE_LIMIT_SCALE);
  const market: Market = {
    ...parts,
    limiter,
    tokens: new Tokens(store, clock, signingKey(settings)),
    publisher: new Publisher(store, outlets),
  };

  const admission = admissionTo(market);
  serveWatchers(sockets, { admission, limiter, log });
  const jobs = new JobRunner(market, allJobs);
  const endpoint = createEndpoint(market, sockets, metrics =>
    createApi(market, allHandlers, metrics),
  );

  return {
    market,
    jobs,
    async start() {
      stockStarterCatalogue(market);
      // Whatever fell due during downtime is settled before anyone can see or bid on it.
      await jobs.runAll();
      const url = await endpoint.start();
      relay?.answerGateways(admission);
      jobs.start();
      return url;
    },
    async stop() {
      await jobs.stop();
      market.publisher.flush();
      await endpoint.stop();
      await relay?.close();
      limiter.close();
    },
  };
}

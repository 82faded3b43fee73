import type { AuctionContext } from './auctions/context';
import { AuctionEngine } from './auctions/engine/auctionEngine';
import { allHandlers } from './handlers';
import { allJobs } from './jobs';
import { RateLimiter } from './platform/access/rateLimiter';
import { signingKey } from './platform/access/signingKey';
import { Tokens } from './platform/access/tokens';
import { createApi } from './platform/http/api';
import { createEndpoint, type Endpoint } from './platform/http/endpoint';
import { JobRunner } from './platform/jobs/jobRunner';
import { Publisher } from './platform/realtime/publisher';
import { createSockets, ownOutlet } from './platform/realtime/sockets';
import { trackChanges } from './platform/realtime/trackChanges';
import { admissionTo } from './sockets/admission';
import { Relay } from './sockets/relay/relay';
import { serveWatchers } from './sockets/serveWatchers';
import { stockStarterCatalogue } from './symbols/starterCatalogue';

type ServerParts = Pick<
  AuctionContext,
  'store' | 'clock' | 'mailer' | 'settings' | 'log'
>;

export interface MarketServer extends Endpoint {
  readonly context: AuctionContext;
  readonly jobs: JobRunner<AuctionContext>;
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
  const context: AuctionContext = {
    ...parts,
    limiter,
    tokens: new Tokens(store, clock, signingKey(settings)),
    publisher: new Publisher(store, outlets),
    engine: new AuctionEngine(),
  };
  trackChanges(store, context.publisher);

  const admission = admissionTo(context);
  serveWatchers(sockets, { admission, limiter, log });
  const jobs = new JobRunner(context, allJobs);
  const endpoint = createEndpoint(context, sockets, metrics =>
    createApi(context, allHandlers, metrics),
  );

  return {
    context,
    jobs,
    async start() {
      stockStarterCatalogue(context);
      // Whatever fell due during downtime is settled before anyone can see or bid on it.
      await jobs.catchUp();
      const url = await endpoint.start();
      relay?.answerGateways(admission);
      jobs.start();
      return url;
    },
    async stop() {
      await jobs.stop();
      context.publisher.flush();
      await endpoint.stop();
      await relay?.close();
    },
  };
}

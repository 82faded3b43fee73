import { addStorageGauges } from './admin/operations/storageStatus';
import { AttemptLog } from './auctions/attemptLog';
import type { AuctionContext } from './auctions/context';
import { AuctionEngine } from './auctions/engine/auctionEngine';
import { saveHeartbeat } from './auctions/engine/serviceState';
import { allHandlers } from './handlers';
import { allJobs } from './jobs';
import { RateLimiter } from './platform/access/rateLimiter';
import { signingKey } from './platform/access/signingKey';
import { Tokens } from './platform/access/tokens';
import {
  GuardedClock,
  systemHostClocks,
  type HostClocks,
} from './platform/guardedClock';
import { createApi } from './platform/http/api';
import { createEndpoint, type Endpoint } from './platform/http/endpoint';
import { ReadScheduler } from './platform/http/readScheduler';
import { JobRunner } from './platform/jobs/jobRunner';
import { Publisher } from './platform/realtime/publisher';
import { createSockets, ownOutlet } from './platform/realtime/sockets';
import { trackChanges } from './platform/realtime/trackChanges';
import { createAdmission } from './sockets/admission';
import { Relay } from './sockets/relay/relay';
import { serveWatchers } from './sockets/serveWatchers';
import { stockStarterCatalogue } from './symbols/starterCatalogue';

interface ServerParts extends Pick<
  AuctionContext,
  'store' | 'clock' | 'mailer' | 'settings' | 'log'
> {
  /** Defaults to the system's. */
  readonly hostClocks?: HostClocks;
}

export interface MarketServer extends Endpoint {
  readonly context: AuctionContext;
  readonly jobs: JobRunner<AuctionContext>;
}

/** The process that keeps the book. Whoever opened the store closes it, after `stop`. */
export function createServer(parts: ServerParts): MarketServer {
  const { store, settings, log, mailer, hostClocks = systemHostClocks } = parts;
  const clock = new GuardedClock(parts.clock, hostClocks, log);
  const sockets = createSockets();
  const relay = settings.REDIS_URL
    ? new Relay(settings.REDIS_URL, log)
    : undefined;
  const outlets = relay ? [ownOutlet(sockets), relay] : [ownOutlet(sockets)];
  const limiter = new RateLimiter(settings.RATE_LIMIT_SCALE);
  const publisher = new Publisher(store, outlets, log);
  const commandContext = { store, clock, publisher, settings, log };
  const context: AuctionContext = {
    ...commandContext,
    limiter,
    mailer,
    readScheduler: new ReadScheduler(),
    tokens: new Tokens(store, clock, signingKey(settings)),
    engine: new AuctionEngine(commandContext, clock),
    attemptLog: new AttemptLog(store),
  };
  store.enableQueryCache();
  trackChanges(store, publisher);

  const admission = createAdmission(context);
  serveWatchers(sockets, { admission, limiter, log });
  const jobs = new JobRunner(context, allJobs);
  const endpoint = createEndpoint(context, sockets, metrics => {
    if (metrics) addStorageGauges(context, metrics);
    return createApi(context, allHandlers, metrics);
  });

  return {
    context,
    jobs,
    async start() {
      stockStarterCatalogue(context);
      clock.start();
      context.engine.start();
      // Whatever fell due during downtime is settled before anyone can see or bid on it.
      await jobs.catchUp();
      const url = await endpoint.start();
      relay?.answerGateways(admission);
      jobs.start();
      return url;
    },
    async stop() {
      await jobs.stop();
      publisher.flush();
      await endpoint.stop();
      await relay?.close();
      clock.stop();
      context.attemptLog.flush();
      saveHeartbeat(context);
    },
  };
}

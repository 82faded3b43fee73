import type { QueryContext, ServerContext } from '../platform/context';
import type { AttemptLog } from './attemptLog';
import type { AuctionEngine, AuctionReader } from './engine/auctionEngine';

/** Adds read access to the cached state of live auctions. */
export interface AuctionQueryContext extends QueryContext {
  readonly engine: AuctionReader;
}

/** What a command receives if it changes an auction. */
export interface AuctionContext extends ServerContext {
  readonly engine: AuctionEngine;
  readonly attemptLog: AttemptLog;
}

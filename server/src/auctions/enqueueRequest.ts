import type { Refusal } from '@kwian/core/contract/common/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import Database from 'better-sqlite3';
import { isAmbiguousCommit, isStorageFault } from '../platform/http/asRefusal';
import type { AuctionContext } from './context';

/** Runs a buyer's request in the engine's queue. A failed write becomes a truthful refusal. */
export const enqueueRequest = <Result>(
  context: AuctionContext,
  work: () => Result | Refusal,
): Promise<Result | Refusal> =>
  context.engine.enqueue(work).catch((error: unknown) => {
    if (isStorageFault(error)) context.engine.reportOutage();
    if (!(error instanceof Database.SqliteError) || isAmbiguousCommit(error))
      throw error;
    context.log.error({ err: error }, 'A bid could not be saved');
    return auctionRefusals.bid_not_saved();
  });

import { setImmediate } from 'node:timers/promises';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { Refusal } from '@kwian/core/contract/common/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import Database from 'better-sqlite3';
import type { QueryContext } from '../platform/context';
import type { BidAttempt } from './attempts';
import type { AuctionContext } from './context';
import { decideBid } from './decideBid';
import { commitTogether, type AuctionWrite } from './groupCommit';

const MAX_BATCH_DELAY_MS = 8;
// These occur after the commit record is written, so crash recovery may still apply it.
const AMBIGUOUS_COMMIT_ERROR = /^SQLITE_IOERR_(FSYNC|SHM)/;

const openBatches = new WeakMap<QueryContext, AuctionWrite[]>();

/**
 * Requests that arrive while others are being parsed are read in the next event-loop
 * iteration, so a batch stays open while it grows. A single bid is not delayed.
 */
async function commitBatch(
  context: AuctionContext,
  batch: AuctionWrite[],
): Promise<void> {
  const deadlineMs = performance.now() + MAX_BATCH_DELAY_MS;
  let previousSize: number;
  do {
    previousSize = batch.length;
    await setImmediate();
  } while (batch.length > previousSize && performance.now() < deadlineMs);
  openBatches.delete(context);
  commitTogether(context, batch);
}

function enqueueWrite(context: AuctionContext, write: AuctionWrite): void {
  const openBatch = openBatches.get(context);
  if (openBatch) {
    openBatch.push(write);
  } else {
    const batch = [write];
    openBatches.set(context, batch);
    void commitBatch(context, batch);
  }
}

/**
 * The bids of a batch are validated in order of arrival and share one commit. A refusal
 * also waits for the commit, because it may depend on an uncommitted bid.
 */
export async function placeBid(
  context: AuctionContext,
  attempt: BidAttempt,
): Promise<Bid> {
  try {
    return await new Promise<Bid>((resolve, reject) => {
      let verdict: Bid | Refusal;
      enqueueWrite(context, {
        auctionId: attempt.auctionId,
        write() {
          verdict = decideBid(context, attempt);
        },
        committed() {
          if (verdict instanceof Refusal) reject(verdict);
          else resolve(verdict);
        },
        failed: reject,
      });
    });
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    context.log.error({ err: error }, 'A bid could not be saved');
    throw AMBIGUOUS_COMMIT_ERROR.test(error.code)
      ? systemRefusals.server_error()
      : auctionRefusals.bid_not_saved();
  }
}

import type { Bid } from '@kwian/core/contract/bids';
import { Refusal } from '@kwian/core/contract/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import Database from 'better-sqlite3';
import type { Market } from '../market';
import type { BidAttempt } from './attempts';
import { decideBid } from './decideBid';
import { commitTogether, type AuctionWrite } from './groupCommit';

const waiting = new WeakMap<Market, AuctionWrite[]>();

function commitAfterThisTurn(market: Market, write: AuctionWrite): void {
  const queue = waiting.get(market) ?? [];
  if (queue.push(write) > 1) return;
  waiting.set(market, queue);
  setImmediate(() => {
    waiting.delete(market);
    commitTogether(market, queue);
  });
}

/**
 * The bids of one turn of the event loop are judged in order of arrival and share a
 * commit. Even a refusal waits for it, since it may rest on a bid that is not yet saved.
 */
export async function placeBid(
  market: Market,
  attempt: BidAttempt,
): Promise<Bid> {
  try {
    return await new Promise<Bid>((resolve, reject) => {
      let verdict: Bid | Refusal;
      commitAfterThisTurn(market, {
        auctionId: attempt.auctionId,
        write() {
          verdict = decideBid(market, attempt);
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
    market.log.error({ err: error }, 'A bid could not be saved');
    throw auctionRefusals.bid_not_saved();
  }
}

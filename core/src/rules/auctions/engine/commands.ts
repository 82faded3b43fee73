import type { CancelCause } from '../../../contract/auctions/auctions';
import type { HoldCause } from '../../../contract/auctions/incidents';
import type { StandingBid } from './state';

export interface BidCommand {
  readonly type: 'bid';
  readonly buyerId: string;
  readonly priceTHB: number;
  readonly qtyKg: number;
  /** The `seq` of the standing bid to raise. */
  readonly replacesSeq?: number;
  readonly idempotencyKey?: string;
}

export interface SetAutoBidCommand {
  readonly type: 'set_auto_bid';
  readonly buyerId: string;
  readonly maxPriceTHB: number;
  readonly qtyKg: number;
}

export interface VoidCommand {
  readonly type: 'void';
  readonly bid: StandingBid;
  /** The bid that `bid` raised, which stands again. */
  readonly restoredBid?: StandingBid;
  readonly reason: string;
}

export interface HoldCommand {
  readonly type: 'hold';
  readonly cause: HoldCause;
  readonly reason?: string;
}

export interface CancelCommand {
  readonly type: 'cancel';
  readonly cause: CancelCause;
  readonly reason?: string;
}

export type AuctionCommand =
  | BidCommand
  | SetAutoBidCommand
  | VoidCommand
  | HoldCommand
  | CancelCommand
  /** Opens, closes or cancels the auction if that is due. */
  | { readonly type: 'advance' }
  | { readonly type: 'stop_auto_bid'; readonly buyerId: string }
  /** For when the owner of an automatic bid has become able to bid again. */
  | { readonly type: 'resolve' }
  | { readonly type: 'withdraw'; readonly buyerId: string }
  /** The offer of an announced lot has been edited. */
  | { readonly type: 'revise'; readonly haveTermsChanged: boolean }
  /** Announces a cancelled run again. */
  | { readonly type: 'reinstate' }
  /** Service has returned after an outage that began at `sinceMs`. */
  | { readonly type: 'recover'; readonly sinceMs: number }
  | { readonly type: 'resume' }
  /** Closes an auction that was held because its stored totals differed from its bids. */
  | { readonly type: 'repair' };

/** What a command reads from outside the auction. */
export interface CommandInputs {
  readonly nowMs: number;
  /** Asked only about buyers whose automatic bid is about to move. */
  readonly canBid: (buyerId: string) => boolean;
}

import type { CancelCause } from '../../../contract/auctions/auctions';
import type { AutoBidEndCause } from '../../../contract/auctions/autoBids';
import type { HoldCause, Incident } from '../../../contract/auctions/incidents';
import type { ActiveAutoBid, LiveAuctionState, StandingBid } from './state';

export interface PlacedBid extends StandingBid {
  readonly replacesSeq: number | null;
  readonly createdAt: number;
  readonly isAutomatic: boolean;
  readonly idempotencyKey: string | null;
}

/** Something other than bidding that changed the course of an auction. */
export interface IncidentEvent {
  readonly type: 'incident';
  readonly seq: number;
  readonly kind: Incident['kind'];
  readonly endsAt: number;
  readonly holdCause?: HoldCause;
  readonly reason?: string;
  readonly outageStartedAt?: number;
  readonly voidedSeq?: number;
}

/** A change in one buyer's tonnes that they did not make themselves. */
export interface PositionEvent {
  readonly type: 'outbid' | 'maximum_passed' | 'winning_again';
  readonly buyerId: string;
}

/** Events with a `seq` are public, and numbered without gaps. */
export type EngineEvent =
  | IncidentEvent
  | PositionEvent
  | { readonly type: 'opened' | 'revised' | 'reinstated'; readonly seq: number }
  | { readonly type: 'bid_placed'; readonly bid: PlacedBid }
  | {
      readonly type: 'extended';
      readonly seq: number;
      readonly endsAt: number;
      readonly extensions: number;
    }
  | {
      readonly type: 'bids_withdrawn';
      readonly seq: number;
      readonly buyerId: string;
    }
  | {
      readonly type: 'bid_voided';
      readonly bid: StandingBid;
      readonly restoredSeq: number | null;
    }
  | { readonly type: 'auto_bid_set'; readonly autoBid: ActiveAutoBid }
  | {
      readonly type: 'auto_bid_ended';
      readonly buyerId: string;
      readonly cause: AutoBidEndCause;
    }
  | { readonly type: 'closed'; readonly seq: number }
  | {
      readonly type: 'cancelled';
      readonly seq: number;
      readonly cause: CancelCause;
      readonly reason?: string;
    };

export interface Transition {
  readonly state: LiveAuctionState;
  readonly events: readonly EngineEvent[];
}

export const keepState = (state: LiveAuctionState): Transition => ({
  state,
  events: [],
});

/** Applies each step to the state that the one before it left, and joins their events. */
export const chainTransitions = (
  first: Transition,
  ...steps: ((state: LiveAuctionState) => Transition)[]
): Transition =>
  steps.reduce((previous, step) => {
    const { state, events } = step(previous.state);
    return { state, events: previous.events.concat(events) };
  }, first);

import { statusDue } from '../auctionTime';
import { Book } from '../book';
import { endAutoBids } from './autoBidCommands';
import type { CancelCommand, CommandInputs } from './commands';
import { chainTransitions, keepState, type Transition } from './events';
import { placeBids } from './placeBids';
import { addPositionEvents } from './positionEvents';
import type { LiveAuctionState, StandingBid } from './state';

function openAuction(
  state: LiveAuctionState,
  inputs: CommandInputs,
): Transition {
  const seq = state.seq + 1;
  const transition = chainTransitions(
    {
      state: { ...state, status: 'live', seq },
      events: [{ type: 'opened', seq }],
    },
    next => placeBids(next, inputs),
  );
  return addPositionEvents(state, transition);
}

export function closeAuction(state: LiveAuctionState): Transition {
  const seq = state.seq + 1;
  return chainTransitions(
    {
      state: { ...state, status: 'closed', heldAt: null, seq },
      events: [{ type: 'closed', seq }],
    },
    next => endAutoBids(next, next.autoBids.keys(), 'closed'),
  );
}

/** Releases every standing bid. */
export function cancelAuction(
  state: LiveAuctionState,
  { cause, reason }: Omit<CancelCommand, 'type'>,
): Transition {
  const seq = state.seq + 1;
  const book = new Book<StandingBid>(state.book.volumeKg);
  const bidsByBuyer = new Map(
    [...state.bidsByBuyer.keys()].map(buyerId => [buyerId, []]),
  );
  return chainTransitions(
    {
      state: {
        ...state,
        status: 'cancelled',
        heldAt: null,
        book,
        bidsByBuyer,
        seq,
      },
      events: [{ type: 'cancelled', seq, cause, reason }],
    },
    next => endAutoBids(next, next.autoBids.keys(), 'lot_cancelled'),
  );
}

export function advanceAuction(
  state: LiveAuctionState,
  inputs: CommandInputs,
): Transition {
  const dueStatus = statusDue(state, inputs.nowMs);
  if (dueStatus === state.status) return keepState(state);
  if (dueStatus === 'live') return openAuction(state, inputs);
  if (dueStatus === 'closed') return closeAuction(state);
  return cancelAuction(state, {
    cause: state.heldAt === null ? 'missed' : 'hold_expired',
  });
}

export function reviseAuction(
  state: LiveAuctionState,
  haveTermsChanged: boolean,
): Transition {
  const seq = state.seq + 1;
  return chainTransitions(
    { state: { ...state, seq }, events: [{ type: 'revised', seq }] },
    next =>
      endAutoBids(
        next,
        haveTermsChanged ? next.autoBids.keys() : [],
        'lot_changed',
      ),
  );
}

export function reinstateAuction(state: LiveAuctionState): Transition {
  const seq = state.seq + 1;
  return {
    state: { ...state, status: 'scheduled', seq },
    events: [{ type: 'reinstated', seq }],
  };
}

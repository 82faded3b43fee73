import type { Refusal } from '../../../contract/common/refusal';
import { auctionRefusals } from '../../../contract/refusals/auctions';
import {
  getTimeLeftOnResume,
  isFinished,
  LONG_OUTAGE_MS,
  RECOVERY_MS,
  statusDue,
  timingRefusal,
} from '../auctionTime';
import type { CommandInputs, HoldCommand } from './commands';
import {
  chainTransitions,
  keepState,
  type IncidentEvent,
  type Transition,
} from './events';
import { placeBids } from './placeBids';
import { addPositionEvents } from './positionEvents';
import type { LiveAuctionState } from './state';
import { closeAuction } from './statusCommands';

function recordIncident(
  state: LiveAuctionState,
  incident: Omit<IncidentEvent, 'type' | 'seq' | 'endsAt'>,
): Transition {
  const seq = state.seq + 1;
  return {
    state: { ...state, seq },
    events: [{ type: 'incident', seq, endsAt: state.endsAt, ...incident }],
  };
}

/** Holding an auction that is already held changes nothing. */
export function holdAuction(
  state: LiveAuctionState,
  { cause, reason }: HoldCommand,
  nowMs: number,
): Transition | Refusal {
  if (state.heldAt !== null) return keepState(state);
  // The server's own holds stop a close that is already due.
  const canHoldOverdue = cause !== 'admin' && state.status === 'live';
  const refusal = canHoldOverdue ? undefined : timingRefusal(state, nowMs);
  return (
    refusal ??
    recordIncident(
      { ...state, heldAt: nowMs },
      { kind: 'held', holdCause: cause, reason },
    )
  );
}

export function resumeAuction(
  state: LiveAuctionState,
  inputs: CommandInputs,
): Transition | Refusal {
  if (isFinished(statusDue(state, inputs.nowMs)))
    return auctionRefusals.auction_closed();
  if (state.heldAt === null) return auctionRefusals.auction_not_held();
  const endsAt = Math.max(
    state.endsAt,
    inputs.nowMs + getTimeLeftOnResume(state.endsAt, state.heldAt),
  );
  const transition = chainTransitions(
    recordIncident({ ...state, heldAt: null, endsAt }, { kind: 'resumed' }),
    next => placeBids(next, inputs),
  );
  return addPositionEvents(state, transition);
}

export function recoverFromOutage(
  state: LiveAuctionState,
  sinceMs: number,
  nowMs: number,
): Transition {
  const endsAt = nowMs + RECOVERY_MS;
  if (
    state.status !== 'live' ||
    state.heldAt !== null ||
    state.endsAt >= endsAt
  )
    return keepState(state);
  return nowMs - sinceMs > LONG_OUTAGE_MS
    ? recordIncident(
        { ...state, heldAt: nowMs },
        { kind: 'held', holdCause: 'outage', outageStartedAt: sinceMs },
      )
    : recordIncident(
        { ...state, endsAt },
        { kind: 'postponed', outageStartedAt: sinceMs },
      );
}

/** The auction ends now, so that the hold takes none of the time to deliver. */
export const repairAuction = (
  state: LiveAuctionState,
  nowMs: number,
): Transition | Refusal =>
  isFinished(state.status)
    ? auctionRefusals.auction_closed()
    : chainTransitions(
        recordIncident(
          { ...state, endsAt: Math.max(state.endsAt, nowMs) },
          { kind: 'repaired' },
        ),
        closeAuction,
      );

import type { Refusal } from '../../../contract/common/refusal';
import { auctionRefusals } from '../../../contract/refusals/auctions';
import { isFinished, statusDue } from '../auctionTime';
import { endAutoBids, setAutoBid } from './autoBidCommands';
import { placeManualBid, voidBid, withdrawBuyer } from './bidCommands';
import type { AuctionCommand, CommandInputs } from './commands';
import type { Transition } from './events';
import {
  holdAuction,
  recoverFromOutage,
  repairAuction,
  resumeAuction,
} from './holdCommands';
import { placeBids } from './placeBids';
import { addPositionEvents } from './positionEvents';
import type { LiveAuctionState } from './state';
import {
  advanceAuction,
  cancelAuction,
  reinstateAuction,
  reviseAuction,
} from './statusCommands';

/** The whole of an auction's rules. It is pure: `state` is never modified, and no I/O is done. */
export function applyCommand(
  state: LiveAuctionState,
  command: AuctionCommand,
  inputs: CommandInputs,
): Transition | Refusal {
  switch (command.type) {
    case 'bid':
      return placeManualBid(state, command, inputs);
    case 'withdraw':
      return withdrawBuyer(state, command.buyerId, inputs);
    case 'void':
      return voidBid(state, command, inputs);
    case 'set_auto_bid':
      return setAutoBid(state, command, inputs);
    case 'stop_auto_bid':
      return endAutoBids(state, [command.buyerId], 'stopped');
    case 'resolve':
      return addPositionEvents(state, placeBids(state, inputs));
    case 'advance':
      return advanceAuction(state, inputs);
    case 'cancel':
      return isFinished(statusDue(state, inputs.nowMs))
        ? auctionRefusals.auction_closed()
        : cancelAuction(state, command);
    case 'revise':
      return reviseAuction(state, command.haveTermsChanged);
    case 'reinstate':
      return reinstateAuction(state);
    case 'hold':
      return holdAuction(state, command, inputs.nowMs);
    case 'resume':
      return resumeAuction(state, inputs);
    case 'recover':
      return recoverFromOutage(state, command.sinceMs, inputs.nowMs);
    case 'repair':
      return repairAuction(state, inputs.nowMs);
  }
}

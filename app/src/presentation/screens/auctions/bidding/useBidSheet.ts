import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { AutoBidRequest } from '@kwian/core/contract/auctions/autoBids';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import type { RefusalBody } from '@kwian/core/contract/common/refusal';
import { toLotFacts } from '@kwian/core/format/lotName';
import { toIso } from '@kwian/core/format/time';
import { previewBid } from '@kwian/core/rules/auctions/bidPreview';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Refused } from '../../../../domain/api';
import { newIdempotencyKey } from '../../../hooks/api/newIdempotencyKey';
import { useServices } from '../../../hooks/app/useServices';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useDraft } from '../../../hooks/session/useDraft';
import type { Attempt, BidCommand } from '../../../store/bidAttempts';
import type { Answer } from '../../../store/SentBids';

export type SheetContent =
  | { kind: 'bid'; request: BidRequest }
  | { kind: 'auto_bid'; request: AutoBidRequest };

interface SheetState {
  /** Absent while the sheet is closed. */
  content?: SheetContent;
  sendingKind?: BidCommand['kind'];
  /** The server's answer to the last command sent from this sheet. */
  refusal?: RefusalBody;
  /** The bid that closed the sheet, if it got fewer tonnes than the sheet showed. */
  beatenBid?: Bid;
}

export interface BidSheetControl extends SheetState {
  /** The quantity that the buyer last confirmed for these goods. */
  lastQtyT: number | undefined;
  open: (content: SheetContent) => void;
  send: (command: BidCommand) => void;
  close: () => void;
}

const CLOSED: SheetState = {};

/** Takes a bid or a maximum from review to its answer. If none comes, or the buyer leaves first, `BidNews` takes over. */
export function useBidSheet(auction: AuctionDetail): BidSheetControl {
  const { clock } = useServices();
  const sentBids = useSentBids();
  const lastQuantity = useDraft<number>(`lastQuantity:${auction.symbolId}`);
  const [state, setState] = useState(CLOSED);

  const isOnScreen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOnScreen.current = true;
      return (): void => {
        isOnScreen.current = false;
        setState(CLOSED);
      };
    }, []),
  );

  function showAnswer(attempt: Attempt, answer: Answer): void {
    if ('request' in attempt) lastQuantity.saveDraft(attempt.request.qtyT);
    if (answer === null || !isOnScreen.current) return setState(CLOSED);
    sentBids.dismiss(attempt);
    if (answer instanceof Refused)
      return setState({ content: state.content, refusal: answer.body });
    const { bid } = answer;
    const isBeaten =
      bid &&
      attempt.kind === 'bid' &&
      bid.filledT < previewBid(auction, attempt.request).winsT;
    setState(isBeaten ? { beatenBid: bid } : CLOSED);
  }

  function sendCommand(command: BidCommand): void {
    if (sentBids.hasUnsettled(auction.id)) return;
    const attempt: Attempt = {
      ...command,
      auctionId: auction.id,
      idempotencyKey: newIdempotencyKey(),
      symbol: auction.symbol,
      lot: toLotFacts(auction),
      sentAt: toIso(clock.now()),
    };
    setState({ content: state.content, sendingKind: command.kind });
    void sentBids.send(attempt, answer => showAnswer(attempt, answer));
  }

  return {
    ...state,
    lastQtyT: lastQuantity.draft,
    open(content) {
      Keyboard.dismiss();
      setState({ content });
    },
    send: sendCommand,
    close: useCallback(() => setState(CLOSED), []),
  };
}

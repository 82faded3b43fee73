import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import { SECOND_MS } from '@kwian/core/limits';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Refused } from '../../../../domain/api';
import { newIdempotencyKey } from '../../../hooks/api/newIdempotencyKey';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import type { Attempt } from '../../../store/SentBids';

const RECEIPT_SHOWN_MS = 4 * SECOND_MS;

export type Confirmation =
  | { step: 'reviewing'; attempt: Attempt; refusal?: Refused }
  | { step: 'sending'; attempt: Attempt };

type Progress = { step: 'idle' } | Confirmation | { step: 'placed'; bid: Bid };

const IDLE: Progress = { step: 'idle' };

interface PlaceBid {
  progress: Progress;
  review: (request: BidRequest) => void;
  confirm: () => void;
  dismiss: () => void;
}

/** Takes a bid from review to its answer. If none comes, or the buyer leaves first, `BidNews` takes over. */
export function usePlaceBid({ id: auctionId, symbol }: Auction): PlaceBid {
  const sentBids = useSentBids();
  const [progress, setProgress] = useState<Progress>(IDLE);

  const isOnScreen = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOnScreen.current = true;
      return (): void => {
        isOnScreen.current = false;
        // A sheet would stay on top of the screen that an alert opens.
        setProgress(IDLE);
      };
    }, []),
  );

  useEffect(() => {
    if (progress.step !== 'placed') return;
    const timer = setTimeout(() => setProgress(IDLE), RECEIPT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  async function place(attempt: Attempt): Promise<void> {
    setProgress({ step: 'sending', attempt });
    const answer = await sentBids.send(attempt);
    if (answer === null || !isOnScreen.current) return setProgress(IDLE);
    sentBids.dismiss(attempt);
    setProgress(
      answer instanceof Refused
        ? { step: 'reviewing', attempt, refusal: answer }
        : { step: 'placed', bid: answer },
    );
  }

  return {
    progress,
    review(request) {
      const idempotencyKey = newIdempotencyKey();
      const attempt = { auctionId, symbol, request, idempotencyKey };
      setProgress({ step: 'reviewing', attempt });
    },
    confirm() {
      if (progress.step === 'reviewing' && !sentBids.isSending(auctionId))
        void place(progress.attempt);
    },
    dismiss: () => setProgress(IDLE),
  };
}

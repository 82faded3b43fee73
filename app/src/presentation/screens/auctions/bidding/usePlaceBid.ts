import { auctionRoutes } from '@kwian/core/contract/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/bids';
import { SECOND_MS } from '@kwian/core/limits';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Refused } from '../../../../domain/api';
import { newIdempotencyKey } from '../../../hooks/newIdempotencyKey';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useDraft } from '../../../hooks/useDraft';
import { useOnline } from '../../../hooks/useOnline';

const ASK_AGAIN_MS = 2 * SECOND_MS;

/** What the buyer is asked to confirm. Its key makes any number of sends one bid. */
export interface Attempt {
  request: BidRequest;
  idempotencyKey: string;
}

export type BidProgress =
  | { step: 'idle' }
  | { step: 'reviewing'; attempt: Attempt; refusal?: Refused }
  | { step: 'sending'; attempt: Attempt }
  /** No answer came, so the bid may or may not stand. */
  | { step: 'checking'; attempt: Attempt }
  | { step: 'placed'; bid: Bid; wasInDoubt: boolean }
  | { step: 'not_placed'; attempt: Attempt };

export interface PlaceBid {
  progress: BidProgress;
  review: (request: BidRequest) => void;
  confirm: () => void;
  dismiss: () => void;
}

/** A server error leaves the same doubt as silence: it may have come after the commit. */
const isDefiniteNo = (error: unknown): error is Refused =>
  error instanceof Refused && error.status < 500;

/** Takes a bid from review to a known outcome. It is sent once, and never again or later. */
export function usePlaceBid(
  auctionId: string,
  onPlaced: (bid: Bid) => void,
): PlaceBid {
  const online = useOnline();
  const params = { id: auctionId };
  const send = useApiMutation(auctionRoutes.bid);
  const resolve = useApiMutation(auctionRoutes.resolveBid);
  // Kept on the phone until answered, so that the doubt is settled even after a restart.
  const unanswered = useDraft<Attempt>(`unanswered-bid:${auctionId}`);
  const [progress, setProgress] = useState<BidProgress>(
    unanswered.draft
      ? { step: 'checking', attempt: unanswered.draft }
      : { step: 'idle' },
  );

  function settle(outcome: BidProgress): void {
    unanswered.discardDraft();
    if (outcome.step === 'placed') onPlaced(outcome.bid);
    setProgress(outcome);
  }

  async function place(attempt: Attempt): Promise<void> {
    const { request: body, idempotencyKey } = attempt;
    unanswered.saveDraft(attempt);
    setProgress({ step: 'sending', attempt });
    try {
      const bid = await send.mutateAsync({ params, body, idempotencyKey });
      settle({ step: 'placed', bid, wasInDoubt: false });
    } catch (error) {
      if (isDefiniteNo(error))
        settle({ step: 'reviewing', attempt, refusal: error });
      else setProgress({ step: 'checking', attempt });
    }
  }

  const askWhetherItLanded = useEffectEvent(async (attempt: Attempt) => {
    if (resolve.isPending) return;
    const body = { idempotencyKey: attempt.idempotencyKey };
    const answer = await resolve
      .mutateAsync({ params, body })
      .catch(() => null);
    if (!answer) return;
    settle(
      answer.bid
        ? { step: 'placed', bid: answer.bid, wasInDoubt: true }
        : { step: 'not_placed', attempt },
    );
  });

  useEffect(() => {
    if (progress.step !== 'checking' || !online) return;
    const ask = (): void => void askWhetherItLanded(progress.attempt);
    ask();
    const timer = setInterval(ask, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [progress, online]);

  return {
    progress,
    review: request =>
      setProgress({
        step: 'reviewing',
        attempt: { request, idempotencyKey: newIdempotencyKey() },
      }),
    confirm: () => {
      if (progress.step === 'reviewing') void place(progress.attempt);
    },
    dismiss: useCallback(() => setProgress({ step: 'idle' }), []),
  };
}

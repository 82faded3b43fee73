import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { toIso } from '@kwian/core/format/time';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import { Refused } from '../../../../../domain/api';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { repeats } from '../answers';
import type { OfferDraft } from '../offerDraft';
import type { Offer } from '../readOffer';

/** "earlier" means that an unanswered try had gone through, before the draft was changed. */
export type Sent =
  | { outcome: 'live' | 'announced' | 'schedule'; id: string; offer: Offer }
  | { outcome: 'earlier' };

function recogniseEarlierTry(error: unknown): Sent {
  if (error instanceof Refused && error.body.code === 'idempotency_key_reused')
    return { outcome: 'earlier' };
  throw error;
}

/** Publishes or saves an offer by the route that its purpose and timing call for. */
export function useSendOffer({
  purpose,
  idempotencyKey,
}: OfferDraft): (offer: Offer) => Promise<Sent> {
  const publishAuction = useApiMutation(offerRoutes.publish);
  const editAuction = useApiMutation(offerRoutes.edit);
  const publishSchedule = useApiMutation(scheduleRoutes.publish);
  const editSchedule = useApiMutation(scheduleRoutes.edit);

  async function send(offer: Offer): Promise<Sent> {
    const { symbol, terms, lot, timing } = offer;
    const { when, day, weekday, startTime, skipsHolidays, durationMin } =
      timing;
    const offered = {
      ...terms,
      ...lot,
      symbolId: symbol.id,
      symbolVersion: symbol.version,
      durationMin,
      commitsToDelivery: true,
    };

    if (repeats(when)) {
      const body = {
        ...offered,
        recurrence: when,
        weekday,
        startTime,
        skipsHolidays,
      };
      const { id } = await (purpose.kind === 'schedule'
        ? editSchedule.mutateAsync({ params: { id: purpose.id }, body })
        : publishSchedule.mutateAsync({ body, idempotencyKey }));
      return { outcome: 'schedule', id, offer };
    }

    const body = {
      ...offered,
      startsAt:
        when === 'once' ? toIso(bangkokInstantMs(day, startTime)) : null,
      reoffersAuctionId: purpose.kind === 'unsold' ? purpose.id : null,
    };
    const { id, status } = await (purpose.kind === 'auction' ||
    purpose.kind === 'run'
      ? editAuction.mutateAsync({ params: { id: purpose.id }, body })
      : publishAuction.mutateAsync({ body, idempotencyKey }));
    return { outcome: status === 'live' ? 'live' : 'announced', id, offer };
  }

  return offer => send(offer).catch(recogniseEarlierTry);
}

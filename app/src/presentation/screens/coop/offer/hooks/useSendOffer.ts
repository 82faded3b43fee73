import type { AuctionStatus } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import {
  scheduleRoutes,
  type ScheduleState,
} from '@kwian/core/contract/offers/schedules';
import { toIso } from '@kwian/core/format/time';
import { bangkokInstantMs } from '@kwian/core/rules/offers/runDays';
import { Refused } from '../../../../../domain/api';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { repeats } from '../answers';
import type { OfferDraft } from '../offerDraft';
import type { Offer } from '../readOffer';

/** The answer to a repeated attempt can come long after the first, so `status` can be any. */
export type Sent = { id: string; offer: Offer } & (
  | { kind: 'auction'; status: AuctionStatus; lotNumber: number }
  | { kind: 'schedule'; status: ScheduleState }
);

/** What an unanswered attempt published, if `error` says that the draft has changed since. */
export function getEarlierPublicationId(error: unknown): string | undefined {
  return error instanceof Refused &&
    error.body.code === 'idempotency_key_reused'
    ? String(error.body.details?.resultId)
    : undefined;
}

/** Publishes or saves an offer by the route that its purpose and timing call for. */
export function useSendOffer({
  purpose,
  idempotencyKey,
  revision,
}: OfferDraft): (offer: Offer) => Promise<Sent> {
  const publishAuction = useApiMutation(offerRoutes.publish);
  const editAuction = useApiMutation(offerRoutes.edit);
  const publishSchedule = useApiMutation(scheduleRoutes.publish);
  const editSchedule = useApiMutation(scheduleRoutes.edit);

  return async offer => {
    const { symbol, terms, lot, timing } = offer;
    const { when, day, weekday, startTime, skipsHolidays, durationMin } =
      timing;
    const offered = {
      ...terms,
      ...lot,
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
      const { id, state } = await (purpose.kind === 'schedule'
        ? editSchedule.mutateAsync({
            params: { id: purpose.id },
            body: { ...body, revision },
          })
        : publishSchedule.mutateAsync({ body, idempotencyKey }));
      return { kind: 'schedule', status: state, id, offer };
    }

    const body = {
      ...offered,
      startsAt:
        when === 'once' ? toIso(bangkokInstantMs(day, startTime)) : null,
      reoffersAuctionId: purpose.kind === 'unsold' ? purpose.id : null,
    };
    const { id, status, lotNumber } = await (purpose.kind === 'auction' ||
    purpose.kind === 'run'
      ? editAuction.mutateAsync({
          params: { id: purpose.id },
          body: { ...body, revision },
        })
      : publishAuction.mutateAsync({ body, idempotencyKey }));
    return { kind: 'auction', status, lotNumber, id, offer };
  };
}

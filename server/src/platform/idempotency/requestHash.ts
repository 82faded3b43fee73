import { hash } from 'node:crypto';
import type { Route } from '@kwian/core/contract/common/route';

export interface CommandRequest {
  readonly params: object;
  readonly body?: unknown;
  readonly file?: Buffer;
}

const SECRET_FIELD = /password/i;

/** What release 1.0 hashed of an offer or a schedule, in its order. */
const OFFER_TERMS =
  'symbolId symbolVersion volumeT minBidT minPriceTHB tickTHB durationMin cropYear note commitsToDelivery';
const LEGACY_FIELDS: Partial<Record<Route['area'], string>> = {
  offers: `${OFFER_TERMS} photoUrls measurements startsAt reoffersAuctionId`,
  schedules: `${OFFER_TERMS} recurrence weekday startTime skipsHolidays photoUrls measurements`,
};

/** Passwords are left out, because a fast hash of one can be reversed by guessing. */
export function hashRequest(
  { method, path }: Route,
  { params, body, file }: CommandRequest,
): string {
  const fields = Object.entries(body ?? {}).filter(
    ([name]) => !SECRET_FIELD.test(name),
  );
  return hash(
    'sha256',
    JSON.stringify({
      method,
      path,
      params,
      body: Object.fromEntries(fields),
      file: file && hash('sha256', file),
    }),
  );
}

/** The hash under which release 1.0 recorded the same request, if it recorded any. */
export function hashLegacyRequest(
  { area }: Route,
  { params, body }: CommandRequest,
): string | undefined {
  const values = new Map(Object.entries(body ?? {}));
  const fields = LEGACY_FIELDS[area]
    ?.split(' ')
    .map((name): [string, unknown] => [name, values.get(name)]);
  return (
    fields &&
    hash('sha256', JSON.stringify([params, Object.fromEntries(fields)]))
  );
}

import { expect } from 'vitest';
import { foundOnDisk } from '../../support/disk';
import { MINUTE } from './auctionModel';
import type { World } from './world';

/** Erased details may stay in the file only while an auction is live or about to open. */
export function checkErasedBytes({ model, market, erasedDetails, saw }: World) {
  const isTrading = model.auctions.some(
    ({ status, startsAt }) =>
      status === 'live' ||
      (status === 'scheduled' && startsAt <= model.now + 5 * MINUTE),
  );
  if (isTrading || erasedDetails.length === 0) return;
  expect(foundOnDisk(market.dataDir, erasedDetails.splice(0))).toEqual([]);
  saw('erased bytes checked');
}

/** The largest tick in everyday use. It suits any minimum price. */
const USUAL_MAX_TICK_THB = 100;
const LIKELY_MAX_SHARE = 0.05;
const MAX_SHARE = 0.5;

export const getMaxTickTHB = (minPriceTHB: number): number =>
  Math.max(USUAL_MAX_TICK_THB, Math.floor(minPriceTHB * MAX_SHARE));

/** Allowed, but large enough to let the first bidder win at the minimum, so the wizard asks about it. */
export const isTickDoubtful = (tickTHB: number, minPriceTHB: number): boolean =>
  tickTHB > Math.max(USUAL_MAX_TICK_THB, minPriceTHB * LIKELY_MAX_SHARE) &&
  tickTHB <= getMaxTickTHB(minPriceTHB);

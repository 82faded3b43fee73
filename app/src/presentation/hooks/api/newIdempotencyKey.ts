const randomPart = (): string => Math.random().toString(36).slice(2, 12);

/**
 * Makes a retry of one request safe. Hermes has no crypto, and none is needed:
 * a key only has to differ from the same user's other keys.
 */
export const newIdempotencyKey = (): string =>
  [randomPart(), randomPart(), randomPart()].join('-');

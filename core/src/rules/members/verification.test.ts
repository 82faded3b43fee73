import { expect, it } from 'vitest';
import { biddingRefusal } from './verification';

it.each([
  ['rubber', 'Add its trading licence'],
  ['other', 'Contact the market'],
] as const)(
  'tells a buyer approved only for rice how to apply for %s',
  (commodity, expectedAdvice) => {
    const refusal = biddingRefusal(
      { status: 'verified', approvedCommodities: ['rice'] },
      commodity,
    );
    expect(refusal?.reason.en).toContain(expectedAdvice);
  },
);

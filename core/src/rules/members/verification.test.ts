import { expect, it } from 'vitest';
import { biddingRefusal, type Standing } from './verification';

const NOW_MS = Date.parse('2027-02-01T09:00:00+07:00');

const verified: Standing = {
  status: 'verified',
  approvedCommodities: ['rice', 'rubber'],
  documents: [],
  approvedDetails: null,
  termsVersion: 2,
  requiredTermsVersion: 2,
};

const withRiceLicence = (expiresOn: string) => ({
  documents: [
    { kind: 'rice_licence', url: '/uploads/a', number: null, expiresOn },
  ] as const,
});

it.each([
  ['rubber', 'Add its trading licence'],
  ['other', 'Contact the market'],
] as const)(
  'tells a buyer approved only for rice how to apply for %s',
  (commodity, expectedAdvice) => {
    const refusal = biddingRefusal(
      { ...verified, approvedCommodities: ['rice'] },
      commodity,
      NOW_MS,
    );
    expect(refusal?.reason.en).toContain(expectedAdvice);
  },
);

it('names the day that a licence ended, in each calendar', () => {
  const standing = { ...verified, ...withRiceLicence('2027-01-31') };
  expect(biddingRefusal(standing, 'rice', NOW_MS)?.reason).toMatchObject({
    en: expect.stringContaining('31 Jan 2027. Add the renewed one'),
    th: expect.stringContaining('31 ม.ค. 2570'),
  });
});

it.each([
  ['a renewal', withRiceLicence('2028-01-31'), 'your renewal is approved'],
  ['its removal', { documents: [] }, 'Add the renewed one'],
])(
  'keeps an ended licence in force while %s awaits review',
  (_, submitted, expectedAdvice) => {
    const standing = {
      ...verified,
      ...submitted,
      approvedDetails: withRiceLicence('2027-01-31'),
    };
    expect(biddingRefusal(standing, 'rice', NOW_MS)?.reason.en).toContain(
      expectedAdvice,
    );
  },
);

it('refuses a buyer who has not accepted the terms in force', () => {
  expect(
    biddingRefusal({ ...verified, termsVersion: 1 }, 'rice', NOW_MS),
  ).toMatchObject({
    code: 'terms_not_accepted',
    reason: { details: { termsVersion: 2 } },
  });
});

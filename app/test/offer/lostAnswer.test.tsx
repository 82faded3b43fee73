import { expect, it } from '@jest/globals';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { cleanupAsync, screen } from '@testing-library/react-native';
import { NewOffer } from '../../src/presentation/screens/coop/offer/components/NewOffer';
import { sampleAuction } from '../support/fixtures';
import {
  openWizard,
  publish,
  reachReview,
  tap,
  tapLabelled,
  type,
} from './clerk';
import { announcedLot, sellerApp } from './fixtures';

/** Restarts the app on a draft that was sent and got no answer. */
async function reopenUnansweredDraft() {
  const before = sellerApp();
  before.api.timeOut(offerRoutes.publish);
  await openWizard(before);
  await reachReview();
  await publish();
  await cleanupAsync();

  const app = sellerApp({ device: before.device });
  await openWizard(app);
  await screen.findByText(/may already be published/);
  return {
    app,
    firstKey: before.api.callsTo(offerRoutes.publish)[0].idempotencyKey,
  };
}

it.each([
  ['closed', 'This lot has already closed'],
  ['cancelled', 'This lot has been cancelled'],
] as const)(
  'says so when the lot of the first try is %s',
  async (status, title) => {
    const { app } = await reopenUnansweredDraft();
    app.api.answer(offerRoutes.publish, sampleAuction({ status }));
    await publish();
    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

it('keeps a draft that was changed after its first try, and publishes it under a new key', async () => {
  const { app, firstKey } = await reopenUnansweredDraft();
  app.api.refuse(
    offerRoutes.publish,
    commonRefusals.idempotency_key_reused(announcedLot().id),
  );
  await tapLabelled('Edit: Lot');
  await type('Volume', '25');
  await tap('Next');
  await publish();
  expect(screen.getByText('Your earlier try was published')).toBeOnTheScreen();

  app.api.answer(offerRoutes.publish, sampleAuction());
  await publish();
  const [refused, published] = app.api.callsTo(offerRoutes.publish);
  expect(refused.idempotencyKey).toBe(firstKey);
  expect(published.idempotencyKey).not.toBe(firstKey);
  expect(published.body.volumeT).toBe(25);
});

it('publishes a draft as release 1.0 stored it', async () => {
  const app = sellerApp();
  await app.show(
    <NewOffer
      start={{
        purpose: { kind: 'new' },
        step: 'review',
        isDetour: false,
        commodity: 'rice',
        symbol: sampleAuction().symbol,
        definition: null,
        isDefining: false,
        lot: {
          volumeT: '20',
          minBidT: '',
          photoUrls: [],
          measured: [],
          cropYear: '',
          note: '',
        },
        price: { minPriceTHB: '15,000', tickTHB: 100, confirmedTHB: null },
        timing: {
          when: 'now',
          day: '',
          weekday: null,
          startTime: '',
          durationMin: 30,
          skipsHolidays: true,
        },
        idempotencyKey: 'stored-key',
        isUnanswered: true,
      }}
    />,
  );
  await publish();
  expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([
    {
      idempotencyKey: 'stored-key',
      body: { volumeT: 20, outbidRule: 'highest', paymentDueDays: null },
    },
  ]);
});

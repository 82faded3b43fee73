import { describe, expect, it, jest } from '@jest/globals';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import {
  symbolRoutes,
  type SymbolDetail,
} from '@kwian/core/contract/symbols/symbols';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { CoopApp } from '../../src/presentation/CoopApp';
import { deferred } from '../support/deferred';
import { fromNow } from '../support/fixtures';
import { settle, type TestApp } from '../support/TestApp';
import {
  openWizard,
  publish,
  reachPrice,
  reachReview,
  tap,
  type,
} from './clerk';
import { homMali, sellerApp } from './fixtures';

function marketNowHas(app: TestApp, symbol: SymbolDetail) {
  app.api.answer(symbolRoutes.get, symbol);
  return app.emit('data:changed', { areas: ['symbols'] });
}

it("goes a step back on Android's button, keeping the answers, and leaves from the first", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => settle(() => listen.mock.lastCall?.[1]());
  await sellerApp().launch(CoopApp);
  await tap('New offer');
  await reachPrice();

  await pressBack();
  expect(screen.getByLabelText('Volume')).toHaveDisplayValue('20');
  await pressBack();
  await pressBack();
  expect(screen.getByText('What are you selling?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByText('Continue your offer')).toBeOnTheScreen();
});

it('holds a price far from the market until the seller confirms that very price', async () => {
  await openWizard(sellerApp());
  await reachPrice();
  await type('Minimum price', '1500');
  await tap('Next', 'I do mean ฿1,500/t');
  await type('Minimum price', '1400');
  await tap('Next');
  expect(screen.getByText(/Is a zero missing/)).toBeOnTheScreen();

  await tap('I do mean ฿1,400/t', 'Next');
  expect(screen.getByText('When does bidding open?')).toBeOnTheScreen();
});

it('holds a large tick until the seller confirms it', async () => {
  await openWizard(sellerApp());
  await reachPrice();
  await type('Minimum price', '15,000');
  await type('Tick', '5,000');
  await tap('Next');
  expect(screen.getByText(/a rival would need ฿20,000/)).toBeOnTheScreen();

  await tap('I do mean a tick of ฿5,000', 'Next');
  expect(screen.getByText('When does bidding open?')).toBeOnTheScreen();
});

it("starts from the cooperative's last terms, as far as they fit the goods", async () => {
  const app = sellerApp();
  const lastTerms = {
    outbidRule: 'lowest',
    paymentDueDays: 0,
    deliveryRadiusKm: 150,
    moistureDeductionKgPerT: 15,
  } as const;
  app.api.answer(offerRoutes.lastTerms, lastTerms);
  await openWizard(app);
  await reachReview();
  await publish();
  expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([
    { body: { ...lastTerms, moistureDeductionKgPerT: null } },
  ]);
});

it('holds Publish back until a photo has been uploaded', async () => {
  const app = sellerApp();
  const upload = deferred<void>();
  jest.spyOn(app.api, 'uploadPhoto').mockReturnValue(upload.promise);
  await openWizard(app);
  await tap('Rice', 'RICE-HM-A', 'Sell under this symbol', 'Take photo');
  await type('Volume', '20');
  await tap('Next');
  await type('Minimum price', '15,000');
  await tap('Next', 'Now', 'Next');
  expect(screen.getByText('Sending photos: 1 to go')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await settle(() => upload.resolve());
  await publish();
  expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([
    { body: { photoUrls: [expect.any(String)] } },
  ]);
});

it('publishes the terms chosen under the fold', async () => {
  const app = sellerApp();
  await openWizard(app);
  await reachPrice();
  await type('Minimum price', '15,000');
  await tap(
    'The lowest winning bid',
    'Payment and delivery terms',
    'After delivery',
  );
  await type('Pay within', '๑๕');
  await type('We deliver up to', '80 km');
  await tap('Next', 'Now', 'Next');
  await publish();
  expect(app.api.callsTo(offerRoutes.publish)).toMatchObject([
    {
      body: { outbidRule: 'lowest', paymentDueDays: 15, deliveryRadiusKm: 80 },
    },
  ]);
});

it('lets a Thai-only clerk define another crop with a measure of their own', async () => {
  const app = sellerApp({ language: 'th' });
  app.api.answer(symbolRoutes.advise, {
    suggestedCode: 'CROP-EXW',
    match: null,
    similar: [],
  });
  app.api.answer(symbolRoutes.create, homMali());
  await openWizard(app);
  await tap('อื่น ๆ', /สร้างรหัสสินค้าใหม่/, 'ผลผลิตสด');
  await type('เกรด', 'คละ');
  await type('ชื่อสินค้า', 'หัวมันสด');
  await tap('ถัดไป', 'ถัดไป');
  expect(screen.getByText(/กรุณาเพิ่มเกณฑ์คุณภาพ/)).toBeOnTheScreen();

  await tap('ค่าอื่น ๆ');
  await type('ค่าที่วัด', 'เชื้อแป้ง');
  await type('ไม่ต่ำกว่า', '๒๕');
  await tap(
    'ถัดไป',
    'เทกอง',
    'ตามน้ำหนักที่ชั่ง',
    'ผู้ซื้อมารับที่สหกรณ์',
    'ถัดไป',
    'สร้างรหัสนี้',
  );

  expect(app.api.callsTo(symbolRoutes.create)).toMatchObject([
    {
      body: {
        code: 'CROP-EXW',
        name: { th: 'หัวมันสด', en: 'หัวมันสด' },
        limits: [{ parameter: 'เชื้อแป้ง', unit: '%', min: 25, max: null }],
        deliveryTerms: 'collected',
      },
    },
  ]);
  expect(await screen.findByText('จะขายกี่ตัน')).toBeOnTheScreen();
});

describe('publishing', () => {
  it('needs the commitment and a connection', async () => {
    const app = sellerApp();
    await openWizard(app);
    await reachReview();
    await tap('Publish', 'Commit and publish');
    expect(
      screen.getByText(/To publish, commit to delivering/),
    ).toBeOnTheScreen();

    await app.setOnline(false);
    await tap(/^We will deliver/, 'Commit and publish');
    await app.setOnline(true);
    expect(app.api.callsTo(offerRoutes.publish)).toEqual([]);
  });

  it('is taken back to the review when the symbol is revised or retired under it', async () => {
    const app = sellerApp();
    await openWizard(app);
    await reachReview();
    await tap('Publish', /^We will deliver/);

    await marketNowHas(app, homMali(15, { version: 2 }));
    expect(await screen.findByText(/will follow version 2/)).toBeOnTheScreen();
    expect(screen.queryByText('Commit and publish')).toBeNull();

    await marketNowHas(app, homMali(13, { version: 3 }));
    expect(
      await screen.findByText(/Outside .*Moisture max 13%/),
    ).toBeOnTheScreen();

    await marketNowHas(app, homMali(14, { retiredAt: fromNow(0) }));
    expect(await screen.findByText(/RICE-HM-A is retired/)).toBeOnTheScreen();
    expect(screen.queryByText('Publish')).toBeNull();
  });
});

import { expect, it } from '@jest/globals';
import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { cleanupAsync, screen } from '@testing-library/react-native';
import { i18n } from '../../src/presentation/i18n/i18n';
import type { TestApp } from '../support/TestApp';
import { openWizard, saveChanges, tap, tapLabelled, type } from './clerk';
import { announcedLot, createRecord, sellerApp } from './fixtures';

const EDIT = { editAuctionId: announcedLot().id };

async function editLotField(label: string, text: string) {
  const app = sellerApp();
  await openWizard(app, EDIT);
  await screen.findByText('Save changes');
  await tapLabelled('Edit: Lot');
  await type(label, text);
  await tap('Next');
  return app;
}

function saveAsColleague(app: TestApp, changes: Partial<AuctionDetail>) {
  app.api.answer(
    offerRoutes.get,
    createRecord(announcedLot(changes), { revision: 2 }),
  );
  return app.emit('data:changed', { areas: ['offers'] });
}

async function reopenEdit({ device }: TestApp) {
  await cleanupAsync();
  const app = sellerApp({ device });
  await openWizard(app, EDIT);
  await screen.findByText('Save changes');
  return app;
}

it("keeps a colleague's volume and photo when a note is saved", async () => {
  const app = await editLotField('Note to buyers', 'Dried on the floor');
  const photoUrls = ['/uploads/heap', '/uploads/scale'];
  await saveAsColleague(app, {
    volumeT: 30,
    lot: { ...announcedLot().lot, photoUrls },
  });
  await screen.findAllByText('30 t');
  await saveChanges();
  expect(app.api.callsTo(offerRoutes.edit)).toMatchObject([
    {
      body: { revision: 2, volumeT: 30, photoUrls, note: 'Dried on the floor' },
    },
  ]);
});

it('lets the seller choose where a colleague changed the same field', async () => {
  const app = await editLotField('Volume', '35');
  await saveAsColleague(app, { volumeT: 30, minPriceTHB: 16_000 });
  await tap('30 t', i18n.t('common.conflict.confirm'));
  await saveChanges();
  expect(app.api.callsTo(offerRoutes.edit)).toMatchObject([
    { body: { volumeT: 30, minPriceTHB: 16_000 } },
  ]);
});

it('restores an unsaved edit and says that it is a draft', async () => {
  const app = await reopenEdit(await editLotField('Volume', '35'));
  expect(screen.getByText(i18n.t('common.draft.restored'))).toBeOnTheScreen();
  await saveChanges();
  expect(app.api.callsTo(offerRoutes.edit)).toMatchObject([
    { body: { volumeT: 35 } },
  ]);
});

it('returns to the published offer when the draft is discarded', async () => {
  const app = await reopenEdit(await editLotField('Volume', '35'));
  await tap(i18n.t('common.draft.discard'));
  await saveChanges();
  expect(app.api.callsTo(offerRoutes.edit)).toMatchObject([
    { body: { volumeT: 50 } },
  ]);
});

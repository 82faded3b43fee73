import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { tap, tapLabelled, type } from '../offer/clerk';
import type { FakeDevice } from '../support/FakeDevice';
import { sampleProfile } from '../support/sampleProfile';
import { TestApp } from '../support/TestApp';

const FIELD_LABEL = 'Company name';
const EDITED_NAME = 'Mun River Mill';

async function openProfileEditor(device?: FakeDevice) {
  const app = new TestApp({ device });
  await app.launch(BuyerApp);
  await tap('Account', 'Edit profile');
  return app.device;
}

async function restartAfterEdit() {
  const device = await openProfileEditor();
  await type(FIELD_LABEL, EDITED_NAME);
  screen.unmount();
  return openProfileEditor(device);
}

it('restores an unsaved profile edit after a restart', async () => {
  await restartAfterEdit();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(EDITED_NAME);
});

it('deletes a restored draft when the user discards it', async () => {
  const device = await restartAfterEdit();
  await tapLabelled('Back');
  await tap('Discard');
  screen.unmount();

  await openProfileEditor(device);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(
    sampleProfile().companyName,
  );
});

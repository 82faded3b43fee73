import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { OfferWizardScreen } from '../../src/presentation/screens/coop/offer/OfferWizardScreen';
import { settle, type TestApp } from '../support/TestApp';

type Params = ComponentProps<typeof OfferWizardScreen>['route']['params'];

export const openWizard = (app: TestApp, params?: Params) =>
  app.show(<OfferWizardScreen route={{ params }} />);

export async function tap(...texts: (string | RegExp)[]) {
  for (const text of texts) {
    const target = await screen.findByText(text);
    await settle(() => fireEvent.press(target));
  }
}

export const tapLabelled = (label: string) =>
  settle(() => fireEvent.press(screen.getByLabelText(label)));

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}

export async function reachPrice() {
  await tap('Rice', 'RICE-HM-A', 'Sell under this symbol');
  await type('Volume', '20');
  await type('Moisture, as measured', '13.5');
  await tap('Next');
}

export async function reachReview() {
  await reachPrice();
  await type('Minimum price', '15,000');
  await tap('Next', 'Now', 'Next');
}

export const publish = () =>
  tap('Publish', /^We will deliver/, 'Commit and publish');

export const saveChanges = () =>
  tap('Save changes', /^We will deliver/, 'Commit and save');

import { expect, it } from '@jest/globals';
import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { screen } from '@testing-library/react-native';
import { DecideDisputeScreen } from '../../src/presentation/screens/admin/disputes/DecideDisputeScreen';
import { decisionForm } from '../../src/presentation/screens/admin/disputes/decisionForm';
import { tap } from '../offer/clerk';
import { fromNow } from '../support/fixtures';
import { TestApp } from '../support/TestApp';
import { sampleDispute, sampleOrder } from './sampleOrder';

const dispute = { ...sampleDispute, order: sampleOrder };

async function openDecision() {
  const app = new TestApp({ role: 'admin' });
  app.api.answer(disputeRoutes.get, dispute);
  await app.show(
    <DecideDisputeScreen
      route={{ params: { disputeId: dispute.id, isAnswerRead: false } }}
    />,
  );
  return app;
}

it('has an answer that arrives meanwhile read before the decision', async () => {
  const app = await openDecision();
  await tap('Buyer', 'Cancel the sale');

  app.api.answer(disputeRoutes.get, {
    ...dispute,
    answer: 'It left us dry',
    answeredAt: fromNow(0),
  });
  await app.emit('data:changed', { areas: ['disputes'] });
  expect(screen.queryByText('Send decision')).toBeNull();

  await tap('Read the answer');
  expect(screen.getByText('It left us dry')).toBeTruthy();
  await tap('I have read it', 'Send decision');
  expect(app.api.callsTo(disputeRoutes.resolve)).toMatchObject([
    {
      body: { outcome: 'buyer', remedy: { kind: 'cancel' }, answerRead: true },
    },
  ]);
});

it('does not end an undelivered order by default', async () => {
  const app = await openDecision();
  await tap('Buyer', 'Send decision');
  expect(screen.getByText('Choose one of the options')).toBeTruthy();
  expect(app.api.callsTo(disputeRoutes.resolve)).toEqual([]);
});

it('says that an undelivered order ends at nothing if the buyer wins', async () => {
  await openDecision();
  await tap('Buyer');
  expect(screen.getByText('The order ends as it stands, at ฿0')).toBeTruthy();
});

it('reads a new deadline as the end of its Bangkok day', () => {
  const remedy = { kind: 'extend', amountTHB: '', deliverBy: '2027-02-08' };
  expect(decisionForm.parse({ outcome: 'buyer', remedy }).remedy).toEqual({
    kind: 'extend',
    deliverBy: '2027-02-08T16:59:00.000Z',
  });
});

it('ignores a ticked option that the final choices hide', () => {
  const remedy = { kind: 'none', amountTHB: '', deliverBy: '' };
  expect(
    decisionForm.parse({
      outcome: 'buyer',
      remedy,
      discardReadings: true,
      discardLoads: true,
    }),
  ).toMatchObject({ discardReadings: false, discardLoads: false });
});

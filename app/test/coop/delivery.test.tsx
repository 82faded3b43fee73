import { describe, expect, it } from '@jest/globals';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { screen } from '@testing-library/react-native';
import { AnswerDisputeScreen } from '../../src/presentation/screens/coop/deliveries/AnswerDisputeScreen';
import { MarkDeliveredScreen } from '../../src/presentation/screens/coop/deliveries/MarkDeliveredScreen';
import { tap, type } from '../offer/clerk';
import { sellerApp } from '../offer/fixtures';
import type { FakeDevice } from '../support/FakeDevice';
import { fromNow } from '../support/fixtures';
import { liveLot } from './lots';

const order: OrderDetail = {
  id: 'order-1',
  reference: 'KW-100-001',
  auctionId: liveLot.id,
  buyerId: 'buyer-1',
  cooperativeId: liveLot.cooperativeId,
  symbol: liveLot.symbol,
  definition: liveLot.definition,
  cooperative: {
    ...liveLot.cooperative,
    contactName: null,
    phone: null,
    address: null,
  },
  buyer: null,
  qtyT: 30,
  askedT: 30,
  partial: false,
  priceTHB: 16_000,
  totalTHB: 480_000,
  state: 'awaiting_delivery',
  waitsFor: ['seller'],
  createdAt: fromNow(0),
  deliverBy: liveLot.deliverBy,
  deliveredAt: null,
  receivedAt: null,
  deliveryPhotos: [],
  weighedT: null,
  transportReference: null,
  timeline: [],
  dispute: null,
};
const route = { params: { orderId: order.id } };

async function openDelivery(device?: FakeDevice) {
  const app = sellerApp({ device });
  app.api.answer(orderRoutes.get, order);
  await app.show(<MarkDeliveredScreen route={route} />);
  return app;
}

it("stops a weighbridge ticket's kilograms beside the field", async () => {
  await openDelivery();
  await type('Weighed tonnes', '29,980');
  await tap('Confirm delivery');
  expect(screen.getByText(/Enter tonnes, not kilograms/)).toBeTruthy();
  expect(screen.queryByText('Yes, delivered')).toBeNull();
});

it('returns to the order once an unanswered delivery turns out to be recorded', async () => {
  const app = await openDelivery();
  app.api.timeOut(orderRoutes.deliver);
  await tap('Confirm delivery', 'Yes, delivered');
  expect(app.visits).toEqual([]);

  app.api.answer(orderRoutes.get, {
    ...order,
    state: 'delivered',
    deliveredAt: fromNow(0),
  });
  await app.emit('data:changed', { areas: ['orders'] });
  expect(app.visits).toEqual(['back']);
});

it('shows the complaint to the clerk who answers it', async () => {
  const app = sellerApp();
  app.api.answer(orderRoutes.get, {
    ...order,
    state: 'disputed',
    dispute: {
      id: 'dispute-1',
      orderId: order.id,
      reason: 'Too wet to mill',
      photoUrls: [],
      createdAt: fromNow(0),
      answer: null,
      answerPhotoUrls: [],
      answeredAt: null,
      outcome: 'open',
      note: null,
    },
  });
  await app.show(<AnswerDisputeScreen route={route} />);
  expect(await screen.findByText('Too wet to mill')).toBeTruthy();
});

describe('after the app restarts', () => {
  async function openDisputeAnswer(device?: FakeDevice) {
    const app = sellerApp({ device });
    app.api.answer(orderRoutes.get, order);
    await app.show(<AnswerDisputeScreen route={route} />);
    return app;
  }

  it('restores an unsent delivery', async () => {
    const { device } = await openDelivery();
    await type('Weighed tonnes', '29.98');
    screen.unmount();

    await openDelivery(device);
    expect(screen.getByLabelText('Weighed tonnes')).toHaveDisplayValue('29.98');
  });

  it('does not restore a delivery that was sent', async () => {
    const { api, device } = await openDelivery();
    api.answer(orderRoutes.deliver, order);
    await type('Weighed tonnes', '29.98');
    await tap('Confirm delivery', 'Yes, delivered');
    screen.unmount();

    await openDelivery(device);
    expect(screen.getByLabelText('Weighed tonnes')).toHaveDisplayValue('');
  });

  it('restores an unsent answer to a dispute', async () => {
    const { device } = await openDisputeAnswer();
    await type('Your answer', 'It left the store at 14%');
    screen.unmount();

    await openDisputeAnswer(device);
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(
      'It left the store at 14%',
    );
  });
});

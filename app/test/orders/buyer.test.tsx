import { expect, it } from '@jest/globals';
import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { fireEvent, screen } from '@testing-library/react-native';
import { ExportOrdersScreen } from '../../src/presentation/screens/orders/ExportOrdersScreen';
import { OrderDetailScreen } from '../../src/presentation/screens/orders/OrderDetailScreen';
import { WeighLoadScreen } from '../../src/presentation/screens/orders/WeighLoadScreen';
import { tap, type } from '../offer/clerk';
import { settle, TestApp } from '../support/TestApp';
import { createDeliveredOrder, route, sampleOrder } from './sampleOrder';

async function openOrder(order: OrderDetail) {
  const app = new TestApp();
  app.api.answer(orderRoutes.get, order);
  await app.show(<OrderDetailScreen route={route} />);
  return app;
}

it('confirms only the figures that the sheet shows', async () => {
  const app = await openOrder(createDeliveredOrder(30));
  await tap('Confirm received');
  const getSheetButton = () =>
    screen.getAllByRole('button', { name: 'Confirm received' }).at(-1);

  app.api.answer(orderRoutes.get, { ...createDeliveredOrder(33), revision: 2 });
  await app.emit('data:changed', { areas: ['orders'] });
  expect(getSheetButton()).toBeDisabled();

  await tap('Show the new figures');
  await settle(() => fireEvent.press(getSheetButton()));
  expect(app.api.callsTo(orderRoutes.receive)).toMatchObject([
    { body: { revision: 2 } },
  ]);
});

it("starts a buyer's weighing of dry goods from the cooperative's DRC", async () => {
  const app = new TestApp();
  app.api.answer(orderRoutes.get, {
    ...createDeliveredOrder(30.3, { drcPercent: 31 }),
    symbol: { ...sampleOrder.symbol, weightBasis: 'dry' },
    definition: { ...sampleOrder.definition, weightBasis: 'dry' },
  });
  await app.show(
    <WeighLoadScreen
      route={{ params: { ...route.params, loadId: 'load-1' } }}
    />,
  );
  await type('Weighed tonnes', '30');
  expect(screen.getByText('9.3 dry t')).toBeTruthy();
});

it('lets the buyer weigh a delivery that has no weight', async () => {
  const app = new TestApp();
  app.api.answer(orderRoutes.get, { ...createDeliveredOrder(30), loads: [] });
  await app.show(<WeighLoadScreen route={route} />);
  await type('Weighed tonnes', '27');
  await tap('Save my weighing');
  expect(app.api.callsTo(orderRoutes.weighDelivery)).toMatchObject([
    { body: { netT: 27 } },
  ]);
});

it('shows a clash with a weighing that was saved on another phone', async () => {
  const app = new TestApp();
  app.api.answer(orderRoutes.get, createDeliveredOrder(30));
  await app.show(
    <WeighLoadScreen
      route={{ params: { ...route.params, loadId: 'load-1' } }}
    />,
  );
  await type('Weighed tonnes', '27');
  const reading = { netT: 28.9, drcPercent: null, moisturePercent: null };
  app.api.answer(orderRoutes.get, createDeliveredOrder(30, { reading }));
  await app.emit('data:changed', { areas: ['orders'] });
  expect(screen.getByText(/28\.9 t/)).toBeTruthy();
});

it('says that the photos of a deleted buyer were removed', async () => {
  await openOrder({ ...createDeliveredOrder(30), buyer: null });
  expect(screen.getByText(/photos were removed/)).toBeTruthy();
  expect(screen.queryByText('No delivery photos')).toBeNull();
});

it('shares no file for an empty range, and says why', async () => {
  const app = new TestApp();
  app.api.refuse(orderRoutes.exportWorkbook, orderRefusals.export_empty());
  await app.show(<ExportOrdersScreen />);
  await tap('Export for Excel');
  expect(app.api.callsTo(orderRoutes.exportWorkbook)).toMatchObject([
    { query: { refuseEmpty: true } },
  ]);
  expect(screen.getByText(/No orders closed on these days/)).toBeTruthy();
  expect(app.device.sharing.shareFile).not.toHaveBeenCalled();
});

it.each([
  [150, 'Free up to 150 km'],
  [0, 'The buyer pays the freight'],
])(
  'does not promise freight beyond a radius of %i km',
  async (deliveryRadiusKm, expectedText) => {
    await openOrder({
      ...sampleOrder,
      definition: { ...sampleOrder.definition, deliveryTerms: 'delivered' },
      deliveryRadiusKm,
      haulage: { hauler: 'buyer', distanceKm: 422 },
    });
    expect(screen.getByText(expectedText)).toBeTruthy();
    expect(screen.queryByText(/The cooperative pays the freight/)).toBeNull();
  },
);

it("does not promise the scale's tonnes where moisture is deducted", async () => {
  await openOrder({ ...sampleOrder, moistureDeductionKgPerT: 15 });
  expect(screen.getByText('Less the moisture deduction')).toBeTruthy();
});

it('leads with the price per kilogram for rubber', async () => {
  await openOrder({
    ...sampleOrder,
    symbol: { ...sampleOrder.symbol, commodity: 'rubber' },
    priceTHB: 78_550,
  });
  const [first, second] = screen.getAllByText(/^฿78/);
  expect(first).toHaveTextContent('฿78.55/kg');
  expect(second).toHaveTextContent('฿78,550/t');
});

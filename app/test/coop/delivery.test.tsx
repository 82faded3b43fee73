import { describe, expect, it } from '@jest/globals';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { screen } from '@testing-library/react-native';
import { MarkDeliveredScreen } from '../../src/presentation/screens/coop/deliveries/MarkDeliveredScreen';
import { RecordLoadScreen } from '../../src/presentation/screens/coop/deliveries/RecordLoadScreen';
import { AnswerDisputeScreen } from '../../src/presentation/screens/orders/AnswerDisputeScreen';
import { tap, type } from '../offer/clerk';
import { sellerApp } from '../offer/fixtures';
import {
  createDeliveredOrder,
  route,
  sampleDispute,
  sampleOrder as order,
} from '../orders/sampleOrder';
import type { FakeDevice } from '../support/FakeDevice';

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

it('offers to record a short delivery as one load of several', async () => {
  const app = await openDelivery();
  app.api.answer(orderRoutes.addLoad, order);
  await type('Weighed tonnes', '10');
  await tap('Confirm delivery', 'Only record this load');
  expect(app.api.callsTo(orderRoutes.addLoad)).toMatchObject([
    { body: { netT: 10 } },
  ]);
  expect(app.api.callsTo(orderRoutes.deliver)).toEqual([]);
  expect(app.visits).toEqual(['back']);
});

it('does not deliver a load whose answer was lost, also after a restart', async () => {
  const app = await openDelivery();
  app.api.timeOut(orderRoutes.addLoad);
  await type('Weighed tonnes', '10');
  await tap('Confirm delivery', 'Only record this load');
  screen.unmount();

  const restarted = await openDelivery(app.device);
  await tap('Confirm delivery');
  expect(screen.getByRole('button', { name: 'Yes, delivered' })).toBeDisabled();
  await tap('Only record this load');
  expect(restarted.api.callsTo(orderRoutes.addLoad)).toEqual(
    app.api.callsTo(orderRoutes.addLoad),
  );
});

it('keeps a failed delivery open when a colleague marks the order meanwhile', async () => {
  const app = await openDelivery();
  app.api.timeOut(orderRoutes.deliver);
  await type('Weighed tonnes', '29.9');
  await tap('Confirm delivery', 'Yes, delivered');

  app.api.answer(orderRoutes.get, createDeliveredOrder(30));
  app.api.refuse(
    orderRoutes.deliver,
    orderRefusals.invalid_order_move('delivered'),
  );
  await app.emit('data:changed', { areas: ['orders'] });
  await tap('Yes, delivered');

  expect(app.visits).toEqual([]);
  expect(screen.getByText(/Your figures were not saved/)).toBeTruthy();
});

describe('a load', () => {
  async function openLoad(device?: FakeDevice) {
    const app = sellerApp({ device });
    app.api.answer(orderRoutes.get, order);
    app.api.answer(orderRoutes.addLoad, order);
    await app.show(<RecordLoadScreen route={route} />);
    return app;
  }

  it('is gross less tare, whatever the hidden net field holds', async () => {
    const app = await openLoad();
    await type('Weighed tonnes', 'x');
    await tap('Gross and tare');
    await type('Gross weight', '๔๘,๕๖๐');
    await type('Tare weight', '18,440 กก.');
    await tap('Save load');
    expect(app.api.callsTo(orderRoutes.addLoad)).toMatchObject([
      { body: { netT: 30.12 } },
    ]);
  });

  it('starts with gross and tare if the last one was entered so', async () => {
    const { device } = await openLoad();
    await tap('Gross and tare');
    await type('Gross weight', '28560');
    await type('Tare weight', '18440');
    await tap('Save load');
    screen.unmount();

    await openLoad(device);
    expect(screen.getByLabelText('Gross weight')).toHaveDisplayValue('');
  });

  it('is refused with gross and tare swapped', async () => {
    await openLoad();
    await tap('Gross and tare');
    await type('Gross weight', '18440');
    await type('Tare weight', '48560');
    await tap('Save load');
    expect(screen.getByText(/tare must be less/)).toBeTruthy();
  });

  it("takes in a colleague's correction while its plate is being edited", async () => {
    const app = sellerApp();
    app.api.answer(orderRoutes.get, createDeliveredOrder(3.01));
    await app.show(
      <RecordLoadScreen
        route={{ params: { ...route.params, loadId: 'load-1' } }}
      />,
    );
    await type('Truck or weighbridge reference', '81-2345');
    app.api.answer(orderRoutes.get, {
      ...createDeliveredOrder(30.1),
      revision: 2,
    });
    await app.emit('data:changed', { areas: ['orders'] });
    await tap('Save load');
    expect(app.api.callsTo(orderRoutes.correctLoad)).toMatchObject([
      { body: { netT: 30.1, transportReference: '81-2345', revision: 2 } },
    ]);
  });

  it('is a new one, though of the same weight, once its unanswered draft is discarded', async () => {
    const app = await openLoad();
    app.api.timeOut(orderRoutes.addLoad);
    await type('Weighed tonnes', '10');
    await tap('Save load');
    screen.unmount();

    const restarted = await openLoad(app.device);
    await tap(/^Discard/);
    await type('Weighed tonnes', '10');
    await tap('Save load');
    const [first] = app.api.callsTo(orderRoutes.addLoad);
    const [second] = restarted.api.callsTo(orderRoutes.addLoad);
    expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
  });

  describe('that a colleague has recorded meanwhile', () => {
    async function typeRecordedLoad() {
      const app = await openLoad();
      await type('Weighed tonnes', '10.12');
      const { loads } = createDeliveredOrder(10.12);
      app.api.answer(orderRoutes.get, {
        ...order,
        loads: [{ ...loads[0], transportReference: '81-2345' }],
      });
      await app.emit('data:changed', { areas: ['orders'] });
      return app;
    }
    const getSaveButton = () =>
      screen.getByRole('button', { name: 'Save load' });

    it.each(['', '๘๑ ๒๓๔๕'])('is held back with the plate %j', async plate => {
      await typeRecordedLoad();
      await type('Truck or weighbridge reference', plate);
      expect(screen.getByText(/^Load 1 is already recorded/)).toBeTruthy();
      expect(getSaveButton()).toBeDisabled();
    });

    it('is saved once the clerk says that it is another', async () => {
      const app = await typeRecordedLoad();
      await tap('This is another load', 'Save load');
      expect(app.api.callsTo(orderRoutes.addLoad)).toHaveLength(1);
    });

    it('is not questioned with another plate', async () => {
      await typeRecordedLoad();
      await type('Truck or weighbridge reference', '70-1111');
      expect(getSaveButton()).toBeEnabled();
    });
  });

  it('is resent with its key after a lost answer, though the order shows it by then', async () => {
    const app = await openLoad();
    app.api.timeOut(orderRoutes.addLoad);
    app.api.answer(orderRoutes.get, createDeliveredOrder(30.2));
    await type('Weighed tonnes', '30.2');
    await tap('Save load', 'Save load');
    const [first, second] = app.api.callsTo(orderRoutes.addLoad);
    expect(second).toEqual(first);
    expect(first.idempotencyKey).toEqual(expect.any(String));
  });
});

it('shows the complaint to the clerk who answers it', async () => {
  const app = sellerApp();
  app.api.answer(orderRoutes.get, {
    ...order,
    state: 'disputed',
    dispute: sampleDispute,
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

import { describe, expect, it } from '@jest/globals';
import type { Role } from '@kwian/core/contract/common/route';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import {
  notificationRoutes,
  type Notice,
} from '@kwian/core/contract/services/notifications';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { NotificationsScreen } from '../../src/presentation/screens/notifications/NotificationsScreen';
import { createNotice } from '../support/createNotice';
import { page, sampleNotification } from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

describe('the list', () => {
  it.each<[Role, Notice['type'], string, unknown]>([
    ['buyer', 'outbid', 'AuctionDetail', { auctionId: 'subject' }],
    [
      'buyer',
      'maximum_passed',
      'AuctionDetail',
      { auctionId: 'subject', opensAutoBid: true },
    ],
    ['admin', 'auction_cancelled', 'AuctionDetail', { auctionId: 'subject' }],
    ['buyer', 'late', 'OrderDetail', { orderId: 'subject' }],
    ['buyer', 'rejected', 'AwaitingVerification', undefined],
    ['seller', 'auction_result', 'Lot', { auctionId: 'subject' }],
    ['seller', 'schedule_ended', 'Schedule', { scheduleId: 'subject' }],
  ])(
    'takes the %s from "%s" to %s, and marks it read',
    async (role, type, name, params) => {
      const app = new TestApp({ role });
      const unread = sampleNotification(createNotice(type));
      app.api.answer(notificationRoutes.list, page([unread]));
      await app.show(<NotificationsScreen />);
      await settle(() => fireEvent.press(screen.getByText('09:00 · New')));
      expect(app.visits).toEqual([{ name, params }]);
      expect(app.api.callsTo(notificationRoutes.markRead)).toMatchObject([
        { params: { id: unread.id } },
      ]);
    },
  );

  it('draws a band for each Bangkok day', async () => {
    const app = new TestApp();
    app.api.answer(
      notificationRoutes.list,
      page([
        sampleNotification(createNotice('won')),
        sampleNotification(createNotice('late'), {
          createdAt: '2027-01-31T17:00:00.000Z',
        }),
        sampleNotification(createNotice('lost'), {
          createdAt: '2027-01-31T16:59:00.000Z',
        }),
      ]),
    );
    await app.show(<NotificationsScreen />);
    const lines = screen
      .getAllByText(/^(Today|Yesterday|\d\d:\d\d)/)
      .flatMap(line => line.children);
    expect(lines).toEqual([
      'Today',
      '09:00 · New',
      '00:00 · New',
      'Yesterday',
      '23:59 · New',
    ]);
  });
});

describe('alerts', () => {
  it('open their subject from a cold start', async () => {
    const app = new TestApp();
    app.device.tapAlert({ type: 'won', refId: 'order-1' });
    await app.launch(BuyerApp);
    expect(app.api.callsTo(orderRoutes.get)).toMatchObject([
      { params: { id: 'order-1' } },
    ]);
  });

  it('hide the open sheet of the screen that they navigate away from', async () => {
    const app = new TestApp();
    const pressText = (text: string) =>
      settle(() => fireEvent.press(screen.getByText(text)));
    const isModalVisible = () => screen.UNSAFE_getByType(Modal).props.visible;
    await app.launch(BuyerApp);
    await pressText('Account');
    await pressText('Sign out');
    expect(isModalVisible()).toBe(true);

    await settle(() => app.device.tapAlert({ type: 'won', refId: 'order-1' }));
    expect(isModalVisible()).toBe(false);
  });
});

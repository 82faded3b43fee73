import { describe, expect, it } from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions';
import {
  noticeSchema,
  notificationRoutes,
  type Notice,
} from '@kwian/core/contract/notifications';
import { orderRoutes } from '@kwian/core/contract/orders';
import type { Role } from '@kwian/core/contract/route';
import { LANGUAGES } from '@kwian/core/language';
import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { NotificationsScreen } from '../../src/presentation/screens/notifications/NotificationsScreen';
import { wordNotice } from '../../src/presentation/screens/notifications/wordNotice';
import {
  fromNow,
  page,
  sampleAuction,
  sampleNotification,
} from '../support/fixtures';
import { settle, TestApp } from '../support/TestApp';

const TYPES = noticeSchema.options.map(option => option.shape.type.value);
const FACTS = {
  symbolCode: 'RICE-HM-A',
  commodity: 'rice',
  weightBasis: 'as_weighed',
  reference: 'KW-100-001',
  startsAt: fromNow(0),
  deliverBy: fromNow(DAY_MS),
  expiresOn: '2027-03-01',
  volumeT: 50,
  soldT: 40,
  qtyT: 30,
  keptT: 20,
  priceTHB: 15_500,
  highBidTHB: 16_000,
  outcome: 'buyer',
};
const OTHERWISE = { soldT: 0, keptT: 0, outcome: 'seller' };

const notice = (type: Notice['type'], refId = 'subject', facts = {}) =>
  noticeSchema.parse({ type, refId, facts: { ...FACTS, ...facts } });

describe('wording', () => {
  it.each(TYPES)('has every figure of "%s" in both languages', type => {
    for (const language of LANGUAGES) {
      const wordings = [
        wordNotice(notice(type), 'buyer', language),
        wordNotice(notice(type, 'subject', OTHERWISE), 'seller', language),
      ];
      for (const words of wordings.flatMap(({ title, body }) => [
        title,
        body,
      ])) {
        expect(words).not.toMatch(/\{\{|notices\.|undefined|\d{4}-\d\d/);
        expect(/[ก-ฮ]/.test(words)).toBe(language === 'th');
      }
    }
  });

  it('gives rubber in dry tonnes and per kilogram', () => {
    const latex = {
      commodity: 'rubber',
      weightBasis: 'dry',
      highBidTHB: 58_600,
    };
    const outbid = notice('outbid', 'subject', latex);
    expect(wordNotice(outbid, 'buyer', 'en').body).toBe(
      'The high bid rose to ฿58,600/dry t (฿58.60/dry kg), leaving you 20 dry t of your 30 dry t.',
    );
  });

  it('says what a partly outbid buyer keeps', () => {
    expect(wordNotice(notice('outbid'), 'buyer', 'en')).toEqual({
      title: 'Partly outbid on RICE-HM-A',
      body: 'The high bid rose to ฿16,000/t, leaving you 20 t of your 30 t.',
    });
  });
});

describe('the list', () => {
  it.each<[Role, Notice['type'], string, unknown]>([
    ['buyer', 'outbid', 'AuctionDetail', { auctionId: 'subject' }],
    ['buyer', 'late', 'OrderDetail', { orderId: 'subject' }],
    ['buyer', 'rejected', 'AwaitingVerification', undefined],
    ['seller', 'auction_result', 'Lot', { auctionId: 'subject' }],
    ['seller', 'schedule_ended', 'Schedule', { scheduleId: 'subject' }],
  ])(
    'takes a %s from "%s" to %s, and marks it read',
    async (role, type, name, params) => {
      const app = new TestApp({ role });
      const unread = sampleNotification(notice(type));
      app.api.answer(notificationRoutes.list, page([unread]));
      await app.show(<NotificationsScreen />);
      await settle(() => fireEvent.press(screen.getByText('09:00 · New')));
      expect(app.visits).toEqual([{ name, params }]);
      expect(app.api.callsTo(notificationRoutes.markRead)).toEqual([
        { params: { id: unread.id } },
      ]);
    },
  );

  it('draws a band for each Bangkok day', async () => {
    const app = new TestApp();
    app.api.answer(
      notificationRoutes.list,
      page([
        sampleNotification(notice('won')),
        sampleNotification(notice('late'), {
          createdAt: '2027-01-31T17:00:00.000Z',
        }),
        sampleNotification(notice('lost'), {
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

  it('skip the auction on screen, and replace older news of the same auction', async () => {
    const app = new TestApp();
    await app.launch(BuyerApp);
    await settle(() =>
      app.device.tapAlert({ type: 'starting', refId: 'watched' }),
    );
    for (const news of [
      notice('outbid', 'watched'),
      notice('outbid', 'other'),
      notice('lost', 'other'),
    ]) {
      await app.emit('notification:new', sampleNotification(news));
    }
    expect(
      app.device.alerts.show.mock.calls.map(([alert]) => alert.id),
    ).toEqual(['auction:other', 'auction:other']);
  });

  it("remind of followed starts by the server's clock, and drop one that is called off", async () => {
    const app = new TestApp();
    const upcoming = [-1, 3, 60].map(minutes =>
      sampleAuction({
        id: `in-${minutes}`,
        status: 'scheduled',
        startsAt: fromNow(minutes * MINUTE_MS),
      }),
    );
    app.api.respond(auctionRoutes.list, ({ query }) =>
      page(query?.followed ? upcoming : []),
    );
    const pending = () => app.device.alerts.setReminders.mock.lastCall?.[0];
    await app.launch(BuyerApp);
    expect(pending()).toMatchObject([
      { dueInMs: 3 * MINUTE_MS, title: 'RICE-HM-A is due to open at 09:03' },
      { dueInMs: 55 * MINUTE_MS, body: '50 t from Thung Kula Cooperative.' },
    ]);

    upcoming.pop();
    await app.emit('data:changed', { areas: ['auctions'] });
    expect(pending()).toHaveLength(1);
  });
});

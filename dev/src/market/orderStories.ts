import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import type { Client } from '../../../server/test/support/client';
import { deliver, deliverHalf } from './deliveries';
import type { DemoScenario } from './demoScenario';
import { drawGoods, type Goods } from './drawings';
import { LOTS, type LotCode } from './lots';
import { offerLot } from './offers';
import { pauseAt, type Story } from './step';

// The last minutes of an hour, when no rival takes a turn that could spoil the plot.
const AUCTION_MIN = 10;
const HOURS_BETWEEN_EVENTS = 14;

interface Deal {
  scenario: DemoScenario;
  buyer: Client;
  seller: Client;
  goods: Goods;
  params: { id: string };
}

type OrderEvent = (deal: Deal) => Promise<unknown>;

const delivered: OrderEvent = ({ scenario, seller, params }) =>
  deliver(scenario, seller, params.id);

const halfDelivered: OrderEvent = ({ scenario, seller, params }) =>
  deliverHalf(scenario, seller, params.id);

const received: OrderEvent = ({ buyer, params }) =>
  buyer.call(orderRoutes.receive, { params, body: {} });

const disputed: OrderEvent = async ({ scenario, buyer, goods, params }) =>
  buyer.call(orderRoutes.dispute, {
    params,
    body: {
      reason:
        'About two tonnes at the back of the lorry arrived wet, and some of it is mouldy.',
      photoUrls: await scenario.album(buyer, goods, () => drawGoods(goods)),
    },
  });

const answered: OrderEvent = ({ seller, params }) =>
  seller.call(orderRoutes.answerDispute, {
    params,
    body: {
      reason:
        'The load left us dry. The driver says that the tarpaulin tore in a storm.',
    },
  });

const resolved: OrderEvent = async ({ scenario, buyer, params }) => {
  const { dispute, priceTHB } = await buyer.call(orderRoutes.get, { params });
  if (!dispute) return;
  await scenario.admin.call(disputeRoutes.resolve, {
    params: { id: dispute.id },
    body: {
      outcome: 'buyer',
      remedy: { kind: 'reduce', amountTHB: 2 * priceTHB },
      note: 'The two wet tonnes are not to be paid for.',
    },
  });
};

/** Between them they leave both test buyers an order in every state. */
const PLOTS: { code: LotCode; hoursAgo: number; events: OrderEvent[] }[] = [
  {
    code: 'RICE-GL-10',
    hoursAgo: 200,
    events: [delivered, disputed, answered, resolved],
  },
  { code: 'RUB-STR-20', hoursAgo: 150, events: [delivered, received] },
  { code: 'RUB-USS', hoursAgo: 80, events: [] },
  { code: 'RICE-PADDY-HM', hoursAgo: 50, events: [delivered, disputed] },
  { code: 'RUB-RSS-3', hoursAgo: 26, events: [delivered] },
  { code: 'RICE-HM-A', hoursAgo: 20, events: [halfDelivered] },
];

/** Each test buyer asks for over half of the lot, so the second is filled in part. */
async function sellToTestBuyers(
  scenario: DemoScenario,
  code: LotCode,
): Promise<Auction> {
  const lot = await offerLot(scenario, code, { durationMin: AUCTION_MIN });
  const qtyT = Math.round(lot.volumeT * 0.6);
  const priceTHB = lot.minPriceTHB + 2 * lot.tickTHB;
  await scenario.bid(scenario.trader('secondBuyer'), lot, qtyT, priceTHB);
  await scenario.bid(
    scenario.trader('buyer'),
    lot,
    qtyT,
    priceTHB + lot.tickTHB,
  );
  return lot;
}

async function befall(
  scenario: DemoScenario,
  code: LotCode,
  auctionId: string,
  event: OrderEvent,
): Promise<void> {
  const { cooperative, goods } = LOTS[code];
  const seller = scenario.staffOf(cooperative);
  for (const buyer of [
    scenario.trader('buyer'),
    scenario.trader('secondBuyer'),
  ]) {
    const orders = await buyer.call(orderRoutes.list, { query: { auctionId } });
    for (const { id } of orders.items) {
      await event({ scenario, buyer, seller, goods, params: { id } });
    }
  }
}

export const orderStories = (scenario: DemoScenario, nowMs: number): Story[] =>
  PLOTS.map(({ code, hoursAgo, events }) => {
    const closesAtMs = (Math.floor(nowMs / HOUR_MS) - hoursAgo) * HOUR_MS;
    const opensAtMs = closesAtMs - AUCTION_MIN * MINUTE_MS;
    let lot: Auction | undefined;
    return [
      {
        atMs: opensAtMs,
        act: async () => (lot = await sellToTestBuyers(scenario, code)),
      },
      pauseAt(opensAtMs + (AUCTION_MIN + 1) * MINUTE_MS),
      ...events.map((event, index) => ({
        atMs: opensAtMs + (index + 1) * HOURS_BETWEEN_EVENTS * HOUR_MS,
        act: async () => lot && befall(scenario, code, lot.id, event),
      })),
    ];
  });

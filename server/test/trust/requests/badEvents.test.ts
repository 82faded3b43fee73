import { once } from 'node:events';
import { auctionRoomSchema } from '@kwian/core/contract/events';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { Listener } from '../../support/listener';
import { startMarket, type TestMarket } from '../../support/testMarket';
import { fieldsOf, ODD_JSON, replacing } from './oddInput';
import { expectWorded } from './prober';
import { Stage } from './stage';

const NAMES = ['auction:join', 'auction:leave', 'market:join', 'market:leave'];
const UNKNOWN_NAMES = ['bid:new', 'error', '__proto__', 'toString', '', 7];
const SHALLOW_JSON = ODD_JSON.filter(json => !json.startsWith('[['));

let market: TestMarket;
let stage: Stage;

beforeAll(async () => {
  market = await startMarket();
  stage = await Stage.in(market);
});
afterAll(() => market.stop());

async function connect(language = 'en') {
  const socket = io(market.url, {
    auth: { token: stage.buyer.session.accessToken },
    extraHeaders: { 'accept-language': language },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  await once(socket, 'connect');
  return socket;
}

async function expectStillServing() {
  const auction = await stage.liveAuction();
  const listener = await market.listen(stage.buyer, auction);
  await market.bid(stage.buyer, auction, 10, 15_000);
  expect(await listener.waitFor('bid:new')).toMatchObject({ qtyT: 10 });
}

it.each([...NAMES, ...UNKNOWN_NAMES])(
  'answers %j whatever it carries, with or without an acknowledgement',
  async name => {
    const [english, thai] = [await connect('en'), await connect('th')];
    const room = { auctionId: (await stage.liveAuction()).id };
    const isKnown = NAMES.includes(name as string);
    for (const field of [[], ...(isKnown ? fieldsOf(auctionRoomSchema) : [])]) {
      const payloads = SHALLOW_JSON.map(odd => [
        JSON.parse(replacing(room, field, odd)),
      ]);
      for (const sent of [...payloads, [], [Buffer.of(0)], [room, room]]) {
        english.emit(name as string, ...sent);
        const [en, th] = await Promise.all(
          [english, thai].map(socket =>
            socket.emitWithAck(name as string, ...sent),
          ),
        );
        expect(en.code).toBeOneOf(
          isKnown ? [undefined, 'invalid_input', 'not_found'] : ['not_found'],
        );
        if (!en.ok) expectWorded(en, th);
      }
    }
    await expectStillServing();
  },
);

it('refuses every odd token', async () => {
  for (const json of SHALLOW_JSON) {
    await expect(
      Listener.withToken(market.url, JSON.parse(json)),
    ).rejects.toThrow('unauthorized');
  }
});

it.each([
  ['no packet at all', 'hello'],
  ['broken JSON', '2["auction:join",'],
  ['no event name', '2[]'],
  ['an object for a name', '2[{"toString":1}]'],
  ['a reserved name', '2["disconnect"]'],
  ['a second handshake', '0{"token":1}'],
  ['an oversized message', `2["auction:join","${'x'.repeat(16_001)}"]`],
])('drops a socket that sends %s, and only that one', async (_, packet) => {
  const [sender, neighbour] = [await connect(), await connect()];
  sender.io.engine.write(packet);
  await once(sender, 'disconnect');
  expect(await neighbour.emitWithAck('market:join')).toEqual({ ok: true });
});

it('outlasts deep nesting, and an acknowledgement that it never asked for', async () => {
  const socket = await connect();
  const nested = '['.repeat(7000) + ']'.repeat(7000);
  socket.io.engine.write(`299["auction:join",{"auctionId":${nested}}]`);
  socket.io.engine.write('398[]');
  expect(await socket.emitWithAck('market:join')).toEqual({ ok: true });
});

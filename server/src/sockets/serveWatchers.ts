import { randomInt } from 'node:crypto';
import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import {
  commonRefusals,
  type RefusalBody,
} from '@kwian/core/contract/common/refusal';
import {
  auctionRoomSchema,
  type Acknowledgement,
  type ClientToServerEvents,
} from '@kwian/core/contract/events';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import type { Logger } from 'pino';
import type { RateLimiter } from '../platform/access/rateLimiter';
import { asRefusal } from '../platform/http/asRefusal';
import { preferredLanguage } from '../platform/http/language';
import {
  auctionRoom,
  audienceRoom,
  batchedRoom,
  MARKET_ROOM,
  ownRooms,
  sectionRoom,
  SECTIONS,
} from '../platform/realtime/rooms';
import type { Sockets, Watcher } from '../platform/realtime/sockets';
import type { Admission } from './admission';

export const MAX_AUCTIONS_PER_SOCKET = 64;
const MAX_SOCKETS_PER_ACCOUNT = 50;

interface Door {
  readonly admission: Admission;
  readonly limiter: RateLimiter;
  readonly log: Logger;
}

type Requests = Record<
  keyof ClientToServerEvents,
  (payload: unknown) => void | Promise<void>
>;

const refusalFor = (
  socket: Watcher,
  error: unknown,
  log: Logger,
): RefusalBody =>
  asRefusal(error, log, 'socket').toBody(
    preferredLanguage(socket.handshake.headers['accept-language']),
  );

function tokenOf(socket: Watcher): string {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') throw commonRefusals.unauthorized();
  return token;
}

async function admit(
  socket: Watcher,
  { admission, limiter }: Door,
): Promise<void> {
  const actor = await admission.identify(tokenOf(socket));
  const { userId } = actor;
  await limiter.spend('socketRequests', userId);
  const most = limiter.scaled(MAX_SOCKETS_PER_ACCOUNT);
  const connected = socket.nsp.adapter.rooms.get(audienceRoom({ userId }));
  if (connected && connected.size >= most) {
    throw systemRefusals.too_many_sockets(most);
  }
  socket.data.actor = actor;
}

function requestsOf(socket: Watcher, admission: Admission): Requests {
  const watching = new Set<string>();
  const section = randomInt(SECTIONS);

  function roomsOf(auctionId: string, batched = false): string[] {
    const room = batchedRoom(auctionId);
    return batched
      ? [room, sectionRoom(room, section)]
      : [auctionRoom(auctionId)];
  }

  async function leave(auctionId: string, batched: boolean): Promise<void> {
    for (const room of roomsOf(auctionId, batched)) await socket.leave(room);
  }

  return {
    async 'auction:join'(payload) {
      const { auctionId, batched } = parseOrRefuse(auctionRoomSchema, payload);
      if (
        !watching.has(auctionId) &&
        watching.size >= MAX_AUCTIONS_PER_SOCKET
      ) {
        throw systemRefusals.too_many_rooms(MAX_AUCTIONS_PER_SOCKET);
      }
      await admission.allowWatching(socket.data.actor, auctionId);
      watching.add(auctionId);
      await leave(auctionId, !batched);
      await socket.join(roomsOf(auctionId, batched));
    },
    async 'auction:leave'(payload) {
      const { auctionId } = parseOrRefuse(auctionRoomSchema, payload);
      watching.delete(auctionId);
      await leave(auctionId, false);
      await leave(auctionId, true);
    },
    'market:join'() {
      // Quotes cover every cooperative's lots, and a seller sees only its own.
      if (socket.data.actor.role === 'seller') throw commonRefusals.forbidden();
      return socket.join(MARKET_ROOM);
    },
    'market:leave': () => socket.leave(MARKET_ROOM),
  };
}

function answerRequests(socket: Watcher, door: Door): void {
  const requests = requestsOf(socket, door.admission);

  async function answer(
    name: keyof Requests,
    payload: unknown,
  ): Promise<Acknowledgement> {
    try {
      await door.limiter.spend('socketRequests', socket.data.actor.userId);
      if (!Object.hasOwn(requests, name)) throw commonRefusals.not_found();
      await requests[name](payload);
      return { ok: true };
    } catch (error) {
      return { ok: false, ...refusalFor(socket, error, door.log) };
    }
  }

  // One at a time, so that a leave cannot overtake the join before it.
  let previous = Promise.resolve();
  socket.onAny((name: keyof Requests, ...sent: unknown[]) => {
    const acknowledge = sent.find(
      (part): part is (answer: Acknowledgement) => void =>
        typeof part === 'function',
    );
    previous = previous
      .then(() => answer(name, sent[0]))
      .then(acknowledgement => acknowledge?.(acknowledgement));
  });
}

/** Lets in sockets that carry a good token, and puts them in the rooms that they may hear. */
export function serveWatchers(sockets: Sockets, door: Door): void {
  sockets.use((socket, next) => {
    admit(socket, door).then(
      () => next(),
      (error: unknown) => {
        const data = refusalFor(socket, error, door.log);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  sockets.on('connection', socket => {
    void socket.join(ownRooms(socket.data.actor));
    answerRequests(socket, door);
    // A session that ended during the handshake found no socket in its room to disconnect.
    door.admission
      .identify(tokenOf(socket))
      .catch(() => socket.disconnect(true));
  });
}

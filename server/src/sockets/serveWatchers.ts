import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import {
  commonRefusals,
  type RefusalBody,
} from '@kwian/core/contract/common/refusal';
import {
  auctionRoomSchema,
  marketRoomSchema,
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
  COMPACT_MARKET_ROOM,
  MARKET_ROOM,
  ownRooms,
  SECTIONED_ROOMS,
} from '../platform/realtime/rooms';
import type { Sockets, Watcher } from '../platform/realtime/sockets';
import type { Admission } from './admission';
import { joinWithSection, leaveWithSection } from './sections';

export const MAX_AUCTIONS_PER_SOCKET = 64;
const MAX_SOCKETS_PER_ACCOUNT = 50;

interface SocketContext {
  readonly admission: Admission;
  readonly limiter: RateLimiter;
  readonly log: Logger;
}

type Requests = Record<
  keyof ClientToServerEvents,
  (payload: unknown) => void | Promise<{ seq: number } | void>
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
  { admission, limiter }: SocketContext,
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

function createRequestHandlers(
  socket: Watcher,
  admission: Admission,
): Requests {
  const watching = new Set<string>();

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
      if (!batched) {
        await leaveWithSection(socket, batchedRoom(auctionId));
        return socket.join(auctionRoom(auctionId));
      }
      await socket.leave(auctionRoom(auctionId));
      await joinWithSection(socket, batchedRoom(auctionId));
      // Read after the join, as a gateway may have passed on events in between.
      return {
        seq: await admission.allowWatching(socket.data.actor, auctionId),
      };
    },
    async 'auction:leave'(payload) {
      const { auctionId } = parseOrRefuse(auctionRoomSchema, payload);
      watching.delete(auctionId);
      await socket.leave(auctionRoom(auctionId));
      await leaveWithSection(socket, batchedRoom(auctionId));
    },
    'market:join'(payload) {
      // Quotes cover every cooperative's lots, and a seller sees only its own.
      if (socket.data.actor.role === 'seller') throw commonRefusals.forbidden();
      const isCompact = marketRoomSchema.safeParse(payload).data?.compact;
      return joinWithSection(
        socket,
        isCompact ? COMPACT_MARKET_ROOM : MARKET_ROOM,
      );
    },
    async 'market:leave'() {
      await leaveWithSection(socket, MARKET_ROOM);
      await leaveWithSection(socket, COMPACT_MARKET_ROOM);
    },
  };
}

function answerRequests(socket: Watcher, context: SocketContext): void {
  const requests = createRequestHandlers(socket, context.admission);

  async function answer(
    name: keyof Requests,
    payload: unknown,
  ): Promise<Acknowledgement> {
    try {
      await context.limiter.spend('socketRequests', socket.data.actor.userId);
      if (!Object.hasOwn(requests, name)) throw commonRefusals.not_found();
      return { ok: true, ...(await requests[name](payload)) };
    } catch (error) {
      return { ok: false, ...refusalFor(socket, error, context.log) };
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
export function serveWatchers(sockets: Sockets, context: SocketContext): void {
  sockets.use((socket, next) => {
    admit(socket, context).then(
      () => next(),
      (error: unknown) => {
        const data = refusalFor(socket, error, context.log);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  sockets.on('connection', socket => {
    for (const room of ownRooms(socket.data.actor)) {
      void (SECTIONED_ROOMS.includes(room)
        ? joinWithSection(socket, room)
        : socket.join(room));
    }
    answerRequests(socket, context);
    // A session that ended during the handshake found no socket in its room to disconnect.
    context.admission
      .identify(tokenOf(socket))
      .catch(() => socket.disconnect(true));
  });
}

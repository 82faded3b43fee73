import type { Observable } from '../../domain/observable';
import type { Connection, Realtime } from '../../domain/realtime';
import { ANSWER_TIMEOUT_MS, type MarketSocket } from './marketSocket';
import { Rooms, type RoomRequests } from './Rooms';

export function createSocketRealtime(
  socket: MarketSocket,
  connection: Observable<Connection>,
): Realtime {
  const rooms = new Rooms(socket);
  const asking = (): ReturnType<MarketSocket['timeout']> =>
    socket.timeout(ANSWER_TIMEOUT_MS);

  const marketRequests: RoomRequests = {
    join: () => asking().emitWithAck('market:join', { compact: true }),
    leave: () => asking().emitWithAck('market:leave'),
  };
  const createAuctionRequests = (auctionId: string): RoomRequests => ({
    join: () =>
      asking().emitWithAck('auction:join', { auctionId, batched: true }),
    leave: () => asking().emitWithAck('auction:leave', { auctionId }),
  });

  const listeners = new Map<string, Set<(payload: never) => void>>();
  const dispatch = (name: string, payload: unknown): void =>
    listeners.get(name)?.forEach(listener => listener(payload as never));
  socket.onAny(dispatch);
  socket.on('auction:batch', ({ events }) => {
    for (const { name, payload } of events) dispatch(name, payload);
  });

  return {
    connection,
    on(name, listener) {
      const registered = listeners.get(name) ?? new Set();
      listeners.set(name, registered.add(listener));
      return () => void registered.delete(listener);
    },
    joinAuction: (auctionId, onJoined) =>
      rooms.join(
        `auction:${auctionId}`,
        createAuctionRequests(auctionId),
        onJoined,
      ),
    joinMarket: onJoined => rooms.join('market', marketRequests, onJoined),
  };
}

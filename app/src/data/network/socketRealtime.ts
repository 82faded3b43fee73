import type { Observable } from '../../domain/observable';
import type { Connection, Realtime } from '../../domain/realtime';
import { ANSWER_TIMEOUT_MS, type MarketSocket } from './marketSocket';
import { Rooms, type Door } from './Rooms';

export function createSocketRealtime(
  socket: MarketSocket,
  connection: Observable<Connection>,
): Realtime {
  const rooms = new Rooms(socket);
  const asking = (): ReturnType<MarketSocket['timeout']> =>
    socket.timeout(ANSWER_TIMEOUT_MS);

  const marketDoor: Door = {
    join: () => asking().emitWithAck('market:join'),
    leave: () => asking().emitWithAck('market:leave'),
  };
  const auctionDoor = (auctionId: string): Door => ({
    join: () =>
      asking().emitWithAck('auction:join', { auctionId, batched: true }),
    leave: () => asking().emitWithAck('auction:leave', { auctionId }),
  });

  socket.on('auction:batch', ({ events }) => {
    for (const { name, payload } of events) {
      socket.listeners(name).forEach(listener => listener(payload as never));
    }
  });

  return {
    connection,
    on(name, listener) {
      socket.on(name, listener as never);
      return () => void socket.off(name, listener as never);
    },
    joinAuction: (auctionId, onJoined) =>
      rooms.join(`auction:${auctionId}`, auctionDoor(auctionId), onJoined),
    joinMarket: onJoined => rooms.join('market', marketDoor, onJoined),
  };
}

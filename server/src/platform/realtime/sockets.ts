import type {
  ClientToServerEvents,
  ServerEvents,
  ServerToClientEvents,
} from '@kwian/core/contract/events';
import { SECOND_MS } from '@kwian/core/limits';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Actor } from '../actor';
import { sectionRoom, SECTIONS } from './rooms';

interface SocketData {
  actor: Actor;
}

export type Sockets = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

export type Watcher = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

// A dead link shows within the two together. A ping queues behind the events sent before
// it, so a client that falls further behind than the timeout is dropped too.
export const PING_INTERVAL_MS = 4 * SECOND_MS;
export const PING_TIMEOUT_MS = 4 * SECOND_MS;

const MAX_MESSAGE_BYTES = 16_000;

export const createSockets = (): Sockets =>
  new Server({
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    connectTimeout: 10 * SECOND_MS,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });

/** A way out for events. */
export interface Outlet {
  readonly sockets: Sockets;
  /** False where nobody would hear, which spares encoding the event. */
  reaches(room: string): boolean;
  /** The rooms through which a batched room is written to. */
  partsOf(room: string): string[];
}

export function ownOutlet(sockets: Sockets): Outlet {
  const reaches = (room: string): boolean =>
    sockets.sockets.adapter.rooms.has(room);
  return {
    sockets,
    reaches,
    partsOf: room =>
      Array.from({ length: SECTIONS }, (_, n) => sectionRoom(room, n)).filter(
        reaches,
      ),
  };
}

export function emitThrough<Name extends keyof ServerEvents>(
  outlet: Outlet,
  room: string,
  name: Name,
  payload: ServerEvents[Name],
): void {
  if (!outlet.reaches(room)) return;
  // Socket.IO's types cannot pair a generic name with its payload.
  outlet.sockets.to(room).emit(name, ...([payload] as never));
}

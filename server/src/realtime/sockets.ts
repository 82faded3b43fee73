import type {
  ClientToServerEvents,
  ServerToClientEvents,
} from '@kwian/core/contract/events';
import { SECOND_MS } from '@kwian/core/limits';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Actor } from '../actor';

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
}

export const ownOutlet = (sockets: Sockets): Outlet => ({
  sockets,
  reaches: room => sockets.sockets.adapter.rooms.has(room),
});

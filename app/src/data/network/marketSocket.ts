import type {
  ClientToServerEvents,
  ServerToClientEvents,
} from '@kwian/core/contract/events';
import { SECOND_MS } from '@kwian/core/limits';
import { io, type Manager, type Socket } from 'socket.io-client';

export type MarketSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export const ANSWER_TIMEOUT_MS = 8 * SECOND_MS;

export function createMarketSocket(apiUrl: string): MarketSocket {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    timeout: ANSWER_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
    // The library's own retries stop for good once the server has refused or dropped a socket.
    reconnection: false,
  });

  // The library leaves a handshake pending when it gives up on it, and later ones may queue behind it for good.
  const manager: Partial<Pick<Manager, 'engine'>> = socket.io;
  const hangUp = (): void => void manager.engine?.transport.close();
  socket.io.on('error', hangUp).on('close', hangUp);
  return socket;
}

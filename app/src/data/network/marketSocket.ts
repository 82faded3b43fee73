import type {
  ClientToServerEvents,
  ServerToClientEvents,
} from '@kwian/core/contract/events';
import { SECOND_MS } from '@kwian/core/limits';
import { io, type Socket } from 'socket.io-client';

export type MarketSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export const ANSWER_TIMEOUT_MS = 8 * SECOND_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8 * SECOND_MS;

/** Doubles with each failure, and is spread out so that a restarted server is not met by every phone at once. */
export const retryDelayMs = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) *
  (0.5 + Math.random() / 2);

export const createMarketSocket = (apiUrl: string): MarketSocket =>
  io(apiUrl, {
    transports: ['websocket'],
    timeout: ANSWER_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
    // The library's own retries stop for good once the server has refused or dropped a socket.
    reconnection: false,
  });

import { SECOND_MS } from '@kwian/core/limits';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { createSockets, type Sockets } from '../../platform/realtime/sockets';

const RECONNECT_MS = 250;
const SILENCE_MS = 5 * SECOND_MS;
// Some seconds of the busiest market, for a gateway that falls behind.
const STREAM_LENGTH = 100_000;

export interface RedisLink {
  /** Joined, through the Redis Streams adapter, to those of the other processes. */
  readonly sockets: Sockets;
  readonly redis: Redis;
  /** Sends a message, unless Redis is away: nothing piles up during an outage. */
  tell(channel: string, message: unknown): void;
  /** Hears the messages of one channel. */
  hear(channel: string, listener: (message: never) => void): void;
  close(): void;
}

export function linkToRedis(url: string, log: Logger): RedisLink {
  const redis = new Redis(url, {
    // The adapter leaves some commands unawaited, so they must wait rather than fail.
    maxRetriesPerRequest: null,
    retryStrategy: () => RECONNECT_MS,
    socketTimeout: SILENCE_MS,
  });
  const subscriber = redis.duplicate();
  const note = (error: unknown): void =>
    log.debug({ err: error }, 'Redis failed');
  const warn = (error: unknown): void =>
    log.warn({ err: error }, 'Redis is away');
  subscriber.on('error', note);
  redis.on('error', note).once('error', warn);
  redis.on('ready', () => {
    log.info('Redis is connected');
    redis.off('error', warn).once('error', warn);
  });

  const adapter = createAdapter(redis, {
    streamName: 'kwian:events',
    maxLen: STREAM_LENGTH,
    blockTimeInMs: SECOND_MS,
    onlyPlaintext: true,
  });

  return {
    sockets: createSockets().adapter(adapter),
    redis,
    tell(channel, message) {
      if (redis.status !== 'ready') return;
      redis.publish(channel, JSON.stringify(message)).catch(note);
    },
    hear(channel, listener) {
      subscriber.on('message', (_channel, text) =>
        listener(JSON.parse(text) as never),
      );
      subscriber.subscribe(channel).catch(note);
    },
    close() {
      subscriber.disconnect();
      redis.disconnect();
    },
  };
}

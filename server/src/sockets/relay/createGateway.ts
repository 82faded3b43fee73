import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { systemRoutes } from '@kwian/core/contract/services/system';
import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { RateLimiter } from '../../platform/access/rateLimiter';
import { createEndpoint, type Endpoint } from '../../platform/http/endpoint';
import { sendAnswer, sendRefusal } from '../../platform/http/respond';
import { SetupError, type Settings } from '../../platform/settings';
import { serveWatchers } from '../serveWatchers';
import { linkToRedis } from './redis';
import { RemoteBook } from './remoteBook';

const healthApi = (book: RemoteBook): Express =>
  express()
    .disable('x-powered-by')
    .get(systemRoutes.health.path, (_request, response) =>
      book.isConnected
        ? sendAnswer(response, systemRoutes.health, { status: 'ok' })
        : sendRefusal(response, systemRefusals.unavailable(), 'en'),
    );

/** A process that only serves sockets. It needs Redis, and neither database nor key. */
export function createGateway(settings: Settings, log: Logger): Endpoint {
  if (!settings.REDIS_URL) {
    throw new SetupError(
      "A gateway needs REDIS_URL, the same as the server's.",
    );
  }
  const link = linkToRedis(settings.REDIS_URL, log);
  const { sockets } = link;
  const book = new RemoteBook(link, () => {
    log.warn('lost touch with the book; clients will reconnect');
    // Closing the transport makes a client come back by itself, show its token and resync.
    for (const socket of sockets.sockets.sockets.values())
      socket.conn.close(true);
  });
  const limiter = new RateLimiter(settings.RATE_LIMIT_SCALE);
  serveWatchers(sockets, { admission: book, limiter, log });
  const endpoint = createEndpoint({ settings, log }, sockets, () =>
    healthApi(book),
  );

  return {
    ...endpoint,
    async stop() {
      await endpoint.stop();
      book.close();
    },
  };
}

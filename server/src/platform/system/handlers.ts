import { systemRoutes } from '@kwian/core/contract/services/system';
import { toIso } from '@kwian/core/format/time';
import { handle, type Handler } from '../http/handler';

export const systemHandlers: Handler[] = [
  handle(systemRoutes.health, ({ store }) => {
    store.get('SELECT 1 FROM users LIMIT 1');
    return { status: 'ok' as const };
  }),
  handle(systemRoutes.ping, () => undefined),
  handle(systemRoutes.contact, ({ settings }) => ({
    phone: settings.MARKET_PHONE ?? null,
  })),
  handle(systemRoutes.time, ({ clock }) => ({
    serverTime: toIso(clock.now()),
  })),
];

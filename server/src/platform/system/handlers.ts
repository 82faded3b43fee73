import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { systemRoutes } from '@kwian/core/contract/services/system';
import { toIso } from '@kwian/core/format/time';
import { handle, type Handler } from '../http/handler';
import { canSaveData } from './health';

export const systemHandlers: Handler[] = [
  handle(systemRoutes.health, async context => {
    context.store.get('SELECT 1 FROM users LIMIT 1');
    if (!(await canSaveData(context))) throw systemRefusals.unavailable();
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

import { symbolRoutes } from '@kwian/core/contract/symbols';
import { handle, type Handler } from '../http/handler';
import { defineSymbol, retireSymbol, reviseSymbol } from './defining';
import { setFollowing } from './follows';
import { adviseOn } from './likeness';
import { listSymbols, readSymbol } from './reading';

export const symbolHandlers: Handler[] = [
  handle(symbolRoutes.list, (market, call) =>
    listSymbols(market, call, call.query),
  ),
  handle(symbolRoutes.get, (market, call) =>
    readSymbol(market, call, call.params.id),
  ),
  handle(symbolRoutes.follow, (market, { actor, params }) =>
    setFollowing(market, actor.userId, params.symbolId, true),
  ),
  handle(symbolRoutes.unfollow, (market, { actor, params }) =>
    setFollowing(market, actor.userId, params.symbolId, false),
  ),
  handle(symbolRoutes.advise, (market, call) =>
    adviseOn(market, call, call.body),
  ),
  handle(symbolRoutes.create, (market, call) =>
    readSymbol(market, call, defineSymbol(market, call.actor, call.body)),
  ),
  handle(symbolRoutes.revise, (market, call) => {
    reviseSymbol(market, call.actor, call.params.id, call.body);
    return readSymbol(market, call, call.params.id);
  }),
  handle(symbolRoutes.retire, (market, call) => {
    retireSymbol(market, call.actor, call.params.id);
    return readSymbol(market, call, call.params.id);
  }),
];

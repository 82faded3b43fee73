import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { handle, type Handler } from '../platform/http/handler';
import { defineSymbol, retireSymbol, reviseSymbol } from './defining';
import { setFollowing } from './follows';
import { adviseOn } from './likeness';
import { listSymbols } from './list';
import { readSymbol } from './reading';

export const symbolHandlers: Handler[] = [
  handle(symbolRoutes.list, (context, call) =>
    listSymbols(context, call, call.query),
  ),
  handle(symbolRoutes.get, (context, call) =>
    readSymbol(context, call, call.params.id),
  ),
  handle(symbolRoutes.follow, (context, { actor, params }) =>
    setFollowing(context, actor.userId, params.symbolId, true),
  ),
  handle(symbolRoutes.unfollow, (context, { actor, params }) =>
    setFollowing(context, actor.userId, params.symbolId, false),
  ),
  handle(
    symbolRoutes.advise,
    (context, call) => adviseOn(context, call, call.body),
    (context, call) => adviseOn(context, call, call.body),
  ),
  handle(symbolRoutes.create, (context, call) =>
    readSymbol(context, call, defineSymbol(context, call.actor, call.body)),
  ),
  handle(symbolRoutes.revise, (context, call) => {
    reviseSymbol(context, call.actor, call.params.id, call.body);
    return readSymbol(context, call, call.params.id);
  }),
  handle(symbolRoutes.retire, (context, call) => {
    retireSymbol(context, call.actor, call.params.id);
    return readSymbol(context, call, call.params.id);
  }),
];

import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Area, Route } from '@kwian/core/contract/common/route';
import type { Actor } from '../actor';
import type { WriteContext } from '../context';
import type { AnyCall, Handler } from '../http/handler';
import { findKeyRecord, insertKeyRecord, type KeyRecord } from './keyRecords';
import { hashLegacyRequest, hashRequest } from './requestHash';

/** Their bodies hold passwords and codes, of which not even a hash may be stored. */
const SECRET_AREAS: readonly Area[] = ['auth', 'email'];

/** The auction engine records a buyer's keys itself, in the commit that bids share. */
const handlesOwnRepeats = (route: Route, actor: Actor): boolean =>
  route.idempotent === true ||
  SECRET_AREAS.includes(route.area) ||
  (route.area === 'auctions' && actor.role === 'buyer');

const getScopeId = (route: Route, actor: Actor): string =>
  actor.role === 'seller' && route.path.startsWith('/coop/')
    ? actor.cooperativeId
    : actor.userId;

function getResultId(answer: unknown): string | undefined {
  const hasId = typeof answer === 'object' && answer !== null && 'id' in answer;
  return hasId ? String(answer.id) : undefined;
}

async function applyOrReplay<Context extends WriteContext>(
  context: Context,
  { route, run, replay }: Handler<Context>,
  call: AnyCall & { actor: Actor; idempotencyKey: string },
): Promise<unknown> {
  const scopedKey = {
    scopeId: getScopeId(route, call.actor),
    key: call.idempotencyKey,
  };
  const requestHash = hashRequest(route, call);

  function recordKey(resultId: string | null = null): void {
    insertKeyRecord(context, scopedKey, { requestHash, resultId });
  }

  function answerRepeat(record: KeyRecord): unknown {
    const isSameRequest =
      record.requestHash === requestHash ||
      record.requestHash === hashLegacyRequest(route, call);
    if (!isSameRequest) {
      throw commonRefusals.idempotency_key_reused(record.resultId);
    }
    if (!replay) throw commonRefusals.already_applied();
    return replay(context, call as never, record.resultId ?? '');
  }

  const earlierRecord = findKeyRecord(context, scopedKey);
  if (earlierRecord) return answerRepeat(earlierRecord);
  try {
    // Wrapped in an object, because a transaction must not return a promise.
    const { answer } = context.store.transaction(() => {
      const answer = run(context, { ...call, recordKey } as never);
      if (!(answer instanceof Promise)) recordKey(getResultId(answer));
      return { answer };
    });
    return await answer;
  } catch (error) {
    // While an asynchronous command waited, a second copy of it may have been applied.
    const concurrentRecord = findKeyRecord(context, scopedKey);
    if (concurrentRecord) return answerRepeat(concurrentRecord);
    throw error;
  }
}

/** Runs `handler`. A signed-in command with an Idempotency-Key is applied at most once. */
export function runOnce<Context extends WriteContext>(
  context: Context,
  handler: Handler<Context>,
  call: AnyCall,
): unknown {
  const { actor, idempotencyKey } = call;
  return actor && idempotencyKey && !handlesOwnRepeats(handler.route, actor)
    ? applyOrReplay(context, handler, { ...call, actor, idempotencyKey })
    : handler.run(context, call as never);
}

import type { Notice } from '@kwian/core/contract/services/notifications';
import type {
  CommandContext,
  QueryContext,
  WriteContext,
} from '../../platform/context';
import { runInNextSlice } from '../../platform/timeSlices';
import { notify } from './notify';

const FOLLOWERS_PER_COMMIT = 50;

interface FollowerNoticeRow {
  id: number;
  symbol_id: string;
  notice: string;
  after_buyer_id: string;
}

/** Queues a notice for a symbol's followers. It commits with the change that caused it. */
export function notifyFollowers(
  { store }: WriteContext,
  symbolId: string,
  notice: Notice,
): void {
  store.run(
    `INSERT INTO follower_notices (symbol_id, notice)
     SELECT @symbolId, @notice WHERE EXISTS (SELECT 1 FROM follows WHERE symbol_id = @symbolId)`,
    { symbolId, notice: JSON.stringify(notice) },
  );
}

const findNextQueued = ({
  store,
}: QueryContext): FollowerNoticeRow | undefined =>
  store.get('SELECT * FROM follower_notices ORDER BY id LIMIT 1');

/** A slice commits with its cursor, so a crash neither loses nor repeats a notice. */
function deliverSlice(context: CommandContext): void {
  const { store } = context;
  const queued = findNextQueued(context);
  if (!queued) return;
  const notice = JSON.parse(queued.notice) as Notice;
  const followers = store.all<{ buyer_id: string }>(
    'SELECT buyer_id FROM follows WHERE symbol_id = ? AND buyer_id > ? ORDER BY buyer_id LIMIT ?',
    queued.symbol_id,
    queued.after_buyer_id,
    FOLLOWERS_PER_COMMIT,
  );
  for (const follower of followers) notify(context, follower.buyer_id, notice);
  const last = followers[FOLLOWERS_PER_COMMIT - 1];
  if (last)
    store.run(
      'UPDATE follower_notices SET after_buyer_id = ? WHERE id = ?',
      last.buyer_id,
      queued.id,
    );
  else store.run('DELETE FROM follower_notices WHERE id = ?', queued.id);
}

/** Delivers the queued notices in slices, letting bids in between. */
export async function deliverFollowerNotices(
  context: CommandContext,
): Promise<void> {
  while (findNextQueued(context)) {
    await runInNextSlice(() =>
      context.store.transaction(() => deliverSlice(context)),
    );
  }
}

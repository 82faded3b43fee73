import type {
  ActionFacts,
  AdminAction,
  RecordEntry,
  RecordQuery,
} from '@kwian/core/contract/desk';
import type { Page } from '@kwian/core/contract/paging';
import { toIso } from '@kwian/core/format/time';
import type { Admin } from '../actor';
import type { Market } from '../market';
import { readCursor, toPage } from '../store/paging';

interface ActionTaken {
  action: AdminAction;
  /** Puts the entry in this buyer's history. */
  buyerId?: string;
  refId?: string;
  /** Free text, shown as it is. */
  note?: string;
  facts?: ActionFacts;
}

export function recordAdminAction(
  market: Market,
  admin: Admin,
  { action, buyerId, refId, note, facts = {} }: ActionTaken,
): void {
  market.store.run(
    `INSERT INTO admin_actions (admin_id, action, buyer_id, ref_id, facts, note, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    admin.userId,
    action,
    buyerId,
    refId,
    JSON.stringify(facts),
    note,
    market.clock.now(),
  );
  market.publisher.changed('admins', 'desk');
}

/** The record's triggers allow this only once the buyer's profile is gone. */
export function redactNotesAbout(market: Market, buyerId: string): void {
  market.store.run(
    'UPDATE admin_actions SET note = NULL WHERE buyer_id = ?',
    buyerId,
  );
}

interface EntryRow {
  seq: number;
  action: AdminAction;
  email: string | null;
  buyer_id: string | null;
  company_name: string | null;
  ref_id: string | null;
  facts: string;
  note: string | null;
  created_at: number;
}

const toEntry = (row: EntryRow): RecordEntry => ({
  id: String(row.seq),
  action: row.action,
  adminEmail: row.email,
  buyerId: row.buyer_id,
  companyName: row.company_name,
  refId: row.ref_id,
  note: row.note,
  facts: JSON.parse(row.facts) as ActionFacts,
  createdAt: toIso(row.created_at),
});

export function readRecord(
  market: Market,
  { buyerId, cursor, limit }: RecordQuery,
): Page<RecordEntry> {
  const [before] = readCursor(cursor, [Number.MAX_SAFE_INTEGER]);
  const rows = market.store.all<EntryRow>(
    `SELECT a.*, coalesce(u.email, u.former_email) AS email, p.company_name
     FROM admin_actions a
     JOIN users u ON u.id = a.admin_id
     LEFT JOIN buyer_profiles p ON p.user_id = a.buyer_id
     WHERE a.seq < @before ${buyerId ? 'AND a.buyer_id = @buyerId' : ''}
     ORDER BY a.seq DESC LIMIT @limit + 1`,
    { before, buyerId, limit },
  );
  return toPage(rows, limit, row => [row.seq], toEntry);
}

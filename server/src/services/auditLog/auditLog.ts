import type { Page } from '@kwian/core/contract/common/paging';
import type {
  ActionFacts,
  AdminAction,
  AuditLogEntry,
  AuditLogQuery,
} from '@kwian/core/contract/services/auditLog';
import { toIso } from '@kwian/core/format/time';
import type { Actor } from '../../platform/actor';
import type { QueryContext, WriteContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

export type AuditActor = Actor | 'command_line' | 'server';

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
  context: WriteContext,
  actor: AuditActor,
  { action, buyerId, refId, note, facts = {} }: ActionTaken,
): void {
  context.store.run(
    `INSERT INTO audit_log (source, actor_id, action, buyer_id, ref_id, facts, note, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    ...(typeof actor === 'string' ? [actor, null] : ['app', actor.userId]),
    action,
    buyerId,
    refId,
    JSON.stringify(facts),
    note,
    context.clock.now(),
  );
}

/** The audit log's triggers allow this only once the buyer's profile is gone. */
export function redactNotesAbout(context: WriteContext, buyerId: string): void {
  context.store.run(
    'UPDATE audit_log SET note = NULL WHERE buyer_id = ?',
    buyerId,
  );
}

interface EntryRow {
  seq: number;
  action: AdminAction;
  source: AuditLogEntry['source'];
  email: string | null;
  buyer_id: string | null;
  company_name: string | null;
  ref_id: string | null;
  facts: string;
  note: string | null;
  created_at: number;
}

const toEntry = (row: EntryRow): AuditLogEntry => ({
  id: String(row.seq),
  action: row.action,
  source: row.source,
  adminEmail: row.email,
  buyerId: row.buyer_id,
  companyName: row.company_name,
  refId: row.ref_id,
  note: row.note,
  facts: JSON.parse(row.facts) as ActionFacts,
  createdAt: toIso(row.created_at),
});

export function listAuditLog(
  context: QueryContext,
  { buyerId, cursor, limit }: AuditLogQuery,
): Page<AuditLogEntry> {
  const [before] = readCursor(cursor, [Number.MAX_SAFE_INTEGER]);
  const rows = context.store.all<EntryRow>(
    `SELECT a.*, coalesce(u.email, u.former_email) AS email, p.company_name
     FROM audit_log a
     LEFT JOIN users u ON u.id = a.actor_id
     LEFT JOIN buyer_profiles p ON p.user_id = a.buyer_id
     WHERE a.seq < @before ${buyerId ? 'AND a.buyer_id = @buyerId' : ''}
     ORDER BY a.seq DESC LIMIT @limit + 1`,
    { before, buyerId, limit },
  );
  return toPage(rows, limit, row => [row.seq], toEntry);
}

import type { Page } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  Cooperative,
  CooperativesQuery,
  CooperativeSummary,
} from '@kwian/core/contract/members/cooperatives';
import { toIso } from '@kwian/core/format/time';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import { searchCooperatives, toRankedPage } from '../../services/search/search';

interface CooperativeRow extends CooperativeSummary {
  contact_name: string | null;
  phone: string | null;
  address: string | null;
  suspended_at: number | null;
  suspension_reason: string | null;
  created_at: number;
}

const toCooperative = (row: CooperativeRow): Cooperative => ({
  id: row.id,
  name: row.name,
  province: row.province,
  lat: row.lat,
  lng: row.lng,
  contactName: row.contact_name,
  phone: row.phone,
  address: row.address,
  suspension:
    row.suspended_at === null || row.suspension_reason === null
      ? null
      : { reason: row.suspension_reason, since: toIso(row.suspended_at) },
});

export function findCooperative(
  context: QueryContext,
  id: string,
): Cooperative {
  const row = context.store.get<CooperativeRow>(
    'SELECT * FROM cooperatives WHERE id = ?',
    id,
  );
  if (!row) throw commonRefusals.not_found();
  return toCooperative(row);
}

export function getCooperativeSummary(
  context: QueryContext,
  id: string,
): CooperativeSummary {
  const summary = context.store.getCached<CooperativeSummary>(
    'cooperatives',
    'SELECT id, name, province, lat, lng FROM cooperatives WHERE id = ?',
    id,
  );
  if (!summary) throw commonRefusals.not_found();
  return summary;
}

export function listCooperatives(
  context: QueryContext,
  { search = '', cursor, limit }: CooperativesQuery,
): Page<Cooperative> {
  if (search.trim()) {
    return toRankedPage(
      searchCooperatives(context, search),
      { cursor, limit },
      id => findCooperative(context, id),
    );
  }
  const before = readCursor(cursor, [Number.MAX_SAFE_INTEGER, '']);
  const rows = context.store.all<CooperativeRow>(
    `SELECT * FROM cooperatives
     WHERE (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    ...before,
    limit + 1,
  );
  return toPage(rows, limit, row => [row.created_at, row.id], toCooperative);
}

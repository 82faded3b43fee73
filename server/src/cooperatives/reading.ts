import type {
  Cooperative,
  CooperativesQuery,
  CooperativeSummary,
} from '@kwian/core/contract/cooperatives';
import type { Page } from '@kwian/core/contract/paging';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { searchKey } from '@kwian/core/rules/typedInput';
import type { Market } from '../market';
import { readCursor, toPage } from '../store/paging';

interface CooperativeRow extends CooperativeSummary {
  contact_name: string | null;
  phone: string | null;
  address: string | null;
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
});

export function findCooperative(market: Market, id: string): Cooperative {
  const row = market.store.get<CooperativeRow>(
    'SELECT * FROM cooperatives WHERE id = ?',
    id,
  );
  if (!row) throw commonRefusals.not_found();
  return toCooperative(row);
}

export function cooperativeSummary(
  market: Market,
  id: string,
): CooperativeSummary {
  const { name, province, lat, lng } = findCooperative(market, id);
  return { id, name, province, lat, lng };
}

export function listCooperatives(
  market: Market,
  { search = '', cursor, limit }: CooperativesQuery,
): Page<Cooperative> {
  const before = readCursor(cursor, [Number.MAX_SAFE_INTEGER, '']);
  const rows = market.store.all<CooperativeRow>(
    `SELECT * FROM cooperatives
     WHERE (created_at, id) < (?, ?) AND instr(search_key, ?) > 0
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    ...before,
    searchKey(search),
    limit + 1,
  );
  return toPage(rows, limit, row => [row.created_at, row.id], toCooperative);
}

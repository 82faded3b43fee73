import type { BuyerFile, BuyerQuery } from '@kwian/core/contract/admin/buyers';
import type { Page } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { renewalHorizon } from '@kwian/core/rules/members/licences';
import { duplicatesOf } from '../../members/profile/duplicates';
import {
  lastDecidedDetails,
  toProfile,
  type ProfileRow,
} from '../../members/profile/reading';
import { soughtKeys } from '../../members/profile/searchKeys';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

interface FileRow extends ProfileRow {
  email: string;
  licence_expiring: 0 | 1;
}

const HAS_LICENCE_DUE =
  'p.user_id IN (SELECT user_id FROM licence_expiries WHERE expires_on <= @horizon)';

const SELECT_FILES = `
  SELECT p.*, u.email, ${HAS_LICENCE_DUE} AS licence_expiring
  FROM buyer_profiles p JOIN users u ON u.id = p.user_id`;

const MATCHES_SEARCH = `(instr(p.search_key, @key) OR instr(p.search_key, @phone)
  OR instr(replace(u.email, '-', ''), @key))`;

const toFile = (context: QueryContext, row: FileRow): BuyerFile => ({
  ...toProfile(row),
  email: row.email,
  review: row.review,
  lastDecided: lastDecidedDetails(context, row),
  duplicates: duplicatesOf(context, row.user_id),
  licenceExpiring: row.licence_expiring === 1,
});

export function buyerFile(context: QueryContext, userId: string): BuyerFile {
  const row = context.store.get<FileRow>(
    `${SELECT_FILES} WHERE p.user_id = @userId`,
    {
      userId,
      horizon: renewalHorizon(context.clock.now()),
    },
  );
  if (!row) throw commonRefusals.not_found();
  return toFile(context, row);
}

export function listBuyerFiles(
  context: QueryContext,
  { status, search, licenceExpiring, cursor, limit }: BuyerQuery,
): Page<BuyerFile> {
  const [afterAt, afterId] = readCursor(cursor, [0, '']);
  const conditions = [
    '(p.submitted_at, p.user_id) > (@afterAt, @afterId)',
    status && 'p.status = @status',
    search && MATCHES_SEARCH,
    licenceExpiring && HAS_LICENCE_DUE,
  ].filter(Boolean);
  const rows = context.store.all<FileRow>(
    `${SELECT_FILES} WHERE ${conditions.join(' AND ')}
     ORDER BY p.submitted_at, p.user_id LIMIT @limit + 1`,
    {
      ...soughtKeys(search ?? ''),
      horizon: renewalHorizon(context.clock.now()),
      afterAt,
      afterId,
      status,
      limit,
    },
  );
  return toPage(
    rows,
    limit,
    row => [row.submitted_at, row.user_id],
    row => toFile(context, row),
  );
}

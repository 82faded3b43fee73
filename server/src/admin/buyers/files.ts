import type { BuyerFile, BuyerQuery } from '@kwian/core/contract/admin/buyers';
import type { Page } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { getRenewalCutoff } from '@kwian/core/rules/members/licences';
import { findDuplicates } from '../../members/profile/duplicates';
import { findErasedMatch } from '../../members/profile/erasedIdentifiers';
import {
  getLastDecidedDetails,
  toProfile,
  type ProfileRow,
} from '../../members/profile/reading';
import { buildSearchKeys } from '../../members/profile/searchKeys';
import { signingKey } from '../../platform/access/signingKey';
import type { CommandContext, QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';

interface FileRow extends ProfileRow {
  email: string;
  licence_expiring: 0 | 1;
}

const SELECT_LICENCES_DUE =
  'SELECT user_id FROM licence_expiries WHERE expires_on <= @cutoff';

const SELECT_FILES = `
  SELECT p.*, u.email, EXISTS (${SELECT_LICENCES_DUE} AND user_id = p.user_id) AS licence_expiring
  FROM buyer_profiles p JOIN users u ON u.id = p.user_id`;

const MATCHES_SEARCH = `(instr(p.search_key, @key) OR instr(p.search_key, @phone)
  OR p.user_id IN (SELECT id FROM users WHERE instr(replace(email, '-', ''), @key)))`;

const toFile = (
  context: QueryContext,
  hashKey: string,
  row: FileRow,
): BuyerFile => ({
  ...toProfile(row),
  email: row.email,
  review: row.review,
  lastDecided: getLastDecidedDetails(context, row),
  duplicates: findDuplicates(context, row.user_id),
  erasedMatch: findErasedMatch(context, hashKey, row.user_id),
  licenceExpiring: row.licence_expiring === 1,
});

export function getBuyerFile(
  context: CommandContext,
  userId: string,
): BuyerFile {
  const row = context.store.get<FileRow>(
    `${SELECT_FILES} WHERE p.user_id = @userId`,
    {
      userId,
      cutoff: getRenewalCutoff(context.clock.now()),
    },
  );
  if (!row) throw commonRefusals.not_found();
  return toFile(context, signingKey(context.settings), row);
}

export function listBuyerFiles(
  context: CommandContext,
  { status, search, licenceExpiring, cursor, limit }: BuyerQuery,
): Page<BuyerFile> {
  const [afterAt, afterId] = readCursor(cursor, [0, '']);
  const conditions = [
    '(p.submitted_at, p.user_id) > (@afterAt, @afterId)',
    status && (status === 'pending' ? 'p.in_queue' : 'p.status = @status'),
    search && MATCHES_SEARCH,
    licenceExpiring && `p.user_id IN (${SELECT_LICENCES_DUE})`,
  ].filter(Boolean);
  const rows = context.store.all<FileRow>(
    `${SELECT_FILES} WHERE ${conditions.join(' AND ')}
     ORDER BY p.submitted_at, p.user_id LIMIT @limit + 1`,
    {
      ...buildSearchKeys(search ?? ''),
      cutoff: getRenewalCutoff(context.clock.now()),
      afterAt,
      afterId,
      status,
      limit,
    },
  );
  const hashKey = signingKey(context.settings);
  return toPage(
    rows,
    limit,
    row => [row.submitted_at, row.user_id],
    row => toFile(context, hashKey, row),
  );
}

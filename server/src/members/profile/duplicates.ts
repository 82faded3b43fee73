import type {
  Duplicate,
  IdentifierKind,
} from '@kwian/core/contract/admin/buyers';
import type { ReviewedDetails } from '@kwian/core/contract/members/profile';
import { isFullName, toNameKey } from '@kwian/core/rules/members/names';
import type { QueryContext, WriteContext } from '../../platform/context';
import {
  getDetailsInForce,
  getSubmittedDetails,
  type ProfileRow,
} from './reading';

const MAX_DUPLICATES = 10;
const INDEX_BATCH_SIZE = 50;

export function rememberIdentifiers(
  context: WriteContext,
  userId: string,
  identifiers: Partial<Record<IdentifierKind, string[]>>,
): void {
  for (const [kind, values] of Object.entries(identifiers)) {
    context.store.run(
      `INSERT OR IGNORE INTO buyer_identifiers (user_id, kind, value)
       SELECT ?, ?, value FROM json_each(?)`,
      userId,
      kind,
      JSON.stringify(values),
    );
  }
}

/** Replaces a buyer's indexed names. Unlike other identifiers, earlier ones are not kept. */
export function indexNames(
  context: WriteContext,
  userId: string,
  versions: readonly ReviewedDetails[],
): void {
  const toKeys = (names: string[]): string[] =>
    names.map(toNameKey).filter(Boolean);
  context.store.run(
    "DELETE FROM buyer_identifiers WHERE user_id = ? AND kind IN ('companyName', 'contactName')",
    userId,
  );
  rememberIdentifiers(context, userId, {
    companyName: toKeys(versions.map(each => each.companyName)),
    contactName: toKeys(
      versions.map(each => each.contactName).filter(isFullName),
    ),
  });
}

/** Indexes one batch of the profiles that were stored before names were compared. */
export function indexStoredNames(context: WriteContext): void {
  const { store } = context;
  const rows = store.all<ProfileRow>(
    'SELECT p.* FROM unindexed_names CROSS JOIN buyer_profiles p USING (user_id) LIMIT ?',
    INDEX_BATCH_SIZE,
  );
  if (rows.length === 0) return;
  store.transaction(() => {
    for (const row of rows) {
      indexNames(context, row.user_id, [
        getSubmittedDetails(row),
        getDetailsInForce(row),
      ]);
      store.run('DELETE FROM unindexed_names WHERE user_id = ?', row.user_id);
    }
  });
}

// Thousands of accounts may share one value, so their list is never read to its end: the
// suspended are sought among the suspended, and of the rest the first few are enough.
// A common phone or contact name must not crowd out an account of the same business.
const SELECT_DUPLICATES = `
  WITH shared AS NOT MATERIALIZED (
    SELECT theirs.user_id, kind
    FROM buyer_identifiers mine CROSS JOIN buyer_identifiers theirs USING (kind, value)
    WHERE mine.user_id = @userId AND theirs.user_id <> @userId
  ), suspended AS (
    SELECT user_id FROM buyer_profiles p
    WHERE status = 'suspended' AND EXISTS (SELECT 1 FROM shared WHERE user_id = p.user_id)
    LIMIT iif((SELECT count(*) FROM first_few) < @limit, 0, @limit)
  ), same_business AS (
    SELECT DISTINCT user_id FROM shared WHERE kind IN ('taxId', 'companyName') LIMIT @limit
  ), first_few AS (SELECT DISTINCT user_id FROM shared LIMIT @limit)
  SELECT user_id AS userId, company_name AS companyName, status, (
    SELECT json_group_array(DISTINCT kind ORDER BY kind DESC) FROM shared WHERE user_id = p.user_id
  ) AS shares
  FROM buyer_profiles p
  WHERE user_id IN (
    SELECT * FROM suspended UNION SELECT * FROM same_business UNION SELECT * FROM first_few)
  ORDER BY status = 'suspended' DESC, user_id IN same_business DESC, submitted_at LIMIT @limit`;

/** The other accounts that share an identifier with a buyer, suspended ones first. */
export const duplicatesOf = (
  context: QueryContext,
  userId: string,
): Duplicate[] =>
  context.store
    .all<Omit<Duplicate, 'shares'> & { shares: string }>(SELECT_DUPLICATES, {
      userId,
      limit: MAX_DUPLICATES,
    })
    .map(row => ({
      ...row,
      shares: JSON.parse(row.shares) as IdentifierKind[],
    }));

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
const INDEX_BATCH_SIZE = 20;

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

const SHARED_IDENTIFIERS = `
  buyer_identifiers mine CROSS JOIN buyer_identifiers theirs USING (kind, value)
  WHERE mine.user_id = @userId AND theirs.user_id <> @userId`;

const IS_SAME_BUSINESS = "kind IN ('taxId', 'companyName')";

/** Thousands of accounts may share one value, so their list is never read to its end. */
function listMatchingIds({ store }: QueryContext, userId: string): string[] {
  const selectIds = (sql: string): string[] =>
    store
      .all<{ user_id: string }>(`${sql} LIMIT ${MAX_DUPLICATES}`, { userId })
      .map(row => row.user_id);
  const selectMatches = `SELECT DISTINCT theirs.user_id FROM ${SHARED_IDENTIFIERS}`;
  const firstIds = selectIds(selectMatches);
  if (firstIds.length < MAX_DUPLICATES) return firstIds;

  // A common phone must not crowd out the same business or a suspended account.
  return [
    ...firstIds,
    ...selectIds(`${selectMatches} AND ${IS_SAME_BUSINESS}`),
    ...selectIds(
      `SELECT user_id FROM buyer_profiles p WHERE status = 'suspended'
       AND EXISTS (SELECT 1 FROM ${SHARED_IDENTIFIERS} AND theirs.user_id = p.user_id)`,
    ),
  ];
}

/** The other accounts that share an identifier with a buyer: suspended ones, then the same business. */
export function findDuplicates(
  context: QueryContext,
  userId: string,
): Duplicate[] {
  const ids = listMatchingIds(context, userId);
  if (ids.length === 0) return [];
  const sharedWithAccount = `${SHARED_IDENTIFIERS} AND theirs.user_id = p.user_id`;
  return context.store
    .all<Omit<Duplicate, 'shares'> & { shares: string }>(
      `SELECT user_id AS userId, company_name AS companyName, status,
         (SELECT json_group_array(DISTINCT kind ORDER BY kind DESC) FROM ${sharedWithAccount}) AS shares
       FROM buyer_profiles p WHERE user_id IN (SELECT value FROM json_each(@ids))
       ORDER BY status = 'suspended' DESC,
         EXISTS (SELECT 1 FROM ${sharedWithAccount} AND ${IS_SAME_BUSINESS}) DESC, submitted_at
       LIMIT ${MAX_DUPLICATES}`,
      { userId, ids: JSON.stringify(ids) },
    )
    .map(row => ({
      ...row,
      shares: JSON.parse(row.shares) as IdentifierKind[],
    }));
}

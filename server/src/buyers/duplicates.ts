import type { Duplicate, IdentifierKind } from '@kwian/core/contract/buyers';
import type { Market } from '../market';

const MAX_DUPLICATES = 10;

export function rememberIdentifiers(
  market: Market,
  userId: string,
  identifiers: Record<IdentifierKind, string[]>,
): void {
  for (const [kind, values] of Object.entries(identifiers)) {
    market.store.run(
      `INSERT OR IGNORE INTO buyer_identifiers (user_id, kind, value)
       SELECT ?, ?, value FROM json_each(?)`,
      userId,
      kind,
      JSON.stringify(values),
    );
  }
}

/** The other accounts that share an identifier with a buyer, suspended ones first. */
export const duplicatesOf = (market: Market, userId: string): Duplicate[] =>
  market.store
    .all<Omit<Duplicate, 'shares'> & { shares: string }>(
      `SELECT p.user_id AS userId, p.company_name AS companyName, p.status,
         json_group_array(DISTINCT mine.kind ORDER BY mine.kind DESC) AS shares
       FROM buyer_identifiers mine
       JOIN buyer_identifiers theirs USING (kind, value)
       JOIN buyer_profiles p ON p.user_id = theirs.user_id
       WHERE mine.user_id = ? AND theirs.user_id <> mine.user_id
       GROUP BY p.user_id
       ORDER BY p.status = 'suspended' DESC, p.submitted_at
       LIMIT ?`,
      userId,
      MAX_DUPLICATES,
    )
    .map(row => ({
      ...row,
      shares: JSON.parse(row.shares) as IdentifierKind[],
    }));

import type { WriteContext } from '../../platform/context';
import { createNameMatcher, createNameRedactor } from './nameMatcher';

const TEXT_COLUMNS = ['reason', 'answer', 'note'];

/**
 * Takes a buyer's names out of other buyers' disputes. The rest of each text stays, because it
 * is another party's evidence. Requires a removed login.
 */
export function redactDisputeTexts(
  context: WriteContext,
  buyerId: string,
): void {
  const { store } = context;
  const hasBuyerName = createNameMatcher(context, buyerId);
  const redactNames = createNameRedactor(context, buyerId);
  for (const column of TEXT_COLUMNS) {
    const rows = store.all<{ id: string; text: string }>(
      `SELECT id, ${column} AS text FROM disputes WHERE ${column} IS NOT NULL`,
    );
    for (const { id, text } of rows.filter(row => hasBuyerName(row.text))) {
      const redacted = redactNames(text);
      // A name that matches only after normalisation cannot be located in the text.
      store.run(
        `UPDATE disputes SET ${column} = ? WHERE id = ?`,
        hasBuyerName(redacted) ? null : redacted,
        id,
      );
      if (column === 'note')
        store.run(
          "UPDATE audit_log SET note = NULL WHERE action = 'dispute_resolved' AND ref_id = ?",
          id,
        );
    }
  }
}

import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { getMaxTickTHB } from '@kwian/core/rules/offers/tick';
import type { WriteContext } from '../../platform/context';
import { getRevision, mergeEdit } from '../../platform/database/revisions';
import type { LotTerms } from './lotTerms';

/** `mergeEdit` for an offer or a schedule. Two changes that are each valid can still clash together. */
export function mergeTerms<Values extends LotTerms & { symbolId: string }>(
  context: WriteContext,
  edit: Parameters<typeof mergeEdit<Values>>[1],
): Values {
  const { subjectId, revision, current, edited } = edit;
  const isStale =
    revision !== undefined && revision !== getRevision(context, subjectId);
  // Figures that were typed for one symbol say nothing about another.
  if (isStale && current.symbolId !== edited.symbolId) {
    throw commonRefusals.edit_conflict(['symbolId']);
  }
  const merged = mergeEdit(context, edit);
  if (merged.minBidT > merged.volumeT) {
    throw commonRefusals.edit_conflict(['volumeT', 'minBidT']);
  }
  if (merged.tickTHB > getMaxTickTHB(merged.minPriceTHB)) {
    throw commonRefusals.edit_conflict(['minPriceTHB', 'tickTHB']);
  }
  return merged;
}

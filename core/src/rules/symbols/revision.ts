import type { Role } from '../../contract/common/route';
import type { Definition } from '../../contract/symbols/definition';
import { definitionInput } from '../../contract/symbols/definitionInput';
import type { SymbolUsage } from '../../contract/symbols/symbols';

/** Prices from before and after a change to these could not be compared. */
const IMMUTABLE_FIELDS = ['commodity', 'form', 'weightBasis'] as const;

export const findImmutableChange = (
  current: Definition,
  revised: Definition,
): string | undefined =>
  IMMUTABLE_FIELDS.find(field => current[field] !== revised[field]);

/** Rice and rubber are told apart by form and grade, other crops by name too. */
export const isIdentifiedByName = ({
  commodity,
}: Pick<Definition, 'commodity'>): boolean => commodity === 'other';

/** The first changed field among those that say what the goods are. */
export function findGoodsChange(
  stored: Definition,
  revised: Definition,
): string | undefined {
  // Text stored under earlier input rules is normalised as `revised` was.
  const current = definitionInput.safeParse(stored).data ?? stored;
  if (current.grade !== revised.grade) return 'grade';
  if (current.gradeInThai !== revised.gradeInThai) return 'gradeInThai';
  if (!isIdentifiedByName(current)) return undefined;
  if (current.name.th !== revised.name.th) return 'name.th';
  if (current.name.en !== revised.name.en) return 'name.en';
  return undefined;
}

export const canChangeGoods = (role: Role, usage: SymbolUsage): boolean =>
  role === 'admin' || usage === 'unused';

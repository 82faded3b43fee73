import { plainDigits } from '@kwian/core/rules/common/typedInput';
import type { QueryContext } from '../../platform/context';
import { buildLotCondition, searchLots } from '../../services/search/lotSearch';

/** A set of matching auctions. A list shows one tier after another. */
export interface SearchTier {
  readonly isLotNumber: boolean;
  readonly index: string;
  readonly condition: string;
  readonly values: Record<string, unknown>;
}

const LABELLED_LOT_NUMBER =
  /(?:\blot|ล[็๊]?อ[ตท]|#)\s*(?:no\.?|#|เลขที่|ที่)?\s*(\d{1,15})(?!\d)/i;
/** Lot numbers start at 101. "100%" is a grade. */
const BARE_LOT_NUMBER = /(?<![\w.-])(\d{3,15})(?![\w%.-])/;
const LOT_CONDITION = buildLotCondition('auctions');
/** The cooperative index covers the whole condition, so it wins until it needs many more seeks. */
const MAX_COOPERATIVE_SEEKS = 200;

function matchesLot(
  context: QueryContext,
  lotNumber: number,
  words: string,
): boolean {
  const row = context.store.get(
    `SELECT 1 FROM auctions WHERE lot_number = @lotNumber AND ${LOT_CONDITION}`,
    { lotNumber, ...searchLots(context, words).values },
  );
  return row !== undefined;
}

/** The lot number in `search`, provided that any other words describe that lot. */
function findLotNumber(
  context: QueryContext,
  search: string,
): number | undefined {
  const match =
    LABELLED_LOT_NUMBER.exec(search) ?? BARE_LOT_NUMBER.exec(search);
  if (!match) return undefined;
  const lotNumber = Number(match[1]);
  const otherWords = search.replace(match[0], ' ').trim();
  return otherWords === '' || matchesLot(context, lotNumber, otherWords)
    ? lotNumber
    : undefined;
}

/** The lot with the typed number, then the lots that the words describe: "105" is also a rice. */
export function planAuctionSearch(
  context: QueryContext,
  typed: string,
  isSymbolAllowed?: (symbolId: string) => boolean,
): SearchTier[] {
  const search = plainDigits(typed);
  const lotNumber = findLotNumber(context, search);
  const tiers: SearchTier[] = [];
  if (lotNumber !== undefined) {
    tiers.push({
      isLotNumber: true,
      index: 'auctions_by_lot_number',
      condition: 'lot_number = @lotNumber',
      values: { lotNumber },
    });
  }
  if (LABELLED_LOT_NUMBER.test(search)) return tiers;

  const { symbolCount, cooperativeCount, values } = searchLots(
    context,
    search,
    isSymbolAllowed,
  );
  if (cooperativeCount > 0) {
    tiers.push({
      isLotNumber: false,
      index:
        cooperativeCount > Math.max(symbolCount, MAX_COOPERATIVE_SEEKS)
          ? 'auctions_by_symbol'
          : 'auctions_by_cooperative',
      condition:
        lotNumber === undefined
          ? LOT_CONDITION
          : `${LOT_CONDITION} AND lot_number <> @lotNumber`,
      values: { ...values, lotNumber },
    });
  }
  return tiers;
}

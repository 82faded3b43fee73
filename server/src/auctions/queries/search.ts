import type {
  AuctionQuery,
  AuctionStatus,
} from '@kwian/core/contract/auctions/auctions';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { plainDigits } from '@kwian/core/rules/common/typedInput';
import type { QueryContext } from '../../platform/context';
import {
  buildLotCondition,
  searchLots,
  type LotSearch,
} from '../../services/search/lotSearch';

/** A list shows one group after another. */
export interface ListGroup {
  readonly status: AuctionStatus;
  /** Replaces the index that the other filters suggest. */
  readonly index?: string;
  readonly condition?: string;
  readonly values?: Record<string, unknown>;
}

interface SearchFilters extends Pick<
  AuctionQuery,
  'status' | 'commodity' | 'symbolId' | 'followed'
> {
  readonly search?: string;
  readonly userId: string;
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

/** Narrowing the symbols first means that a search which a filter excludes reads no auction. */
function createSymbolFilter(
  context: QueryContext,
  { symbolId, commodity, followed, userId }: SearchFilters,
): ((id: string) => boolean) | undefined {
  if (!symbolId && !commodity && !followed) return undefined;
  const rows = context.store.all<{ id: string }>(
    `SELECT id FROM symbols
     WHERE id = coalesce(@symbolId, id) AND commodity = coalesce(@commodity, commodity)
       AND (@followerId IS NULL OR id IN (SELECT symbol_id FROM follows WHERE buyer_id = @followerId))`,
    { symbolId, commodity, followerId: followed ? userId : null },
  );
  const ids = new Set(rows.map(row => row.id));
  return id => ids.has(id);
}

function chooseIndex(
  status: AuctionStatus,
  { symbolCount, cooperativeCount }: LotSearch,
): string | undefined {
  if (cooperativeCount <= MAX_COOPERATIVE_SEEKS)
    return 'auctions_by_cooperative';
  if (!isFinished(status)) return undefined;
  return symbolCount < cooperativeCount
    ? 'auctions_by_symbol'
    : 'auctions_by_cooperative';
}

/** A search lists the lot with the typed number, then the lots that the words describe: "105" is also a rice. */
export function getListGroups(
  context: QueryContext,
  statuses: readonly AuctionStatus[],
  filters: SearchFilters,
): ListGroup[] {
  const search = plainDigits(filters.search ?? '');
  if (search === '') return statuses.map(status => ({ status }));

  const groups: ListGroup[] = [];
  const lotNumber = findLotNumber(context, search);
  if (lotNumber !== undefined) {
    // Whoever quotes the number of a cancelled lot needs to learn that it is cancelled.
    for (const status of new Set([
      ...statuses,
      filters.status ?? 'cancelled',
    ])) {
      groups.push({
        status,
        index: 'auctions_by_lot_number',
        condition: 'lot_number = @lotNumber',
        values: { lotNumber },
      });
    }
  }
  if (LABELLED_LOT_NUMBER.test(search)) return groups;

  const lots = searchLots(
    context,
    search,
    createSymbolFilter(context, filters),
  );
  if (lots.cooperativeCount === 0) return groups;
  return groups.concat(
    statuses.map(status => ({
      status,
      index: chooseIndex(status, lots),
      condition: `${LOT_CONDITION} AND (@lotNumber IS NULL OR lot_number <> @lotNumber)`,
      values: { ...lots.values, lotNumber },
    })),
  );
}

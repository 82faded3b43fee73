import type { Definition } from '@kwian/core/contract/definition';
import type { SymbolAdvice } from '@kwian/core/contract/symbols';
import {
  namesSameGoods,
  suggestCode,
  termsKey,
} from '@kwian/core/rules/symbolIdentity';
import type { Market } from '../market';
import { toListed, type Reader } from './reading';
import { SELECT_CURRENT, toDefinition, type VersionRow } from './versions';

const MAX_SIMILAR = 3;

export const isCodeTaken = (market: Market, code: string): boolean =>
  market.store.get('SELECT 1 FROM symbols WHERE code = ?', code) !== undefined;

export const freeCode = (market: Market, definition: Definition): string =>
  suggestCode(definition, code => isCodeTaken(market, code));

const withSameTerms = (market: Market, definition: Definition): VersionRow[] =>
  market.store.all<VersionRow>(
    `${SELECT_CURRENT} WHERE s.terms_key = ? AND s.retired_at IS NULL ORDER BY s.position`,
    termsKey(definition),
  );

/** The symbol in use that already defines these goods. */
export const findMatch = (
  market: Market,
  definition: Definition,
): VersionRow | undefined =>
  withSameTerms(market, definition).find(row =>
    namesSameGoods(definition, toDefinition(row)),
  );

export function adviseOn(
  market: Market,
  reader: Reader,
  definition: Definition,
): SymbolAdvice {
  const match = findMatch(market, definition);
  const similar = match ? [] : withSameTerms(market, definition);
  return {
    suggestedCode: freeCode(market, definition),
    match: match ? toListed(market, reader, match) : null,
    similar: similar
      .slice(0, MAX_SIMILAR)
      .map(row => toListed(market, reader, row)),
  };
}

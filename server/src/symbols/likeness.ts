import type { Definition } from '@kwian/core/contract/symbols/definition';
import type { SymbolAdvice } from '@kwian/core/contract/symbols/symbols';
import {
  namesSameGoods,
  suggestCode,
  termsKey,
} from '@kwian/core/rules/symbols/symbolIdentity';
import type { QueryContext } from '../platform/context';
import { toListed, type Reader } from './reading';
import { SELECT_CURRENT, toDefinition, type VersionRow } from './versions';

const MAX_SIMILAR = 3;

export const isCodeTaken = (context: QueryContext, code: string): boolean =>
  context.store.get('SELECT 1 FROM symbols WHERE code = ?', code) !== undefined;

export const freeCode = (
  context: QueryContext,
  definition: Definition,
): string => suggestCode(definition, code => isCodeTaken(context, code));

const withSameTerms = (
  context: QueryContext,
  definition: Definition,
): VersionRow[] =>
  context.store.all<VersionRow>(
    `${SELECT_CURRENT} WHERE s.terms_key = ? AND s.retired_at IS NULL ORDER BY s.position`,
    termsKey(definition),
  );

/** The symbol in use that already defines these goods. */
export const findMatch = (
  context: QueryContext,
  definition: Definition,
): VersionRow | undefined =>
  withSameTerms(context, definition).find(row =>
    namesSameGoods(definition, toDefinition(row)),
  );

export function adviseOn(
  context: QueryContext,
  reader: Reader,
  definition: Definition,
): SymbolAdvice {
  const match = findMatch(context, definition);
  const similar = match ? [] : withSameTerms(context, definition);
  return {
    suggestedCode: freeCode(context, definition),
    match: match ? toListed(context, reader, match) : null,
    similar: similar
      .slice(0, MAX_SIMILAR)
      .map(row => toListed(context, reader, row)),
  };
}

import assert from 'node:assert';
import type { Definition } from '@kwian/core/contract/symbols/definition';
import { GOODS_FORMS } from '@kwian/core/rules/symbols/goodsForms';
import type { ReadStore } from '../../platform/database/store';

/** A match in a name outranks one in what is only implied. */
export const FIELD_BOOSTS = {
  symbolName: 3,
  symbolDetails: 1,
  cooperativeName: 3,
  province: 3,
  commoditiesOffered: 1,
};
export type SearchField = keyof typeof FIELD_BOOSTS;

/** A field holds one name per line. */
export interface SearchDocument extends Partial<Record<SearchField, string>> {
  id: string;
  /** Orders equally good matches, lowest first. */
  position: number;
  /** Of a cooperative: the symbols that it has offered. */
  symbolIds?: string[];
}

function readSymbolDocument(store: ReadStore, id: string): SearchDocument {
  const row = store.get<{ code: string; position: number; definition: string }>(
    `SELECT code, position, definition FROM symbols
     JOIN symbol_versions ON symbol_id = id AND version = current_version WHERE id = ?`,
    id,
  );
  assert(row, `search_changes refers to missing symbol ${id}`);
  const { commodity, form, grade, gradeInThai, name } = JSON.parse(
    row.definition,
  ) as Definition;
  const formName = GOODS_FORMS[form].name;
  return {
    id,
    position: row.position,
    symbolName: [row.code, name.th, name.en].join('\n'),
    symbolDetails: [
      commodity,
      formName.th,
      formName.en,
      grade,
      gradeInThai,
    ].join('\n'),
  };
}

function readCooperativeDocument(store: ReadStore, id: string): SearchDocument {
  const row = store.get<{ name: string; province: string; position: number }>(
    'SELECT name, province, rowid AS position FROM cooperatives WHERE id = ?',
    id,
  );
  assert(row, `search_changes refers to missing cooperative ${id}`);
  const symbols = store.all<{ id: string; commodity: string }>(
    `SELECT s.id, s.commodity FROM symbol_uses u JOIN symbols s ON s.id = u.symbol_id
     WHERE u.cooperative_id = ?`,
    id,
  );
  const commodities = new Set(symbols.map(symbol => symbol.commodity));
  return {
    id,
    position: row.position,
    cooperativeName: row.name,
    province: row.province,
    commoditiesOffered: [...commodities].join('\n'),
    symbolIds: symbols.map(symbol => symbol.id),
  };
}

export const DOCUMENT_READERS = {
  symbol: readSymbolDocument,
  cooperative: readCooperativeDocument,
};

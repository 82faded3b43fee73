import { z } from 'zod';
import { commodity, id, instant, optional } from '../common/fields';
import { flag, pageOf, pageQuery } from '../common/paging';
import { defineRoutes, ROLES } from '../common/route';
import { clearingPriceSchema } from './clearingPrice';
import { symbolVersionSchema } from './definition';
import { newSymbolInput, revisionInput } from './definitionInput';

export const PRICE_HISTORY_LENGTH = 10;
export const MAX_SYMBOLS_PER_COOPERATIVE = 100;
export const MAX_SYMBOL_SEARCH_LENGTH = 80;

/** Who has offered under a symbol, in an auction or a schedule. */
const symbolUsage = z.enum(['unused', 'owner_only', 'shared']);
export type SymbolUsage = z.output<typeof symbolUsage>;

/** A symbol in its current version, as the reader finds it in the market. */
const listedSymbolSchema = symbolVersionSchema.extend({
  /** The quality limits in one line, in the reader's language. */
  specs: z.string(),
  retiredAt: instant.nullable(),
  followed: z.boolean(),
  /** The defining cooperative. Null for the starter catalogue. */
  owner: z.object({ id, name: z.string() }).nullable(),
  usage: symbolUsage,
  canRevise: z.boolean(),
  lastPriceTHB: z.number().nullable(),
  /** Against the clearing price before the last. Null until there are two. */
  priceChangeTHB: z.number().nullable(),
});
export type ListedSymbol = z.output<typeof listedSymbolSchema>;

const symbolDetailSchema = listedSymbolSchema.extend({
  /** Newest first. */
  clearingPrices: z.array(clearingPriceSchema),
});
export type SymbolDetail = z.output<typeof symbolDetailSchema>;

const symbolAdviceSchema = z.object({
  suggestedCode: z.string(),
  /** The symbol that already defines these goods, so that a new one would be refused. */
  match: listedSymbolSchema.nullable(),
  /** Symbols with the same limits, packaging and terms under another grade. */
  similar: z.array(listedSymbolSchema),
});
export type SymbolAdvice = z.output<typeof symbolAdviceSchema>;

const symbolsQuery = pageQuery.extend({
  search: optional(z.string().max(MAX_SYMBOL_SEARCH_LENGTH)),
  commodity: optional(commodity),
  followed: flag,
  includeRetired: flag,
});
export type SymbolsQuery = z.output<typeof symbolsQuery>;

export const symbolRoutes = defineRoutes('symbols', {
  list: {
    method: 'GET',
    path: '/symbols',
    summary:
      'List symbols: the best matches of a search first, else the starter catalogue',
    access: ROLES,
    query: symbolsQuery,
    response: pageOf(listedSymbolSchema),
  },
  get: {
    method: 'GET',
    path: '/symbols/:id',
    summary: 'Read a symbol with its last 10 clearing prices',
    access: ROLES,
    response: symbolDetailSchema,
  },
  follow: {
    method: 'PUT',
    path: '/follows/:symbolId',
    summary: 'Follow a symbol; safe to repeat',
    access: ['buyer'],
  },
  unfollow: {
    method: 'DELETE',
    path: '/follows/:symbolId',
    summary: 'Stop following a symbol; safe to repeat',
    access: ['buyer'],
  },
  advise: {
    method: 'POST',
    path: '/coop/symbols/advice',
    summary: 'Check a definition, suggest its code and find symbols like it',
    access: ['seller'],
    body: newSymbolInput,
    response: symbolAdviceSchema,
  },
  create: {
    method: 'POST',
    path: '/coop/symbols',
    summary: 'Define a symbol',
    access: ['seller'],
    body: newSymbolInput,
    response: symbolDetailSchema,
    creates: true,
  },
  revise: {
    method: 'PUT',
    path: '/symbols/:id',
    summary: 'Add a version, as the defining cooperative or an admin',
    access: ['seller', 'admin'],
    body: revisionInput,
    response: symbolDetailSchema,
  },
  retire: {
    method: 'POST',
    path: '/admin/symbols/:id/retire',
    summary: 'Stop new offers under a symbol, keeping its history',
    access: ['admin'],
    response: symbolDetailSchema,
  },
});

import type { Localized } from '@kwian/core/language';

/** Buyers accept clauses by version: raise TERMS_VERSION with any change of meaning. */
export interface Clause {
  heading: Localized;
  body: Localized;
}

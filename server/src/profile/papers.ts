import type { ProfileDetails } from '@kwian/core/contract/profile';
import { papersOf } from '@kwian/core/rules/profileDetails';
import type { Market } from '../market';
import { attachPaper, releasePhotos } from '../uploads/attach';

// Two revisions hold their photos: the current one, and the last decided one, which an
// admin compares it with. The photos of any other revision are left to expire.

/** Holds a revision's photos, and returns their fingerprints. */
export const holdPapers = (
  market: Market,
  userId: string,
  details: ProfileDetails,
): string[] =>
  papersOf(details).map(({ kind, url }, index) =>
    attachPaper(market, userId, {
      kind,
      url,
      field: kind === 'id' ? 'idDocUrl' : `documents.${index - 1}.url`,
    }),
  );

export function releasePapers(market: Market, details: ProfileDetails): void {
  releasePhotos(
    market,
    papersOf(details).map(({ url }) => url),
  );
}

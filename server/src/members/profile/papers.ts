import type { ProfileDetails } from '@kwian/core/contract/members/profile';
import { papersOf } from '@kwian/core/rules/members/profileDetails';
import type { WriteContext } from '../../platform/context';
import { attachPaper, releasePhotos } from '../../services/uploads/attach';

// Two revisions hold their photos: the current one, and the last decided one, which an
// admin compares it with. The photos of any other revision are left to expire.

/** Holds a revision's photos, and returns their fingerprints. */
export const holdPapers = (
  context: WriteContext,
  userId: string,
  details: ProfileDetails,
): string[] =>
  papersOf(details).map(({ kind, url }, index) =>
    attachPaper(context, userId, {
      kind,
      url,
      field: kind === 'id' ? 'idDocUrl' : `documents.${index - 1}.url`,
    }),
  );

export function releasePapers(
  context: WriteContext,
  details: ProfileDetails,
): void {
  releasePhotos(
    context,
    papersOf(details).map(({ url }) => url),
  );
}

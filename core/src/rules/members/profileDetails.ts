import {
  profileDetailsSchema,
  type PaperKind,
  type ProfileDetails,
  type ProfileInput,
} from '../../contract/members/profile';

/** A submitted form in its one stored shape, so that revisions can be compared. */
export function toDetails(input: ProfileInput): ProfileDetails {
  return {
    companyName: input.companyName,
    taxId: input.taxId,
    branchNumber: input.branchNumber ?? null,
    businessKind: input.businessKind ?? null,
    commodities: input.commodities ?? [],
    contactName: input.contactName,
    phone: input.phone,
    address: input.address,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    idDocUrl: input.idDocUrl,
    documents: (input.documents ?? []).map(
      ({ kind, url, number = null, expiresOn = null }) => ({
        kind,
        url,
        number,
        expiresOn,
      }),
    ),
  };
}

/** The order of the documents means nothing. */
const comparable = (details: ProfileDetails): ProfileDetails => ({
  ...details,
  documents: [...details.documents].sort((a, b) => (a.kind < b.kind ? -1 : 1)),
});

function differIn(
  names: readonly (keyof ProfileDetails)[],
  before: ProfileDetails,
  after: ProfileDetails,
): boolean {
  const [was, now] = [comparable(before), comparable(after)];
  return names.some(
    name => JSON.stringify(was[name]) !== JSON.stringify(now[name]),
  );
}

export const hasChanged = (
  before: ProfileDetails,
  after: ProfileDetails,
): boolean => differIn(profileDetailsSchema.keyof().options, before, after);

/** A changed tax ID or document has to be verified again. */
export const needsReview = (
  before: ProfileDetails,
  after: ProfileDetails,
): boolean => differIn(['taxId', 'idDocUrl', 'documents'], before, after);

export interface Paper {
  kind: PaperKind;
  url: string;
  number: string | null;
  expiresOn: string | null;
}

/** The ID, then each supporting document. */
export const papersOf = (details: ProfileDetails): Paper[] => [
  { kind: 'id', url: details.idDocUrl, number: null, expiresOn: null },
  ...details.documents,
];

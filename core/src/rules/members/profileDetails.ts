import {
  profileDetailsSchema,
  reviewedDetailsSchema,
  type PaperKind,
  type ProfileDetails,
  type ProfileInput,
  type ReviewedDetails,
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
const sortDocuments = <Details extends ReviewedDetails>(
  details: Details,
): Details => ({
  ...details,
  documents: [...details.documents].sort((a, b) => (a.kind < b.kind ? -1 : 1)),
});

function differIn<Details extends ReviewedDetails>(
  names: readonly (keyof Details)[],
  before: Details,
  after: Details,
): boolean {
  const [was, now] = [sortDocuments(before), sortDocuments(after)];
  return names.some(
    name => JSON.stringify(was[name]) !== JSON.stringify(now[name]),
  );
}

export const hasChanged = (
  before: ProfileDetails,
  after: ProfileDetails,
): boolean => differIn(profileDetailsSchema.keyof().options, before, after);

/** Whether the change takes effect only when an admin approves it. */
export const needsReview = (
  before: ReviewedDetails,
  after: ReviewedDetails,
): boolean => differIn(reviewedDetailsSchema.keyof().options, before, after);

/** A new tax ID or ID photo also stops the buyer from bidding until then. */
export const needsVerification = (
  before: ReviewedDetails,
  after: ReviewedDetails,
): boolean => differIn(['taxId', 'idDocUrl'], before, after);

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

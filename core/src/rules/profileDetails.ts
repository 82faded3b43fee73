import {
  DOCUMENT_KINDS,
  profileDetailsSchema,
  type PaperKind,
  type ProfileDetails,
  type ProfileInput,
} from '../contract/profile';

export type DetailName = keyof ProfileDetails;

const DETAIL_NAMES = profileDetailsSchema.keyof().options;
const VERIFIED_DETAILS: readonly DetailName[] = [
  'taxId',
  'idDocUrl',
  'documents',
];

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
    documents: (input.documents ?? [])
      .map(({ kind, url, number = null, expiresOn = null }) => ({
        kind,
        url,
        number,
        expiresOn,
      }))
      .sort(
        (a, b) =>
          DOCUMENT_KINDS.indexOf(a.kind) - DOCUMENT_KINDS.indexOf(b.kind),
      ),
  };
}

export const changedDetails = (
  before: ProfileDetails,
  after: ProfileDetails,
): DetailName[] =>
  DETAIL_NAMES.filter(
    name => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );

/** A changed tax ID or document has to be verified again. */
export const needsReview = (
  before: ProfileDetails,
  after: ProfileDetails,
): boolean =>
  changedDetails(before, after).some(name => VERIFIED_DETAILS.includes(name));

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

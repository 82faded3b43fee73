import type { Commodity } from '../../contract/common/fields';
import type {
  PaperKind,
  SupportingDocument,
} from '../../contract/members/profile';
import { bangkokDay, bangkokDayStartMs } from '../../format/time';
import { DAY_MS } from '../../limits';

const FIRST_WARNING_DAYS = 30;
/** Days before a licence's last day on which its holder is told. The last is the day after it. */
const NOTICE_DAYS = [FIRST_WARNING_DAYS, 7, 1, -1];

const LICENSED_COMMODITIES: Partial<Record<PaperKind, Commodity>> = {
  rice_licence: 'rice',
  rubber_licence: 'rubber',
};

/** A trading licence with a known last day, in Bangkok. */
export interface Licence {
  readonly commodity: Commodity;
  readonly expiresOn: string;
}

interface DocumentSet {
  readonly documents: readonly SupportingDocument[];
}

/** The documents as submitted and, while a change awaits review, as approved. */
export interface LicenceHolder extends DocumentSet {
  readonly approvedDetails: DocumentSet | null;
}

export const listLicences = ({ documents }: DocumentSet): Licence[] =>
  documents.flatMap(({ kind, expiresOn }) => {
    const commodity = LICENSED_COMMODITIES[kind];
    return commodity && expiresOn ? { commodity, expiresOn } : [];
  });

export const listLicencesInForce = (holder: LicenceHolder): Licence[] =>
  listLicences(holder.approvedDetails ?? holder);

/** Whether a licence that outlasts `licence` has been submitted in its place. */
export const isRenewalPending = (
  { documents }: DocumentSet,
  licence: Licence,
): boolean =>
  documents.some(
    ({ kind, expiresOn }) =>
      LICENSED_COMMODITIES[kind] === licence.commodity &&
      (expiresOn === null || expiresOn > licence.expiresOn),
  );

/** The commodities whose licence, once the submitted documents are approved, is undated or gone. */
export function listUndatedCommodities(holder: LicenceHolder): Commodity[] {
  const dated = listLicences(holder).map(licence => licence.commodity);
  const licensed = [
    ...holder.documents,
    ...(holder.approvedDetails?.documents ?? []),
  ].flatMap(({ kind }) => LICENSED_COMMODITIES[kind] ?? []);
  return [...new Set(licensed)].filter(commodity => !dated.includes(commodity));
}

/** Runs for every bid, where the date library would cost more than the rest of the check. */
export const hasExpired = ({ expiresOn }: Licence, nowMs: number): boolean =>
  nowMs > Date.parse(`${expiresOn}T23:59:59.999+07:00`);

/** A licence that runs out on or before this Bangkok day needs renewing. */
export const getRenewalCutoff = (nowMs: number): string =>
  bangkokDay(nowMs + FIRST_WARNING_DAYS * DAY_MS);

export function getLicenceState(
  licence: Licence,
  nowMs: number,
): 'valid' | 'expiring' | 'expired' {
  if (hasExpired(licence, nowMs)) return 'expired';
  return licence.expiresOn > getRenewalCutoff(nowMs) ? 'valid' : 'expiring';
}

/** When the first notice later than `afterMs` is due; null once the expiry has been told. */
export const getNextNoticeMs = (
  { expiresOn }: Licence,
  afterMs: number,
): number | null =>
  NOTICE_DAYS.map(days => bangkokDayStartMs(expiresOn) - days * DAY_MS).find(
    dueMs => dueMs > afterMs,
  ) ?? null;

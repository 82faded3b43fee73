import { bangkokDay } from '../../format/time';
import { DAY_MS } from '../../limits';
import type { Paper } from './profileDetails';

const LICENCE_WARNING_DAYS = 30;

type LicenceState = 'expiring' | 'expired';

const licenceExpiry = ({ kind, expiresOn }: Paper): string | null =>
  kind === 'rice_licence' || kind === 'rubber_licence' ? expiresOn : null;

/** The days on which the trading licences among these papers run out. */
export const licenceExpiries = (papers: readonly Paper[]): string[] =>
  papers.flatMap(paper => licenceExpiry(paper) ?? []);

/** A licence that runs out on or before this Bangkok day needs renewing. */
export const renewalHorizon = (nowMs: number): string =>
  bangkokDay(nowMs + LICENCE_WARNING_DAYS * DAY_MS);

/** Says nothing of a licence with time to run, or of any other paper. */
export function licenceState(
  paper: Paper,
  nowMs: number,
): LicenceState | undefined {
  const lastDay = licenceExpiry(paper);
  if (lastDay === null || lastDay > renewalHorizon(nowMs)) return undefined;
  return lastDay < bangkokDay(nowMs) ? 'expired' : 'expiring';
}

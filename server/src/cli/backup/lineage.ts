import type { ReadStore } from '../../platform/database/store';
import { SetupError } from '../../platform/settings';
import type { ResticSnapshot } from './restic';

const MARKET_TAG = 'market:';
const RESTORED_TAG = 'restored:';
const SEQUENCE_TAG = 'sequence:';

/** Which market a database is, and which of its copies. */
interface Lineage {
  /** The id of the first user, whose row outlives erasure. Null for an empty market. */
  readonly marketId: string | null;
  /** 0 if it has never been restored. */
  readonly restoredAt: number;
}

/** Retrying cannot help: the operator has to choose another DATA_DIR or repository. */
export class WrongMarketError extends SetupError {}

export const getLineage = (store: ReadStore): Lineage =>
  store.get(
    `SELECT (SELECT id FROM users ORDER BY rowid LIMIT 1) AS marketId, restored_at AS restoredAt
     FROM backup_origin`,
  ) as Lineage;

export const buildLineageTags = (
  { marketId, restoredAt }: Lineage,
  sequence: number,
): string[] => [
  `${MARKET_TAG}${marketId}`,
  `${RESTORED_TAG}${restoredAt}`,
  `${SEQUENCE_TAG}${sequence}`,
];

const getTagValue = (
  { tags }: ResticSnapshot,
  prefix: string,
): string | undefined =>
  tags.find(tag => tag.startsWith(prefix))?.slice(prefix.length);

const getRestoredAt = (snapshot: ResticSnapshot): number =>
  Number(getTagValue(snapshot, RESTORED_TAG) ?? 0);

/** Orders one copy's snapshots. Their times do not, once the host's clock has been ahead. */
export const getSequence = (snapshot: ResticSnapshot): number =>
  Number(getTagValue(snapshot, SEQUENCE_TAG) ?? 0);

/** The newest snapshot of the most recently restored copy. A replaced host may have sent later ones. */
export const findLatestSnapshot = (
  snapshots: readonly ResticSnapshot[],
): ResticSnapshot | undefined =>
  [...snapshots].sort(
    (a, b) =>
      getRestoredAt(b) - getRestoredAt(a) || getSequence(b) - getSequence(a),
  )[0];

/** Refuses a database whose snapshots would hide the repository's market, and in time expire it. */
export function checkLineage(
  lineage: Lineage,
  snapshots: readonly ResticSnapshot[],
): void {
  const latest = findLatestSnapshot(snapshots);
  if (latest && getTagValue(latest, MARKET_TAG) !== lineage.marketId) {
    throw new WrongMarketError(
      'Nothing was sent: the market in DATA_DIR is empty or is not the one in RESTIC_REPOSITORY. Restore that one, or name a new repository.',
    );
  }
  if (latest && getRestoredAt(latest) > lineage.restoredAt) {
    throw new WrongMarketError(
      `Nothing was sent: a restored copy of this market now backs up to RESTIC_REPOSITORY. Stop this older one. If that copy was only a test, stop it instead, and "restic forget" the snapshots tagged ${RESTORED_TAG}${getRestoredAt(latest)}.`,
    );
  }
  if (lineage.marketId === null) {
    throw new SetupError(
      'Nothing was sent: the market is empty. Make its first admin.',
    );
  }
}

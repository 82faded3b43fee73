import type { Auction } from '../../contract/auctions/auctions';
import type {
  Measurement,
  QualityLimit,
} from '../../contract/symbols/definition';

/** The parameters that move a price most, in order. */
const KEY_PARAMETERS = ['drc', 'moisture'];

/** The one measurement that a list row shows. */
export function findKeyMeasurement(
  measurements: readonly Measurement[],
  limits: readonly Pick<QualityLimit, 'parameter' | 'unit'>[],
): Auction['keyMeasurement'] {
  const [measurement = measurements[0]] = KEY_PARAMETERS.flatMap(key =>
    measurements.filter(({ parameter }) => parameter === key),
  );
  if (!measurement) return undefined;
  const limit = limits.find(
    ({ parameter }) => parameter === measurement.parameter,
  );
  return { ...measurement, unit: limit?.unit ?? '' };
}

import type { Area } from '../../contract/common/route';
import type { StaleData } from '../../contract/events';

/** One changed resource, or a whole area if `id` is undefined. */
export interface DataChange {
  readonly area: Area;
  readonly id?: string;
}

export function toStaleData(changes: readonly DataChange[]): StaleData {
  const areas = [...new Set(changes.map(change => change.area))];
  const ids: StaleData['ids'] = {};
  for (const area of areas) {
    const areaIds = changes
      .filter(change => change.area === area)
      .map(change => change.id);
    if (areaIds.every(id => id !== undefined))
      ids[area] = [...new Set(areaIds)];
  }
  return Object.keys(ids).length > 0 ? { areas, ids } : { areas };
}

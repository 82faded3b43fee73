import type { Commodity } from '@kwian/core/contract/fields';
import type { TFunction } from 'i18next';

export const commodityNames = (
  commodities: readonly Commodity[],
  t: TFunction,
): string =>
  commodities.map(commodity => t(`common.commodity.${commodity}`)).join(', ');

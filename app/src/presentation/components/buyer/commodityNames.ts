import {
  COMMODITIES,
  type Commodity,
} from '@kwian/core/contract/common/fields';
import type { TFunction } from 'i18next';
import type { Option } from '../inputs/ChoiceField';

export const commodityNames = (
  commodities: readonly Commodity[],
  t: TFunction,
): string =>
  commodities.map(commodity => t(`common.commodity.${commodity}`)).join(', ');

export const commodityOptions = (t: TFunction): Option<Commodity>[] =>
  COMMODITIES.map(value => ({ value, label: commodityNames([value], t) }));

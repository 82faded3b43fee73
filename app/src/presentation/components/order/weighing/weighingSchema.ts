import { KG_UNITS, typedNumber } from '@kwian/core/contract/common/amounts';
import { optional } from '@kwian/core/contract/common/fields';
import { REQUIRED, saying } from '@kwian/core/contract/common/issues';
import {
  deliveryInput,
  type DeliveryInput,
} from '@kwian/core/contract/orders/loads';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { Localized } from '@kwian/core/language';
import { MAX_VOLUME_T } from '@kwian/core/limits';
import { kgToTonnes, tonnesToKg } from '@kwian/core/rules/common/money';
import { getWeightRefusal } from '@kwian/core/rules/orders/weighing';
import { z } from 'zod';

export const WEIGHT_ENTRIES = ['net', 'ticket'] as const;

export interface WeighingValues {
  /** A ticket prints gross and tare in kilograms. */
  entry: (typeof WEIGHT_ENTRIES)[number];
  weighedT: string;
  grossKg: string;
  tareKg: string;
  drcPercent: string;
  moisturePercent: string;
  transportReference: string;
  photoUrls: string[];
}

export interface WeighingRules {
  order: OrderDetail;
  /** The load whose weight this one replaces. */
  loadId?: string;
  isWeightOptional?: boolean;
}

const TARE_TOO_HIGH: Localized = {
  en: 'The tare must be less than the gross weight',
  th: 'น้ำหนักรถเปล่าต้องน้อยกว่าน้ำหนักรถหนัก',
};

const kilograms = optional(
  typedNumber({
    decimals: 0,
    min: 0,
    max: tonnesToKg(MAX_VOLUME_T),
    ...KG_UNITS,
  }),
);

const fieldsSchema = deliveryInput.extend({
  entry: z.enum(WEIGHT_ENTRIES),
  grossKg: kilograms,
  tareKg: kilograms,
});

/** Text left in a hidden field must neither count nor fail. */
const clearHiddenFields = (values: WeighingValues): WeighingValues =>
  values.entry === 'net'
    ? { ...values, grossKg: '', tareKg: '' }
    : { ...values, weighedT: '' };

export const createWeighingSchema = ({
  order,
  loadId,
  isWeightOptional,
}: WeighingRules): z.ZodType<DeliveryInput, WeighingValues> =>
  z
    .preprocess(clearHiddenFields, fieldsSchema)
    .transform(({ entry, grossKg, tareKg, ...input }, context) => {
      function fail(field: keyof WeighingValues, message: Localized): never {
        context.addIssue(saying(message, [field]));
        return z.NEVER;
      }

      const weightField = entry === 'net' ? 'weighedT' : 'grossKg';
      let netT = input.weighedT;
      if (grossKg !== undefined || tareKg !== undefined) {
        if (grossKg === undefined) return fail('grossKg', REQUIRED);
        if (tareKg === undefined) return fail('tareKg', REQUIRED);
        if (tareKg >= grossKg) return fail('tareKg', TARE_TOO_HIGH);
        netT = kgToTonnes(grossKg - tareKg);
      }
      if (netT === undefined) {
        const hasQuality =
          (input.drcPercent ?? input.moisturePercent) !== undefined;
        return isWeightOptional && !hasQuality
          ? input
          : fail(weightField, REQUIRED);
      }
      const refusal = getWeightRefusal(order, { ...input, netT }, { loadId });
      return refusal
        ? fail(weightField, refusal.reason)
        : { ...input, weighedT: netT };
    });

import {
  noticeSchema,
  type Notice,
} from '@kwian/core/contract/services/notifications';
import { toLotFacts } from '@kwian/core/format/lotName';
import { z } from 'zod';
import { fromNow, sampleAuction } from './fixtures';

const SAMPLE_FACTS = {
  ...toLotFacts(sampleAuction()),
  reference: 'KW-100-001',
  volumeT: 50,
  soldT: 40,
  qtyT: 30,
  keptT: 20,
  priceTHB: 15_500,
  highBidTHB: 16_000,
};

/** Values that a fact's schema accepts, chosen to reach each phrase of a notice. */
export function getCandidateValues(schema: z.ZodType): unknown[] {
  if (schema instanceof z.ZodEnum) return schema.options;
  if (schema instanceof z.ZodArray)
    return [getCandidateValues(schema.element as z.ZodType), []];
  const inner =
    schema instanceof z.ZodNullable || schema instanceof z.ZodOptional
      ? getCandidateValues(schema.unwrap() as z.ZodType)
      : [];
  const text = ['ABC', '2027-03-01', fromNow(0)].find(
    value => schema.safeParse(value).success,
  );
  return [
    ...inner,
    text,
    2,
    0,
    true,
    false,
    SAMPLE_FACTS.goodsName,
    null,
  ].filter(value => schema.safeParse(value).success);
}

export const getFactSchemas = (type: Notice['type']): [string, z.ZodType][] =>
  Object.entries(
    noticeSchema.options.find(({ shape }) => shape.type.value === type).shape
      .facts.shape,
  );

export function createNotice(
  type: Notice['type'],
  refId = 'subject',
  facts = {},
): Notice {
  const defaults = getFactSchemas(type).map(([name, schema]) => [
    name,
    SAMPLE_FACTS[name] ?? getCandidateValues(schema)[0],
  ]);
  return noticeSchema.parse({
    type,
    refId,
    facts: { ...Object.fromEntries(defaults), ...facts },
  });
}

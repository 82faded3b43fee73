import { z } from 'zod';
import { toIso } from '../../format/time';
import { MAX_PRICE_THB, MAX_VOLUME_T } from '../../limits';
import { UNITS } from '../../rules/common/units';
import { SIDES } from '../../rules/orders/orderStates';
import { typedNumber } from '../common/amounts';
import { id, instant, optional, photoUrls, text } from '../common/fields';

export const MIN_STATEMENT_LENGTH = 10;
export const MAX_STATEMENT_LENGTH = 1000;

export const side = z.enum(SIDES);

export const remedySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cancel') }),
  /** Takes `amountTHB` off the order's value. */
  z.object({ kind: z.literal('reduce'), amountTHB: z.number() }),
  z.object({ kind: z.literal('extend'), deliverBy: instant }),
]);
export type Remedy = z.output<typeof remedySchema>;

export const decisionSchema = z.object({
  outcome: side,
  remedy: remedySchema.nullable(),
  note: z.string().nullable(),
  decidedAt: instant,
});
export type Decision = z.output<typeof decisionSchema>;

/** Its texts are null once the buyer's data has been deleted. */
export const disputeSchema = decisionSchema.extend({
  id,
  orderId: id,
  raisedBy: side,
  reason: z.string().nullable(),
  photoUrls: z.array(z.string()),
  createdAt: instant,
  answer: z.string().nullable(),
  answerPhotoUrls: z.array(z.string()),
  answeredAt: instant.nullable(),
  outcome: z.enum(['open', ...SIDES]),
  decidedAt: instant.nullable(),
});
export type Dispute = z.output<typeof disputeSchema>;

export const getDecisions = (disputes: readonly Dispute[]): Decision[] =>
  disputes.flatMap(({ outcome, remedy, note, decidedAt }) =>
    outcome === 'open' || decidedAt === null
      ? []
      : { outcome, remedy, note, decidedAt },
  );

export const disputeInput = z.object({
  reason: text(MIN_STATEMENT_LENGTH, MAX_STATEMENT_LENGTH),
  photoUrls: photoUrls.default([]),
});
export type DisputeInput = z.output<typeof disputeInput>;

export const reductionAmount = typedNumber({
  decimals: 2,
  min: 0.01,
  max: MAX_PRICE_THB * MAX_VOLUME_T,
  unit: UNITS.baht,
});

const remedyInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cancel') }),
  z.object({ kind: z.literal('reduce'), amountTHB: reductionAmount }),
  z.object({
    kind: z.literal('extend'),
    deliverBy: z.iso
      .datetime({ offset: true })
      .transform(time => toIso(Date.parse(time))),
  }),
]);

export const decisionInput = z.object({
  outcome: side,
  remedy: optional(remedyInput),
  /** Removes the buyer's readings, so that the cooperative's weights count. */
  discardReadings: optional(z.boolean()),
  /** Removes every load, so that delivery starts again. Requires the remedy `extend`. */
  discardLoads: optional(z.boolean()),
  note: optional(text(1, MAX_STATEMENT_LENGTH)),
  /** With false, the decision is refused if the dispute has an answer by now. */
  answerRead: optional(z.boolean()),
});
export type DecisionInput = z.output<typeof decisionInput>;

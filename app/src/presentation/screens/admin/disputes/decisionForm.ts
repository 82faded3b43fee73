import { calendarDay } from '@kwian/core/contract/common/calendar';
import {
  decisionInput,
  reductionAmount,
} from '@kwian/core/contract/orders/dispute';
import { bangkokDayStartMs, toIso } from '@kwian/core/format/time';
import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';
import { z } from 'zod';

export const REMEDY_CHOICES = ['none', 'cancel', 'reduce', 'extend'] as const;

const endOfDay = calendarDay.transform(day =>
  toIso(bangkokDayStartMs(day) + DAY_MS - MINUTE_MS),
);

const remedyField = z
  .object({
    kind: z.enum(REMEDY_CHOICES),
    amountTHB: z.string(),
    deliverBy: z.string(),
  })
  .transform((values): unknown => values)
  .pipe(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('none') }),
      z.object({ kind: z.literal('extend'), deliverBy: endOfDay }),
      z.object({ kind: z.literal('reduce'), amountTHB: reductionAmount }),
      z.object({ kind: z.literal('cancel') }),
    ]),
  )
  .transform(remedy => (remedy.kind === 'none' ? undefined : remedy));

/** A decision as the form holds it: "no remedy" is a choice, and a deadline is a day. */
export const decisionForm = decisionInput
  .extend({ remedy: remedyField })
  // A checkbox keeps its value while another choice hides it.
  .transform(decision => ({
    ...decision,
    discardReadings: decision.discardReadings && decision.outcome === 'seller',
    discardLoads: decision.discardLoads && decision.remedy?.kind === 'extend',
  }));

import type { Decision, Remedy } from '../contract/orders/dispute';
import type { Order } from '../contract/orders/orders';
import type { Language, Localized } from '../language';
import type { OrderState, Side } from '../rules/orders/orderStates';
import { formatBaht } from './numbers';
import { formatBangkok } from './time';

/** As screens and documents name them. */
export const ORDER_STATE_NAMES: Record<OrderState, Localized> = {
  awaiting_delivery: { en: 'Awaiting delivery', th: 'รอส่งมอบ' },
  late: { en: 'Late', th: 'เลยกำหนด' },
  delivered: { en: 'Delivered', th: 'ส่งมอบแล้ว' },
  disputed: { en: 'Disputed', th: 'แจ้งปัญหาแล้ว' },
  received: { en: 'Received', th: 'รับสินค้าแล้ว' },
  resolved: { en: 'Resolved', th: 'ตัดสินแล้ว' },
};

const CANCELLED: Localized = { en: 'Cancelled', th: 'ยกเลิกแล้ว' };

export const OUTCOME_NAMES: Record<Side, Localized> = {
  buyer: { en: 'Decided for the buyer', th: 'ตัดสินให้ผู้ซื้อ' },
  seller: { en: 'Decided for the cooperative', th: 'ตัดสินให้สหกรณ์' },
};

const DECLINED_BY: Record<Side, Localized> = {
  buyer: {
    en: 'Declined by the buyer, as under the lot’s smallest bid',
    th: 'ผู้ซื้อขอยกเลิก เพราะได้น้อยกว่าปริมาณเสนอซื้อขั้นต่ำของล็อต',
  },
  seller: {
    en: 'Declined by the cooperative, as under the lot’s smallest bid',
    th: 'สหกรณ์ขอยกเลิก เพราะน้อยกว่าปริมาณเสนอซื้อขั้นต่ำของล็อต',
  },
};

export const formatOrderState = (
  { state, cancelledBy }: Pick<Order, 'state' | 'cancelledBy'>,
  language: Language,
): string => (cancelledBy ? CANCELLED : ORDER_STATE_NAMES[state])[language];

export function formatRemedy(remedy: Remedy, language: Language): string {
  switch (remedy.kind) {
    case 'cancel':
      return { en: 'Sale cancelled', th: 'ยกเลิกการซื้อขาย' }[language];
    case 'reduce': {
      const amount = formatBaht(remedy.amountTHB);
      return { en: `Reduced by ${amount}`, th: `ลดยอดลง ${amount}` }[language];
    }
    case 'extend': {
      const time = formatBangkok(remedy.deliverBy, 'dateTime', language);
      return { en: `Deliver by ${time}`, th: `ให้ส่งมอบภายใน ${time}` }[language];
    }
  }
}

/** "Decided for the buyer · Sale cancelled" */
export const formatDecision = (
  { outcome, remedy }: Pick<Decision, 'outcome' | 'remedy'>,
  language: Language,
): string =>
  OUTCOME_NAMES[outcome][language] +
  (remedy ? ` · ${formatRemedy(remedy, language)}` : '');

/** The latest decision on an order, or who declined it. */
export function formatOrderOutcome(
  { cancelledBy, decision }: Pick<Order, 'cancelledBy' | 'decision'>,
  language: Language,
): string | null {
  if (cancelledBy && cancelledBy !== 'admin')
    return DECLINED_BY[cancelledBy][language];
  return decision && formatDecision(decision, language);
}

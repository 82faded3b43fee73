import type { Localized } from '../language';
import type { OrderState } from '../rules/orders/orderStates';

/** As screens and exported spreadsheets name them. */
export const ORDER_STATE_NAMES: Record<OrderState, Localized> = {
  awaiting_delivery: { en: 'Awaiting delivery', th: 'รอส่งมอบ' },
  late: { en: 'Late', th: 'เลยกำหนด' },
  delivered: { en: 'Delivered', th: 'ส่งมอบแล้ว' },
  disputed: { en: 'Disputed', th: 'มีข้อพิพาท' },
  received: { en: 'Received', th: 'รับสินค้าแล้ว' },
  resolved: { en: 'Resolved', th: 'ตัดสินแล้ว' },
};

import { formatNumber } from '../../format/numbers';
import type { Localized } from '../../language';
import type { OrderState } from '../../rules/orders/orderStates';
import { defineRefusals } from '../common/refusal';

const STANDING: Record<OrderState, Localized> = {
  awaiting_delivery: {
    en: 'This order has not been delivered, and its deadline has not passed',
    th: 'คำสั่งซื้อนี้ยังไม่ได้ส่งมอบ และยังไม่พ้นกำหนดส่ง',
  },
  late: {
    en: 'The cooperative has not marked this order delivered',
    th: 'สหกรณ์ยังไม่ได้แจ้งส่งมอบคำสั่งซื้อนี้',
  },
  delivered: {
    en: 'This order is already marked delivered',
    th: 'คำสั่งซื้อนี้แจ้งส่งมอบไปแล้ว',
  },
  disputed: {
    en: 'This order is already in dispute. The market will decide it.',
    th: 'คำสั่งซื้อนี้มีข้อพิพาทอยู่แล้ว กรุณารอผู้ดูแลตลาดตัดสิน',
  },
  received: {
    en: 'Receipt of this order is already confirmed',
    th: 'คำสั่งซื้อนี้ยืนยันรับสินค้าไปแล้ว',
  },
  resolved: {
    en: 'The dispute on this order is already decided',
    th: 'ข้อพิพาทของคำสั่งซื้อนี้ตัดสินไปแล้ว',
  },
};

export const orderRefusals = defineRefusals({
  invalid_order_move: (state: OrderState) => ({
    status: 409,
    ...STANDING[state],
    details: { state },
  }),
  weight_unlikely: (isDry: boolean) => ({
    status: 422,
    field: 'weighedT',
    en: `This is over twice the contract. Enter ${isDry ? 'dry tonnes, not kilograms or the wet weight' : 'tonnes, not kilograms'}.`,
    th: `น้ำหนักนี้เกินสองเท่าของสัญญา กรุณากรอกเป็น${isDry ? 'ตันแห้ง ไม่ใช่กิโลกรัมหรือน้ำหนักสด' : 'ตัน ไม่ใช่กิโลกรัม'}`,
  }),
  dispute_not_open: () => ({
    status: 409,
    en: 'This order has no open dispute',
    th: 'คำสั่งซื้อนี้ไม่มีข้อพิพาทที่รอการตัดสิน',
  }),
  dispute_already_answered: () => ({
    status: 409,
    en: 'Your cooperative has already answered this dispute',
    th: 'สหกรณ์ของคุณชี้แจงข้อพิพาทนี้ไปแล้ว',
  }),
  export_too_large: (maxOrders: number) => ({
    status: 422,
    field: 'to',
    en: `These days hold more than ${formatNumber(maxOrders)} orders. Choose fewer days.`,
    th: `ช่วงนี้มีคำสั่งซื้อเกิน ${formatNumber(maxOrders)} รายการ กรุณาเลือกช่วงที่สั้นลง`,
  }),
});

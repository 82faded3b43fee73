import { formatBaht, formatNumber } from '../../format/numbers';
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
    th: 'คำสั่งซื้อนี้มีการแจ้งปัญหาอยู่แล้ว กรุณารอผู้ดูแลตลาดตัดสิน',
  },
  received: {
    en: 'Receipt of this order is already confirmed',
    th: 'คำสั่งซื้อนี้ยืนยันรับสินค้าไปแล้ว',
  },
  resolved: {
    en: 'The dispute on this order is already decided',
    th: 'ผู้ดูแลตลาดตัดสินเรื่องนี้ไปแล้ว',
  },
};

const DECLINE_FAULTS = {
  large_enough: {
    en: 'Only an order under the lot’s smallest bid can be declined',
    th: 'ขอยกเลิกได้เฉพาะคำสั่งซื้อที่น้อยกว่าปริมาณเสนอซื้อขั้นต่ำของล็อต',
  },
  too_late: {
    en: 'An order can be declined only within a day of the close',
    th: 'ขอยกเลิกได้ภายใน 1 วันหลังปิดประมูลเท่านั้น',
  },
  under_way: {
    en: 'Delivery is under way, so this order cannot be declined',
    th: 'คำสั่งซื้อนี้อยู่ระหว่างส่งมอบ จึงขอยกเลิกไม่ได้',
  },
} satisfies Record<string, Localized>;

export const orderRefusals = defineRefusals({
  invalid_order_move: (state: OrderState) => ({
    status: 409,
    ...STANDING[state],
    details: { state },
  }),
  order_cancelled: () => ({
    status: 409,
    en: 'This order has been cancelled',
    th: 'คำสั่งซื้อนี้ยกเลิกไปแล้ว',
  }),
  weight_unlikely: (isDry: boolean, field: string) => ({
    status: 422,
    field,
    en: `This is over twice the contract. ${isDry ? 'Enter tonnes, not kilograms, and the DRC of a wet weight' : 'Enter tonnes, not kilograms'}.`,
    th: `น้ำหนักรวมเกินสองเท่าของสัญญา กรุณากรอกเป็นตัน ไม่ใช่กิโลกรัม${isDry ? ' และกรอก DRC หากเป็นน้ำหนักสด' : ''}`,
  }),
  too_many_loads: (maxLoads: number) => ({
    status: 409,
    en: `An order holds at most ${maxLoads} loads. Add this weight to an earlier one.`,
    th: `บันทึกได้ไม่เกิน ${maxLoads} เที่ยวต่อคำสั่งซื้อ กรุณารวมน้ำหนักนี้กับเที่ยวก่อนหน้า`,
  }),
  too_many_corrections: () => ({
    status: 409,
    en: 'The weights of this order have been changed too often. Call the market.',
    th: 'คำสั่งซื้อนี้แก้ไขน้ำหนักหลายครั้งเกินไป กรุณาติดต่อผู้ดูแลตลาด',
  }),
  load_has_reading: () => ({
    status: 409,
    en: 'The buyer has weighed this load, so it cannot be removed',
    th: 'ผู้ซื้อชั่งเที่ยวนี้แล้ว จึงลบไม่ได้',
  }),
  delivery_has_weight: () => ({
    status: 409,
    en: 'This delivery has been weighed already. Go back and enter your figures on its load.',
    th: 'การส่งมอบนี้มีผลชั่งแล้ว กรุณาย้อนกลับไปกรอกตัวเลขของคุณในเที่ยวที่บันทึกไว้',
  }),
  figures_changed: () => ({
    status: 409,
    en: 'The weights have changed. Check them again before you confirm.',
    th: 'น้ำหนักมีการแก้ไข กรุณาตรวจอีกครั้งก่อนยืนยัน',
  }),
  dispute_not_open: () => ({
    status: 409,
    en: 'This order has no open dispute',
    th: 'คำสั่งซื้อนี้ไม่มีปัญหาที่รอการตัดสิน',
  }),
  dispute_already_answered: () => ({
    status: 409,
    en: 'This dispute has already been answered',
    th: 'เรื่องนี้ส่งคำชี้แจงไปแล้ว',
  }),
  dispute_is_own: () => ({
    status: 409,
    en: 'Your side raised this dispute, so the other side answers it',
    th: 'ฝ่ายคุณเป็นผู้แจ้งปัญหานี้ อีกฝ่ายจะเป็นผู้ชี้แจง',
  }),
  dispute_too_late: (days: number) => ({
    status: 409,
    en: `A dispute can be raised until ${days} days after the order was received or decided`,
    th: `แจ้งปัญหาได้ภายใน ${days} วันหลังผู้ซื้อรับสินค้าหรือมีคำตัดสิน`,
  }),
  order_buyer_deleted: () => ({
    status: 409,
    en: 'The buyer’s account has been deleted. Call the market.',
    th: 'ผู้ซื้อลบบัญชีแล้ว กรุณาติดต่อผู้ดูแลตลาด',
  }),
  answer_unread: () => ({
    status: 409,
    en: 'An answer has just arrived. Read it before you decide.',
    th: 'มีคำชี้แจงเข้ามาใหม่ กรุณาอ่านก่อนตัดสิน',
  }),
  reduction_too_large: (maxTHB: number) => ({
    status: 422,
    field: 'remedy.amountTHB',
    en: `A reduction cannot exceed the order’s value of ${formatBaht(maxTHB)}`,
    th: `ยอดที่ลดต้องไม่เกินมูลค่าคำสั่งซื้อ ${formatBaht(maxTHB)}`,
    details: { maxTHB },
  }),
  invalid_new_deadline: (maxDays: number) => ({
    status: 422,
    field: 'remedy.deliverBy',
    en: `Choose a deadline within the next ${maxDays} days, and not before the current one`,
    th: `กรุณาเลือกกำหนดส่งภายใน ${maxDays} วันข้างหน้า และไม่ก่อนกำหนดเดิม`,
  }),
  new_deadline_required: () => ({
    status: 422,
    field: 'discardLoads',
    en: 'Loads can be struck out only together with a new deadline',
    th: 'ลบเที่ยวที่บันทึกไว้ได้เฉพาะเมื่อกำหนดวันส่งมอบใหม่',
  }),
  cannot_decline: (cause: keyof typeof DECLINE_FAULTS) => ({
    status: 409,
    ...DECLINE_FAULTS[cause],
    details: { cause },
  }),
  export_empty: () => ({
    status: 422,
    en: 'No orders closed on these days. Choose other days.',
    th: 'ไม่มีคำสั่งซื้อในช่วงวันที่นี้ กรุณาเลือกช่วงอื่น',
  }),
  export_too_large: (maxOrders: number) => ({
    status: 422,
    field: 'to',
    en: `These days hold more than ${formatNumber(maxOrders)} orders. Choose fewer days.`,
    th: `ช่วงนี้มีคำสั่งซื้อเกิน ${formatNumber(maxOrders)} รายการ กรุณาเลือกช่วงที่สั้นลง`,
  }),
});

import { buyerNoticeSchemas } from '@kwian/core/contract/notices/buyerNotices';
import { orderNoticeSchemas } from '@kwian/core/contract/notices/orderNotices';
import type { Notice } from '@kwian/core/contract/services/notifications';
import type { Localized } from '@kwian/core/language';

const ORDER_NEWS: Localized = {
  en: 'There is news on an order',
  th: 'คำสั่งซื้อมีความคืบหน้า',
};
const ACCOUNT_NEWS: Localized = {
  en: 'There is news on your account',
  th: 'มีเรื่องแจ้งเกี่ยวกับบัญชีของคุณ',
};

/** Each holds for every reader, and whatever the notice's facts are. */
const SPECIFIC_HEADLINES: Partial<Record<Notice['type'], Localized>> = {
  outbid: { en: 'You were outbid', th: 'คุณถูกแซงราคา' },
  maximum_passed: {
    en: 'Your maximum was passed',
    th: 'ราคาเกินเพดานของคุณแล้ว',
  },
  auto_bid_ended: {
    en: 'Your automatic bid has ended',
    th: 'การประมูลแทนสิ้นสุดแล้ว',
  },
  bid_voided: { en: 'Your bid was voided', th: 'ข้อเสนอของคุณถูกยกเลิก' },
  auction_held: { en: 'The auction was put on hold', th: 'พักการประมูล' },
  auction_resumed: { en: 'Bidding has resumed', th: 'เปิดประมูลต่อแล้ว' },
  auction_result: { en: 'Your auction has closed', th: 'ล็อตของคุณปิดประมูลแล้ว' },
  won: { en: 'You won', th: 'คุณชนะการประมูล' },
  delivery_due: { en: 'Delivery is due soon', th: 'ใกล้ครบกำหนดส่งมอบ' },
  load_recorded: { en: 'A load was recorded', th: 'สหกรณ์บันทึกเที่ยวส่งมอบแล้ว' },
  load_changed: {
    en: 'The record of a load was changed',
    th: 'มีการแก้ไขรายการเที่ยวส่งมอบ',
  },
  delivered: {
    en: 'Your order was marked delivered',
    th: 'สหกรณ์แจ้งส่งมอบสินค้าแล้ว',
  },
  late: { en: 'Delivery is late', th: 'เลยกำหนดส่งมอบแล้ว' },
  receipt_due: { en: 'Have the goods arrived?', th: 'ได้รับสินค้าแล้วหรือยัง' },
  order_declined: {
    en: 'A small order was declined',
    th: 'อีกฝ่ายขอยกเลิกคำสั่งซื้อ',
  },
  disputed: { en: 'A dispute was raised', th: 'มีการแจ้งปัญหา' },
  dispute_answered: { en: 'A dispute has an answer', th: 'อีกฝ่ายชี้แจงปัญหาแล้ว' },
  dispute_resolved: { en: 'A dispute was decided', th: 'ผู้ดูแลตลาดตัดสินแล้ว' },
  verified: { en: 'You are verified', th: 'ยืนยันตัวตนเรียบร้อยแล้ว' },
  rejected: { en: 'Your profile needs changes', th: 'การยืนยันตัวตนยังไม่ผ่าน' },
  change_approved: {
    en: 'Your profile change was approved',
    th: 'ข้อมูลที่แก้ไขได้รับอนุมัติแล้ว',
  },
  change_rejected: {
    en: 'Your profile change was not approved',
    th: 'ข้อมูลที่แก้ไขไม่ได้รับอนุมัติ',
  },
  commodities_added: {
    en: 'You are approved for more commodities',
    th: 'คุณได้รับสิทธิ์ประมูลสินค้าเพิ่ม',
  },
  commodities_removed: {
    en: 'A commodity is now closed to you',
    th: 'สิทธิ์ประมูลสินค้าบางประเภทถูกยกเลิก',
  },
  limit_changed: {
    en: 'Your trading limit has changed',
    th: 'วงเงินซื้อของคุณมีการเปลี่ยนแปลง',
  },
  suspended: { en: 'Your account is suspended', th: 'บัญชีของคุณถูกระงับ' },
  reinstated: { en: 'Your suspension is lifted', th: 'ยกเลิกการระงับบัญชีแล้ว' },
  licence_expired: { en: 'A licence has expired', th: 'ใบอนุญาตหมดอายุแล้ว' },
  licence_expiring: {
    en: 'A licence needs renewing',
    th: 'ถึงเวลาต่ออายุใบอนุญาต',
  },
};

/** The mailed types: those above, and every other order or buyer notice under its area's headline. */
export const HEADLINES: ReadonlyMap<string, Localized> = new Map([
  ...orderNoticeSchemas.map(
    ({ shape }) => [shape.type.value, ORDER_NEWS] as const,
  ),
  ...buyerNoticeSchemas.map(
    ({ shape }) => [shape.type.value, ACCOUNT_NEWS] as const,
  ),
  ...Object.entries(SPECIFIC_HEADLINES),
]);

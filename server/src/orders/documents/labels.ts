import type { Localized } from '@kwian/core/language';

/** The words that the confirmation and the exports share. */
export const LABELS = {
  reference: { en: 'Reference', th: 'เลขที่' },
  goods: { en: 'Goods', th: 'สินค้า' },
  cooperative: { en: 'Cooperative', th: 'สหกรณ์' },
  buyer: { en: 'Buyer', th: 'ผู้ซื้อ' },
  taxId: { en: 'Tax ID', th: 'เลขประจำตัวผู้เสียภาษี' },
  branch: { en: 'Branch', th: 'สาขา' },
  state: { en: 'State', th: 'สถานะ' },
  deliverBy: { en: 'Deliver by', th: 'กำหนดส่งมอบ' },
  deliveredAt: { en: 'Delivered', th: 'ส่งมอบเมื่อ' },
  receivedAt: { en: 'Received', th: 'รับสินค้าเมื่อ' },
  transport: { en: 'Truck or weighbridge', th: 'ทะเบียนรถหรือเลขใบชั่ง' },
  decision: { en: 'Decision', th: 'คำตัดสิน' },
  haulage: { en: 'Haulage', th: 'การขนส่ง' },
  load: { en: 'Load', th: 'เที่ยวที่' },
  recordedAt: { en: 'Recorded', th: 'บันทึกเมื่อ' },
} satisfies Record<string, Localized>;

export const HAULER_NAMES = {
  cooperative: { en: 'The cooperative delivers', th: 'สหกรณ์ส่งถึงที่' },
  buyer: { en: 'The buyer collects', th: 'ผู้ซื้อมารับเอง' },
} satisfies Record<string, Localized>;

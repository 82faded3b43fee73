import type { Language, Localized } from '../../language';

/** The reasons that an admin or a clerk can give with one tap. */
export const READY_REASONS = {
  reject: [
    { en: 'ID photo unclear', th: 'รูปบัตรไม่ชัดหรือไม่ครบทั้งใบ' },
    { en: 'Name does not match', th: 'ชื่อไม่ตรงกับเอกสาร' },
    {
      en: 'Wrong tax ID',
      th: 'เลขผู้เสียภาษีไม่ตรงกับกิจการ',
    },
    { en: 'Valid licence needed', th: 'ต้องมีใบอนุญาตค้าที่ยังไม่หมดอายุ' },
    { en: 'A document appears to be forged', th: 'สงสัยว่าเอกสารปลอม' },
    { en: 'This business already has an account', th: 'กิจการนี้มีบัญชีอยู่แล้ว' },
  ],
  suspend: [
    { en: 'An order was not paid for', th: 'ไม่ชำระค่าสินค้า' },
    {
      en: 'Delivery was refused without cause',
      th: 'ไม่รับมอบสินค้าโดยไม่มีเหตุอันควร',
    },
    { en: 'Suspected bid rigging', th: 'สงสัยว่าฮั้วประมูล' },
    { en: 'The trading licence has expired', th: 'ใบอนุญาตค้าหมดอายุ' },
  ],
  reinstate: [
    { en: 'The matter is settled', th: 'แก้ไขปัญหาเรียบร้อยแล้ว' },
    { en: 'Suspended by mistake', th: 'ระงับโดยผิดพลาด' },
  ],
  cancelAuction: [
    { en: 'The cooperative asked for it', th: 'สหกรณ์ขอยกเลิก' },
    { en: 'The offer has a mistake', th: 'ข้อมูลในประกาศผิด' },
  ],
  holdAuction: [
    { en: 'A bid is being checked', th: 'กำลังตรวจสอบข้อเสนอ' },
    { en: 'The goods are being checked', th: 'กำลังตรวจสอบสินค้า' },
    { en: 'Bidders cannot connect', th: 'ผู้ซื้อเข้าระบบไม่ได้' },
  ],
  holdMarket: [
    { en: 'Bidders cannot connect', th: 'ผู้ซื้อเข้าระบบไม่ได้' },
    { en: 'Urgent maintenance', th: 'ปรับปรุงระบบเร่งด่วน' },
  ],
  voidBid: [
    { en: 'Mistyped price', th: 'พิมพ์ราคาผิด' },
    { en: 'Mistyped quantity', th: 'พิมพ์ปริมาณผิด' },
    { en: 'Suspected bid rigging', th: 'สงสัยว่าฮั้วประมูล' },
  ],
  withdraw: [
    { en: 'The goods are not ready', th: 'สินค้ายังไม่พร้อม' },
    { en: 'The offer has a mistake', th: 'ข้อมูลในประกาศผิด' },
  ],
} satisfies Record<string, Localized[]>;

/** Replaces a reason that named an erased buyer, where the decision still stands. */
export const ERASED_REASON: Localized = {
  en: 'The reason was removed because it named a deleted account',
  th: 'เหตุผลถูกลบออก เพราะมีชื่อของบัญชีที่ลบไปแล้ว',
};

export const findReadyReason = (reason: string): Localized | undefined =>
  [...Object.values(READY_REASONS).flat(), ERASED_REASON].find(
    ready => ready.en === reason || ready.th === reason,
  );

/** A ready-made reason in its reader's language. A typed one stays as it was typed. */
export const decisionReasonIn = (reason: string, language: Language): string =>
  findReadyReason(reason)?.[language] ?? reason;

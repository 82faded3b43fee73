const VERIFIED = { en: 'You are verified', th: 'ยืนยันตัวตนเรียบร้อยแล้ว' } as const;

export const buyerNotices = {
  verified: {
    title: VERIFIED,
    body: {
      en: 'You can now bid in live auctions.',
      th: 'คุณเสนอราคาในการประมูลได้แล้ว',
    },
  },
  verifiedFor: {
    title: VERIFIED,
    body: {
      en: 'Approved for: {{commodities}}',
      th: 'สินค้าที่อนุมัติ: {{commodities}}',
    },
  },
  rejected: {
    title: { en: 'Your profile needs changes', th: 'การยืนยันตัวตนยังไม่ผ่าน' },
    body: {
      en: 'Read why, then send it again.',
      th: 'เปิดดูเหตุผล แก้ไข แล้วส่งอีกครั้ง',
    },
  },
  change_approved: {
    title: { en: 'Your change is approved', th: 'การแก้ไขได้รับอนุมัติแล้ว' },
    body: {
      en: 'Your new details are now in force.',
      th: 'ข้อมูลใหม่ของคุณมีผลแล้ว',
    },
  },
  change_rejected: {
    title: { en: 'Your change was not approved', th: 'การแก้ไขไม่ผ่านการอนุมัติ' },
    body: {
      en: 'Your approved details stay in force. Open this to read why.',
      th: 'ข้อมูลเดิมของคุณยังมีผลอยู่ เปิดเพื่อดูเหตุผล',
    },
  },
  commodities_added: {
    title: { en: 'Your approval is wider', th: 'ได้รับอนุมัติสินค้าเพิ่ม' },
    body: {
      en: 'Now also approved for: {{commodities}}',
      th: 'สินค้าที่อนุมัติเพิ่ม: {{commodities}}',
    },
  },
  commodities_removed: {
    title: {
      en: 'You can no longer bid on: {{commodities}}',
      th: 'ถูกถอนสิทธิ์เสนอราคา: {{commodities}}',
    },
    body: {
      en: 'Bids already placed still stand. Call the market to ask why.',
      th: 'ราคาที่เสนอไว้แล้วยังมีผล สอบถามเหตุผลได้ที่ผู้ดูแลตลาด',
    },
  },
  limit_changed: {
    title: {
      en: 'Your trading limit is {{limit}}',
      th: 'วงเงินซื้อของคุณคือ {{limit}}',
    },
    body: {
      en: 'Standing bids, automatic bids at their maximum and unfinished orders count against it.',
      th: 'นับรวมข้อเสนอที่ยังมีผล การเสนออัตโนมัติตามราคาสูงสุด และคำสั่งซื้อที่ยังไม่เสร็จ',
    },
  },
  limitRemoved: {
    title: { en: 'Your trading limit is lifted', th: 'ยกเลิกการจำกัดวงเงินแล้ว' },
    body: {
      en: 'You can bid without a limit.',
      th: 'คุณเสนอราคาได้โดยไม่จำกัดวงเงิน',
    },
  },
  suspended: {
    title: { en: 'Your account is suspended', th: 'บัญชีของคุณถูกระงับ' },
    body: {
      en: 'You cannot bid, and your bids in live auctions are withdrawn.',
      th: 'คุณเสนอราคาไม่ได้ และราคาที่เสนอในการประมูลที่ยังเปิดอยู่ถูกถอนแล้ว',
    },
  },
  reinstated: {
    title: { en: 'Your suspension is lifted', th: 'ยกเลิกการระงับบัญชีแล้ว' },
    body: {
      en: 'Bids that were withdrawn stay withdrawn.',
      th: 'ราคาที่ถูกถอนไปแล้วจะไม่กลับมามีผล',
    },
  },
  licenceExpiringFor: {
    title: {
      en: '{{commodities}} licence ends on {{date}}',
      th: 'ใบอนุญาตค้า{{commodities}}จะหมดอายุ {{date}}',
    },
    body: {
      en: 'Add the renewed one under Edit profile, or bidding on it closes after that day.',
      th: 'แนบฉบับต่ออายุที่หน้าแก้ไขข้อมูลผู้ซื้อ มิฉะนั้นจะเสนอราคาสินค้านี้ไม่ได้หลังวันดังกล่าว',
    },
  },
  licence_expired: {
    title: {
      en: '{{commodities}} licence ended on {{date}}',
      th: 'ใบอนุญาตค้า{{commodities}}หมดอายุเมื่อ {{date}}',
    },
    body: {
      en: 'Bidding on it is closed until a renewal, added under Edit profile, is approved.',
      th: 'เสนอราคาสินค้านี้ไม่ได้ จนกว่าฉบับต่ออายุที่แนบในหน้าแก้ไขข้อมูลผู้ซื้อจะได้รับอนุมัติ',
    },
  },
  licence_expiring: {
    title: { en: 'A licence needs renewing', th: 'ถึงเวลาต่ออายุใบอนุญาต' },
    body: {
      en: 'Its expiry date is {{date}}. Add the renewed one to your profile.',
      th: 'หมดอายุวันที่ {{date}} กรุณาแนบฉบับที่ต่ออายุแล้ว',
    },
  },
} as const;

export const buyerNotices = {
  verified: {
    title: { en: 'You are verified', th: 'ยืนยันตัวตนเรียบร้อยแล้ว' },
    body: {
      en: 'You can now bid in live auctions.',
      th: 'คุณเสนอราคาในการประมูลได้แล้ว',
    },
  },
  rejected: {
    title: { en: 'Your profile needs changes', th: 'การยืนยันตัวตนยังไม่ผ่าน' },
    body: {
      en: 'Read why, then send it again.',
      th: 'เปิดดูเหตุผล แก้ไข แล้วส่งอีกครั้ง',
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
  licence_expiring: {
    title: { en: 'A licence needs renewing', th: 'ถึงเวลาต่ออายุใบอนุญาต' },
    body: {
      en: 'Its expiry date is {{date}}. Add the renewed one to your profile.',
      th: 'หมดอายุวันที่ {{date}} กรุณาแนบฉบับที่ต่ออายุแล้ว',
    },
  },
} as const;

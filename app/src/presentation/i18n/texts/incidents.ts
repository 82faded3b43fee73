export const incidents = {
  title: { en: 'What happened', th: 'เหตุการณ์ระหว่างประมูล' },
  holdEffect: {
    en: 'All bids stand. Bidding resumes with at least 5 minutes left.',
    th: 'ข้อเสนอทั้งหมดยังมีผล เมื่อเปิดต่อจะเหลือเวลาอย่างน้อย 5 นาที',
  },
  holdCause: {
    admin: { en: 'Held by the market', th: 'ผู้ดูแลตลาดสั่งพักการประมูล' },
    outage: {
      en: 'The market was down for a long time',
      th: 'ระบบตลาดขัดข้องเป็นเวลานาน',
    },
    restore: {
      en: 'The market was restored from a backup',
      th: 'ระบบตลาดเพิ่งกู้คืนจากข้อมูลสำรอง',
    },
    totals_mismatch: {
      en: 'The market is checking the result',
      th: 'ผู้ดูแลตลาดกำลังตรวจสอบผลการประมูล',
    },
  },
  kind: {
    postponed: {
      en: 'The market was interrupted, so the close moved to {{time}}',
      th: 'ระบบขัดข้องชั่วคราว จึงเลื่อนไปปิด {{time}}',
    },
    held: { en: 'Put on hold', th: 'พักการประมูล' },
    resumed: {
      en: 'Resumed, to close at {{time}}',
      th: 'เปิดประมูลต่อ กำหนดปิด {{time}}',
    },
    voided: {
      en: 'A bid by {{bidder}} was voided: {{terms}}',
      th: 'ยกเลิกข้อเสนอของ {{bidder}}: {{terms}}',
    },
    ownVoided: {
      en: 'Your bid was voided: {{terms}}',
      th: 'ข้อเสนอของคุณถูกยกเลิก: {{terms}}',
    },
    repaired: {
      en: 'The totals were recounted from the bids',
      th: 'คำนวณยอดรวมใหม่จากข้อเสนอทั้งหมด',
    },
  },
} as const;

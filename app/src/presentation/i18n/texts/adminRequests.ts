export const adminRequests = {
  enquiries: {
    title: { en: 'Enquiries', th: 'ผู้สนใจเปิดตลาด' },
    empty: { en: 'No enquiries yet', th: 'ยังไม่มีผู้ติดต่อเข้ามา' },
    emptyMessage: {
      en: 'Visitors send them from the welcome screen.',
      th: 'ผู้สนใจส่งข้อมูลได้จากหน้าแรกของแอป',
    },
    replyTo: { en: 'Reply to', th: 'ติดต่อกลับ' },
    removeTitle: { en: 'Remove this enquiry?', th: 'นำข้อความนี้ออกหรือไม่' },
    removeMessage: {
      en: 'The message and contact details of {{name}} are deleted for good. Reply first, if you mean to.',
      th: 'ข้อความและช่องทางติดต่อของ {{name}} จะถูกลบถาวร หากต้องการติดต่อกลับ กรุณาติดต่อก่อนนำออก',
    },
  },
  rate: {
    title: { en: 'Exchange rate', th: 'อัตราแลกเปลี่ยน' },
    intro: {
      en: 'Buyers see an approximate USD value beside a total, for 24 hours after you set the rate.',
      th: 'ผู้ซื้อจะเห็นมูลค่าโดยประมาณเป็นดอลลาร์สหรัฐข้างยอดรวม เป็นเวลา 24 ชั่วโมงหลังตั้งอัตรา',
    },
    perDollar: { en: '฿{{rate}} = US$1', th: '฿{{rate}} = US$1' },
    setAt: { en: 'Last set', th: 'ตั้งเมื่อ' },
    shown: { en: 'Shown to buyers', th: 'แสดงให้ผู้ซื้อเห็น' },
    tooOld: { en: 'Too old, so USD is hidden', th: 'หมดอายุ จึงไม่แสดงดอลลาร์' },
    none: {
      en: 'No rate is set, so USD is hidden.',
      th: 'ยังไม่ได้ตั้งอัตรา จึงไม่แสดงมูลค่าเป็นดอลลาร์',
    },
    field: { en: 'Baht per US dollar', th: 'บาทต่อ 1 ดอลลาร์สหรัฐ' },
    save: { en: 'Set rate', th: 'ตั้งอัตรา' },
  },
  deletions: {
    title: { en: 'Deletion requests', th: 'คำขอลบข้อมูล' },
    empty: { en: 'No deletion requests', th: 'ไม่มีคำขอลบข้อมูล' },
    emptyMessage: {
      en: 'Users ask from their Account tab. Each request shows here with its due date.',
      th: 'เมื่อผู้ใช้ส่งคำขอจากหน้าบัญชี คำขอจะแสดงที่นี่พร้อมวันครบกำหนด',
    },
    open: { en: 'Open', th: 'รอดำเนินการ' },
    done: { en: 'Done', th: 'ดำเนินการแล้ว' },
    erased: { en: 'Deleted account', th: 'บัญชีที่ลบแล้ว' },
    suspended: { en: 'Suspended: {{reason}}', th: 'ถูกระงับ: {{reason}}' },
    hashesKept: {
      en: 'For {{years}} years after deletion, an account with the same tax ID, phone or document is flagged.',
      th: 'หลังลบข้อมูล ระบบจะยังเตือนบัญชีที่ใช้เลขผู้เสียภาษี เบอร์โทร หรือเอกสารเดียวกันอีก {{years}} ปี',
    },
    openFile: { en: "Open the buyer's file", th: 'ดูข้อมูลผู้ซื้อ' },
    complete: { en: 'Delete data', th: 'ลบข้อมูล' },
    question: { en: 'Delete this account for good?', th: 'ลบบัญชีนี้ถาวรหรือไม่' },
    warning: {
      en: 'The login, profile, documents and photos of {{email}} go at once. Bids and orders stay under an anonymous code.',
      th: 'บัญชี ข้อมูลส่วนตัว เอกสาร และรูปถ่ายของ {{email}} จะถูกลบทันที ประวัติการเสนอราคาและคำสั่งซื้อจะเก็บไว้ด้วยรหัสที่ระบุตัวบุคคลไม่ได้',
    },
  },
} as const;

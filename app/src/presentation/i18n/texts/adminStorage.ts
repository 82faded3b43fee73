export const adminStorage = {
  title: { en: 'Server', th: 'เซิร์ฟเวอร์' },
  lastBackup: { en: 'Last backup', th: 'สำรองข้อมูลล่าสุด' },
  age: { en: '{{duration}} ago', th: '{{duration}}ที่แล้ว' },
  withinMinute: { en: 'Under a minute ago', th: 'ไม่ถึง 1 นาทีที่แล้ว' },
  never: { en: 'None', th: 'ยังไม่มี' },
  freeSpace: { en: 'Free disk space', th: 'พื้นที่ดิสก์คงเหลือ' },
  gigabytes: { en: '{{size}} GB', th: '{{size}} GB' },
  noBackup: {
    title: { en: 'The market has no backup', th: 'ตลาดยังไม่มีข้อมูลสำรอง' },
    message: {
      en: 'If the server is lost, so is every trade. Ask whoever runs it to start the backups.',
      th: 'หากเซิร์ฟเวอร์เสีย ข้อมูลซื้อขายจะหายทั้งหมด กรุณาแจ้งผู้ดูแลเซิร์ฟเวอร์ให้เปิดการสำรองข้อมูล',
    },
  },
  staleBackup: {
    title: { en: 'Backups have stopped', th: 'การสำรองข้อมูลหยุดทำงาน' },
    message: {
      en: 'Nothing since {{time}} is backed up. Tell whoever runs the server now.',
      th: 'ข้อมูลหลัง {{time}} ยังไม่ได้สำรอง กรุณาแจ้งผู้ดูแลเซิร์ฟเวอร์ทันที',
    },
  },
  pruneOverdue: {
    title: {
      en: 'Old backups are not being deleted',
      th: 'ข้อมูลสำรองเก่ายังไม่ถูกลบ',
    },
    message: {
      en: 'Erased personal data may stay in them too long. Tell whoever runs the server.',
      th: 'ข้อมูลส่วนบุคคลที่ลบแล้วอาจค้างอยู่เกินกำหนด กรุณาแจ้งผู้ดูแลเซิร์ฟเวอร์',
    },
  },
  lowDisk: {
    title: { en: 'The disk is almost full', th: 'ดิสก์ใกล้เต็ม' },
    message: {
      en: 'Once it is full, no bid can be saved. Tell whoever runs the server now.',
      th: 'หากดิสก์เต็ม ตลาดจะรับราคาไม่ได้ กรุณาแจ้งผู้ดูแลเซิร์ฟเวอร์ทันที',
    },
  },
  rewrite: {
    row: { en: 'Erased data', th: 'ข้อมูลที่ลบแล้ว' },
    waiting: {
      en: 'Leaves the disk once no lot is live',
      th: 'จะล้างออกจากดิสก์เมื่อไม่มีการประมูล',
    },
    title: {
      en: 'Erased data is overdue for clearing',
      th: 'เลยกำหนดล้างข้อมูลที่ลบแล้ว',
    },
    message: {
      en: 'Traces of data erased on {{date}} may still be on the disk.',
      th: 'ข้อมูลที่ลบเมื่อ {{date}} อาจยังตกค้างอยู่ในดิสก์',
    },
    blocked: {
      en: 'To clear them, hold every live lot at a time when none opens within {{minutes}} minutes.',
      th: 'หากต้องการล้าง ให้พักการประมูลทุกล็อต ในช่วงที่ไม่มีล็อตจะเปิดภายใน {{minutes}} นาที',
    },
    openAuctions: { en: 'Go to the auctions', th: 'ไปที่การประมูล' },
    run: { en: 'Clear now', th: 'ล้างตอนนี้' },
    question: { en: 'Clear erased data now?', th: 'ล้างข้อมูลที่ลบแล้วตอนนี้หรือไม่' },
    warning: {
      en: 'The market answers nobody until it is done, which can take a minute. Afterwards, resume the lots that are on hold.',
      th: 'ตลาดจะใช้งานไม่ได้จนกว่าจะล้างเสร็จ ซึ่งอาจใช้เวลาราวหนึ่งนาที เสร็จแล้วอย่าลืมเปิดประมูลล็อตที่พักไว้ต่อ',
    },
  },
} as const;

export const bidding = {
  price: { en: 'Price', th: 'ราคา' },
  quantity: { en: 'Quantity', th: 'ปริมาณ' },
  bid: { en: 'Bid', th: 'เสนอราคา' },
  bidAt: { en: 'Bid {{price}}', th: 'เสนอราคา {{price}}' },
  raiseTo: { en: 'Raise to {{price}}', th: 'เพิ่มราคาเป็น {{price}}' },
  totalOf: { en: 'Total {{total}}', th: 'รวม {{total}}' },
  raiseMine: { en: 'Raise my {{price}} bid', th: 'เพิ่มราคาจาก {{price}}' },
  addAnother: { en: 'Add a bid', th: 'เสนอซื้อเพิ่ม' },
  changeTo: { en: 'Change to {{price}}', th: 'เปลี่ยนเป็น {{price}}' },
  blocked: {
    admin: {
      en: 'Administrators can watch an auction but cannot bid.',
      th: 'ผู้ดูแลตลาดดูการประมูลได้ แต่เสนอราคาไม่ได้',
    },
    upcoming: { en: 'Bidding opens: {{time}}', th: 'เปิดให้เสนอราคา {{time}}' },
    offline: {
      en: 'You cannot bid while offline.',
      th: 'เสนอราคาไม่ได้ขณะออฟไลน์',
    },
    closing: {
      en: 'Time is up. Waiting for the result.',
      th: 'หมดเวลาแล้ว กำลังรอผลการประมูล',
    },
    loading: { en: 'Getting the latest prices…', th: 'กำลังดึงราคาล่าสุด…' },
    profile: {
      en: 'Checking your verification…',
      th: 'กำลังตรวจสอบสถานะการยืนยันตัวตน…',
    },
    setUpProfile: { en: 'Set up my profile', th: 'กรอกข้อมูลผู้ซื้อ' },
    viewStatus: { en: 'View my verification', th: 'ดูสถานะการยืนยันตัวตน' },
  },
  confirm: {
    bid: { en: 'Confirm your bid', th: 'ยืนยันการเสนอราคา' },
    raise: { en: 'Confirm your raise', th: 'ยืนยันการเพิ่มราคา' },
    additional: { en: 'Confirm an extra bid', th: 'ยืนยันการเสนอซื้อเพิ่ม' },
    total: { en: 'Total', th: 'ยอดรวม' },
    wins: { en: 'Would win now', th: 'หากปิดตอนนี้จะได้' },
    winsAll: { en: 'All {{tonnes}}', th: 'ครบ {{tonnes}}' },
    winsPart: {
      en: 'Only {{part}} of {{tonnes}}',
      th: 'เพียง {{part}} จาก {{tonnes}}',
    },
    winsNothing: { en: 'Nothing', th: 'ไม่ได้เลย' },
    mostOwed: { en: 'Most you can owe', th: 'อาจต้องจ่ายสูงสุด' },
    withOthers: { en: 'with your other bids here', th: 'รวมข้อเสนออื่นในล็อตนี้' },
    replaces: { en: 'replaces your {{price}}', th: 'แทนราคาเดิม {{price}}' },
    binding: {
      en: 'A bid stands until the close, even if outbid, and may be filled in part. It cannot be taken back.',
      th: 'ข้อเสนอมีผลจนปิดประมูลแม้ถูกแซงราคา อาจได้สินค้าเพียงบางส่วน และถอนไม่ได้',
    },
    secondLook: {
      en: 'That is over {{percent}}% above the going price of {{price}}.',
      th: 'ราคานี้สูงกว่าราคาปัจจุบัน {{price}} เกิน {{percent}}%',
    },
    meantIt: { en: 'Yes, I mean {{price}}', th: 'ใช่ ฉันตั้งใจเสนอ {{price}}' },
    notLive: {
      en: 'Prices may have moved. The market checks your bid when it arrives.',
      th: 'ราคาอาจเปลี่ยนไปแล้ว ตลาดจะตรวจสอบเมื่อได้รับข้อเสนอของคุณ',
    },
    submit: { en: 'Confirm {{price}}', th: 'ยืนยัน {{price}}' },
  },
  receipt: { en: 'Bid placed: {{terms}}', th: 'เสนอแล้ว {{terms}}' },
  fate: {
    sending: { en: 'Sending your bid', th: 'กำลังส่งข้อเสนอ' },
    unknown: {
      en: 'Checking whether your bid arrived',
      th: 'กำลังตรวจสอบผลการส่งข้อเสนอ',
    },
    placed: { en: 'Your bid was placed', th: 'เสนอราคาสำเร็จ' },
    not_placed: { en: 'Your bid was not placed', th: 'เสนอราคาไม่สำเร็จ' },
  },
  neverResent: {
    en: '{{bid}}. It will not be sent again.',
    th: '{{bid}} ระบบจะไม่ส่งซ้ำ',
  },
} as const;

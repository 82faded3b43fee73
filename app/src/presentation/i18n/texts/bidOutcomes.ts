const CHECKING = {
  en: 'Checking whether your change arrived',
  th: 'กำลังตรวจสอบว่าคำสั่งถึงตลาดหรือไม่',
} as const;

export const bidOutcomes = {
  bid: {
    sending: { en: 'Sending your bid', th: 'กำลังส่งข้อเสนอ' },
    unknown: {
      en: 'Checking whether your bid arrived',
      th: 'กำลังตรวจสอบผลการส่งข้อเสนอ',
    },
    placed: { en: 'Your bid was placed', th: 'เสนอราคาสำเร็จ' },
    not_placed: { en: 'Your bid was not placed', th: 'เสนอราคาไม่สำเร็จ' },
  },
  auto_bid: {
    sending: { en: 'Sending your maximum', th: 'กำลังส่งเพดานราคา' },
    unknown: CHECKING,
    placed: { en: 'Your maximum was set', th: 'ตั้งเพดานราคาแล้ว' },
    not_placed: { en: 'Your maximum was not set', th: 'ตั้งเพดานราคาไม่สำเร็จ' },
  },
  stop_auto_bid: {
    sending: { en: 'Stopping your automatic bid', th: 'กำลังหยุดประมูลแทน' },
    unknown: CHECKING,
    placed: { en: 'Your automatic bid was stopped', th: 'หยุดประมูลแทนแล้ว' },
    not_placed: {
      en: 'Your automatic bid was not stopped',
      th: 'หยุดประมูลแทนไม่สำเร็จ',
    },
  },
  oneOfSeveral: {
    en: '{{title}} (1 of {{total}})',
    th: '{{title}} (1 จาก {{total}})',
  },
  neverResent: { en: 'It will not be sent again.', th: 'ระบบจะไม่ส่งซ้ำ' },
  cause: {
    noSignal: {
      en: 'Your phone had lost its signal',
      th: 'โทรศัพท์ของคุณขาดสัญญาณ',
    },
    noAnswer: {
      en: 'Your phone was online, but the market did not answer',
      th: 'โทรศัพท์ออนไลน์อยู่ แต่ตลาดไม่ตอบกลับ',
    },
    unrecorded: {
      en: 'The market has no record of it',
      th: 'ตลาดไม่ได้รับรายการนี้',
    },
  },
  beaten: {
    title: { en: 'Placed, and outbid at once', th: 'เสนอแล้ว แต่ถูกแซงทันที' },
    message: {
      en: 'Another buyer’s automatic bid had a maximum at or above your price.',
      th: 'ผู้ซื้อรายอื่นตั้งเพดานประมูลแทนไว้เท่ากับหรือสูงกว่าราคาของคุณ',
    },
  },
  partlyBeaten: {
    title: {
      en: 'Placed, but it got only {{tonnes}}',
      th: 'เสนอแล้ว แต่ได้เพียง {{tonnes}}',
    },
    message: {
      en: 'An automatic bid, or one that arrived first, took the rest.',
      th: 'ส่วนที่เหลือเป็นของผู้ที่ตั้งประมูลแทนไว้หรือเสนอเข้ามาก่อน',
    },
  },
  attempts: {
    title: { en: 'My attempts', th: 'ประวัติการส่งข้อเสนอ' },
    show: { en: 'Show my attempts', th: 'ดูประวัติการส่งข้อเสนอของฉัน' },
    none: {
      en: 'No bid of yours has reached the market for this lot.',
      th: 'ตลาดยังไม่ได้รับข้อเสนอของคุณในล็อตนี้',
    },
    accepted: { en: 'Accepted', th: 'รับแล้ว' },
    autoBid: {
      en: 'Automatic bid for {{tonnes}}',
      th: 'ตั้งประมูลแทน {{tonnes}}',
    },
  },
  refusal: {
    auction_not_started: { en: 'Bidding had not opened', th: 'ยังไม่เปิดประมูล' },
    auction_closed: { en: 'The auction had closed', th: 'ปิดประมูลไปก่อนแล้ว' },
    auction_on_hold: {
      en: 'The auction was on hold',
      th: 'อยู่ระหว่างพักการประมูล',
    },
    price_too_low: {
      en: 'The price was too low to win',
      th: 'ราคาไม่พอแซงข้อเสนออื่น',
    },
    below_minimum: {
      en: 'The price was under the minimum',
      th: 'ต่ำกว่าราคาขั้นต่ำ',
    },
    quantity_out_of_range: {
      en: 'The quantity was outside the lot’s limits',
      th: 'ปริมาณไม่อยู่ในเกณฑ์ของล็อต',
    },
    invalid_raise: {
      en: 'It did not raise a standing bid',
      th: 'ไม่เข้าเกณฑ์การเพิ่มราคาจากข้อเสนอเดิม',
    },
    several_bids: {
      en: 'More than one bid was standing in the lot',
      th: 'มีข้อเสนอในล็อตนี้มากกว่าหนึ่งรายการ',
    },
    over_limit: { en: 'It was over the trading limit', th: 'เกินวงเงินซื้อขาย' },
    not_verified: {
      en: 'The account was not verified for these goods',
      th: 'ยังไม่ผ่านการยืนยันสำหรับสินค้านี้',
    },
    suspended: { en: 'The account was suspended', th: 'บัญชีถูกระงับ' },
    licence_expired: { en: 'The licence had ended', th: 'ใบอนุญาตหมดอายุ' },
    terms_not_accepted: {
      en: 'The new terms had not been accepted',
      th: 'ยังไม่ได้ยอมรับข้อกำหนดฉบับใหม่',
    },
    bid_abandoned: { en: 'It arrived too late', th: 'ส่งถึงตลาดช้าเกินไป' },
    bid_not_saved: {
      en: 'The market could not save it',
      th: 'ระบบบันทึกไม่สำเร็จ',
    },
    other: { en: 'The market refused it', th: 'ตลาดไม่รับรายการนี้' },
  },
} as const;

export const adminAuctions = {
  title: { en: 'Manage auctions', th: 'จัดการการประมูล' },
  filter: {
    all: { en: 'All', th: 'ทั้งหมด' },
    live: { en: 'Live', th: 'กำลังประมูล' },
    held: { en: 'On hold', th: 'พักอยู่' },
    scheduled: { en: 'Announced', th: 'รอเปิด' },
    closed: { en: 'Closed', th: 'ปิดแล้ว' },
    cancelled: { en: 'Cancelled', th: 'ยกเลิกแล้ว' },
  },
  empty: {
    all: {
      en: 'Lots appear here once a cooperative offers them.',
      th: 'ล็อตจะแสดงที่นี่เมื่อสหกรณ์ประกาศขาย',
    },
    live: { en: 'No auction is live.', th: 'ขณะนี้ไม่มีการประมูลที่เปิดอยู่' },
    held: { en: 'No auction is on hold.', th: 'ไม่มีการประมูลที่พักอยู่' },
    scheduled: {
      en: 'No auction is waiting to open.',
      th: 'ไม่มีการประมูลที่รอเปิด',
    },
    closed: { en: 'No auction has closed yet.', th: 'ยังไม่มีการประมูลที่ปิดแล้ว' },
    cancelled: {
      en: 'No auction has been cancelled.',
      th: 'ไม่มีการประมูลที่ถูกยกเลิก',
    },
  },
  searchAll: { en: 'Search all lots', th: 'ค้นหาจากทุกล็อต' },
  waiting: {
    held_one: {
      en: '{{count}} lot is on hold',
      th: 'พักการประมูลอยู่ {{count}} ล็อต',
    },
    held_other: {
      en: '{{count}} lots are on hold',
      th: 'พักการประมูลอยู่ {{count}} ล็อต',
    },
    repair_one: {
      en: '{{count}} lot needs repair',
      th: 'รอแก้ไขยอด {{count}} ล็อต',
    },
    repair_other: {
      en: '{{count}} lots need repair',
      th: 'รอแก้ไขยอด {{count}} ล็อต',
    },
    open: { en: 'See which', th: 'ดูล็อต' },
    deadline: {
      en: 'Act by {{time}}, or it is cancelled.',
      th: 'หากไม่ดำเนินการภายใน {{time}} ล็อตนี้จะถูกยกเลิก',
    },
  },
  hold: {
    action: { en: 'Hold', th: 'พักการประมูล' },
    title: { en: 'Hold this auction?', th: 'พักการประมูลนี้หรือไม่' },
    all: { en: 'Hold all ({{total}})', th: 'พักทั้งหมด ({{total}})' },
    allTitle: { en: 'Hold every live auction?', th: 'พักทุกล็อตที่กำลังประมูลหรือไม่' },
    message: {
      en: 'The countdown stops and new bids are refused. Existing bids stand. Bidders and the cooperative see your reason. After 24 hours on hold, an auction is cancelled.',
      th: 'ระบบจะหยุดเวลาและไม่รับข้อเสนอใหม่ ข้อเสนอเดิมยังมีผล ผู้เสนอราคาและสหกรณ์จะเห็นเหตุผลนี้ หากพักครบ 24 ชั่วโมง การประมูลจะถูกยกเลิก',
    },
  },
  resume: {
    action: { en: 'Resume', th: 'เปิดประมูลต่อ' },
    title: { en: 'Resume this auction?', th: 'เปิดประมูลล็อตนี้ต่อหรือไม่' },
    message: {
      en: 'Bidding reopens at once, with {{duration}} left. Bidders and the cooperative are told.',
      th: 'จะรับข้อเสนอต่อทันที โดยเหลือเวลา {{duration}} ผู้เสนอราคาและสหกรณ์จะได้รับแจ้ง',
    },
    all: { en: 'Resume all ({{total}})', th: 'เปิดต่อทั้งหมด ({{total}})' },
    allTitle: {
      en: 'Resume every held auction?',
      th: 'เปิดประมูลต่อทุกล็อตที่พักอยู่หรือไม่',
    },
    allMessage: {
      en: 'This includes lots that were held one by one. Each reopens with the time that it had left, at least 5 minutes. Lots that need repair stay on hold.',
      th: 'รวมถึงล็อตที่สั่งพักแยกไว้ แต่ละล็อตจะได้เวลาที่เหลือเดิม อย่างน้อย 5 นาที ส่วนล็อตที่รอแก้ไขยอดจะยังพักอยู่',
    },
  },
  repair: {
    needed: { en: 'Needs repair', th: 'รอแก้ไขยอด' },
    cause: {
      en: 'It could not close, as its totals differed from its bids',
      th: 'ปิดประมูลไม่ได้ เพราะยอดรวมไม่ตรงกับข้อเสนอ',
    },
    action: { en: 'Repair and close', th: 'แก้ยอดและปิด' },
    title: {
      en: 'Repair and close this auction?',
      th: 'แก้ไขยอดและปิดประมูลหรือไม่',
    },
    message: {
      en: 'The totals are recounted from the recorded bids. The auction closes on those bids, and the winners get their orders. This cannot be undone.',
      th: 'ระบบจะคำนวณยอดใหม่จากข้อเสนอที่บันทึกไว้ แล้วปิดประมูลและออกคำสั่งซื้อให้ผู้ชนะ เมื่อทำแล้วจะย้อนกลับไม่ได้',
    },
  },
  cancel: {
    action: { en: 'Cancel auction', th: 'ยกเลิกการประมูล' },
    title: { en: 'Cancel this auction?', th: 'ยกเลิกการประมูลนี้หรือไม่' },
    message: {
      en: 'Every bid becomes void. The bidders and the cooperative are told, and see your reason.',
      th: 'ทุกข้อเสนอจะเป็นโมฆะ ผู้เสนอราคาและสหกรณ์จะได้รับแจ้งและเห็นเหตุผลที่ระบุ',
    },
  },
  void: {
    action: { en: 'Void', th: 'ยกเลิก' },
    confirm: { en: 'Void bid', th: 'ยกเลิกข้อเสนอ' },
    title: { en: 'Void this bid?', th: 'ยกเลิกข้อเสนอนี้หรือไม่' },
    message: {
      en: 'The buyer is told, and any automatic bid of theirs here ends. Whoever wins again is told, and at least 2 minutes are left. Everyone sees your reason, so name nobody.',
      th: 'ระบบจะแจ้งผู้ซื้อรายนี้และหยุดประมูลแทนในล็อตนี้ แจ้งผู้ที่กลับมานำ และให้เหลือเวลาอย่างน้อย 2 นาที ทุกคนจะเห็นเหตุผล จึงไม่ควรระบุชื่อผู้ซื้อ',
    },
    restores: {
      en: 'Their earlier bid stands again: {{terms}}',
      th: 'ข้อเสนอเดิมจะกลับมามีผล: {{terms}}',
    },
    tooLate: {
      en: 'This bid has since been raised or withdrawn, or the auction has ended.',
      th: 'ข้อเสนอนี้ถูกเพิ่มราคาหรือถอนไปแล้ว หรือการประมูลสิ้นสุดแล้ว',
    },
  },
  bids: {
    all: { en: 'All bids', th: 'ข้อเสนอทั้งหมด' },
    bidder: { en: 'Bidder {{code}}', th: 'ผู้เสนอ {{code}}' },
    erasedBuyer: { en: 'Deleted buyer', th: 'ผู้ซื้อที่ลบบัญชีแล้ว' },
    replaced: { en: 'Raised later', th: 'เพิ่มราคาแล้ว' },
    notWinning: { en: 'Not winning', th: 'ไม่ได้นำ' },
    noWinner: { en: 'No bid is winning.', th: 'ยังไม่มีข้อเสนอที่นำอยู่' },
    asOf: { en: 'As of {{time}}', th: 'ข้อมูล ณ {{time}}' },
    refresh: { en: 'Refresh', th: 'โหลดใหม่' },
  },
  attempts: {
    title: { en: 'Attempts', th: 'ประวัติการส่งข้อเสนอ' },
    hint: {
      en: 'Accepted and refused, by server time',
      th: 'ทั้งที่รับและไม่รับ ตามเวลาของระบบ',
    },
    refused: { en: 'Refused: {{cause}}', th: 'ไม่รับ: {{cause}}' },
    onlyBuyer: { en: 'Show only {{name}}', th: 'ดูเฉพาะ {{name}}' },
    allBuyers: { en: 'All buyers', th: 'ผู้ซื้อทุกราย' },
    empty: {
      en: 'No attempt is on record. Refusals are kept for 30 days.',
      th: 'ไม่มีประวัติการส่งข้อเสนอ รายการที่ไม่รับจะเก็บไว้ 30 วัน',
    },
  },
  flags: {
    shelter: { en: 'Small top bid', th: 'เสนอสูงแต่ซื้อน้อย' },
    shelterMessage: {
      en: '{{top}} at up to {{topPrice}} shelters {{sheltered}} at {{shelteredPrice}} or less.',
      th: 'ข้อเสนอเพียง {{top}} ราคาสูงสุด {{topPrice}} กันไม่ให้รายอื่นแซงอีก {{sheltered}} ที่ราคาไม่เกิน {{shelteredPrice}}',
    },
    bestRefused: {
      en: 'A bid of {{price}} was refused.',
      th: 'มีผู้เสนอ {{price}} แต่ระบบไม่รับ',
    },
    topBidder: { en: 'Top bidder', th: 'ผู้เสนอราคาสูงสุด' },
    match: { en: 'Matching accounts', th: 'ผู้เสนอมีข้อมูลซ้ำกัน' },
    moreBidders: { en: 'And {{total}} more', th: 'และอีก {{total}} ราย' },
    failed: { en: 'Flags could not be checked.', th: 'ตรวจหาความผิดปกติไม่สำเร็จ' },
  },
  resultSheet: {
    share: { en: 'Share result sheet', th: 'แชร์ใบสรุปผลการประมูล' },
    message: {
      en: 'A PDF for members and auditors, with the terms, every bid and the winners. Bidders appear by code only.',
      th: 'ไฟล์ PDF สำหรับสมาชิกและผู้สอบบัญชี มีเงื่อนไข ข้อเสนอทุกรายการ และผู้ชนะ โดยแสดงผู้เสนอราคาเป็นรหัสเท่านั้น',
    },
  },
} as const;

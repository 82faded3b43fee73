export const admin = {
  home: {
    title: { en: 'Market desk', th: 'งานดูแลตลาด' },
    market: { en: 'Run the market', th: 'จัดการตลาด' },
    verifiedBuyers: { en: '{{total}} verified', th: 'ยืนยันแล้ว {{total}}' },
    liveAuctions: { en: '{{total}} live', th: 'เปิดอยู่ {{total}}' },
    licences_one: {
      en: '1 buyer has a licence to renew',
      th: 'ผู้ซื้อ 1 รายต้องต่ออายุใบอนุญาต',
    },
    licences_other: {
      en: '{{count}} buyers have a licence to renew',
      th: 'ผู้ซื้อ {{count}} รายต้องต่ออายุใบอนุญาต',
    },
    seeWho: { en: 'See who', th: 'ดูรายชื่อ' },
  },
  opening: {
    title: { en: 'Open the market', th: 'เตรียมเปิดตลาด' },
    symbols: { en: '1. Check the starter symbols', th: '1. ตรวจรหัสสินค้าตั้งต้น' },
    symbolsHint: {
      en: 'Compare their limits with the official standards',
      th: 'เทียบเกณฑ์คุณภาพกับมาตรฐานของทางราชการ',
    },
    cooperative: {
      en: '2. Register the first cooperative',
      th: '2. ลงทะเบียนสหกรณ์แห่งแรก',
    },
    cooperativeHint: {
      en: 'Then invite its staff to offer a lot',
      th: 'แล้วออกรหัสเชิญให้เจ้าหน้าที่มาประกาศขาย',
    },
  },
  queue: {
    next: { en: 'Next in the queue', th: 'ตรวจรายถัดไป' },
    title: { en: 'Verification queue', th: 'คิวยืนยันตัวตน' },
    order: { en: 'Longest waiting first', th: 'เรียงจากผู้ที่รอนานที่สุด' },
    emptyTitle: { en: 'Nobody is waiting', th: 'ไม่มีผู้รอตรวจสอบ' },
    empty: {
      en: 'New and changed profiles appear here as they arrive.',
      th: 'เมื่อมีผู้ซื้อส่งหรือแก้ไขข้อมูล จะแสดงที่นี่ทันที',
    },
  },
  buyers: {
    title: { en: 'Buyers', th: 'ผู้ซื้อ' },
    search: { en: 'Search buyers', th: 'ค้นหาผู้ซื้อ' },
    searchHint: {
      en: 'Name, tax ID, phone or e-mail',
      th: 'ชื่อ เลขผู้เสียภาษี เบอร์โทร อีเมล',
    },
    none: {
      title: { en: 'No buyers yet', th: 'ยังไม่มีผู้ซื้อ' },
      message: {
        en: 'Traders appear here once they sign up and submit a profile.',
        th: 'เมื่อผู้ค้าสมัครและส่งข้อมูลแล้ว จะแสดงที่นี่',
      },
    },
    noMatch: {
      title: { en: 'No buyers found', th: 'ไม่พบผู้ซื้อ' },
      message: {
        en: 'Try fewer letters or another filter.',
        th: 'ลองพิมพ์ให้สั้นลง หรือเปลี่ยนตัวกรอง',
      },
    },
    submitted: { en: 'Submitted: {{time}}', th: 'ส่งเมื่อ {{time}}' },
    licenceDue: { en: 'Licence to renew', th: 'ต้องต่อใบอนุญาต' },
    resubmitted: { en: 'Resubmitted', th: 'ส่งตรวจใหม่' },
    changePending: { en: 'Change to review', th: 'มีการแก้ไขรอตรวจ' },
    newName: { en: 'New name: {{name}}', th: 'ขอเปลี่ยนชื่อเป็น {{name}}' },
    duplicateName: { en: 'Name matches another account', th: 'ชื่อซ้ำกับบัญชีอื่น' },
    duplicate: { en: 'Matches another account', th: 'ซ้ำกับบัญชีอื่น' },
    suspendedDuplicate: {
      en: 'Matches a suspended account',
      th: 'ซ้ำกับบัญชีที่ถูกระงับ',
    },
  },
  review: {
    title: { en: 'Buyer', th: 'ข้อมูลผู้ซื้อ' },
    outdated: {
      en: 'The buyer has just changed this profile',
      th: 'ผู้ซื้อเพิ่งแก้ไขข้อมูล',
    },
    readAgain: { en: 'Review the new version', th: 'ตรวจข้อมูลฉบับใหม่' },
    approvedFor: {
      en: 'Approved for: {{commodities}}',
      th: 'สินค้าที่อนุมัติ: {{commodities}}',
    },
    changes: {
      en: 'Changed since the last decision',
      th: 'สิ่งที่เปลี่ยนจากการตรวจครั้งก่อน',
    },
    unchanged: {
      en: 'Resubmitted with the same details as at the last decision',
      th: 'ส่งตรวจใหม่โดยข้อมูลเหมือนการตรวจครั้งก่อน',
    },
    was: { en: 'Was: {{value}}', th: 'เดิม: {{value}}' },
    none: { en: 'Not given', th: 'ไม่ระบุ' },
    attached: { en: 'Attached', th: 'แนบแล้ว' },
    newPhoto: { en: 'New photo', th: 'เปลี่ยนรูปใหม่' },
    earlierPhoto: { en: 'Earlier photo', th: 'รูปเดิม' },
    details: { en: 'Other details', th: 'ข้อมูลอื่น' },
    termsAccepted: { en: 'Terms accepted', th: 'ยอมรับข้อกำหนด' },
    more: { en: 'More', th: 'เพิ่มเติม' },
    call: { en: 'Call {{phone}}', th: 'โทร {{phone}}' },
    erasedMatch: {
      en: 'Deleted while suspended, {{date}}',
      th: 'บัญชีที่ลบขณะถูกระงับ เมื่อ {{date}}',
    },
    shares: {
      companyName: { en: 'Same company name', th: 'ชื่อกิจการเดียวกัน' },
      contactName: { en: 'Same contact name', th: 'ชื่อผู้ติดต่อเดียวกัน' },
      taxId: { en: 'Same tax ID', th: 'เลขผู้เสียภาษีเดียวกัน' },
      phone: { en: 'Same phone', th: 'เบอร์โทรเดียวกัน' },
      document: { en: 'Same document image', th: 'รูปเอกสารเดียวกัน' },
    },
  },
  approve: {
    action: { en: 'Approve', th: 'อนุมัติ' },
    again: { en: 'Change approved commodities', th: 'เปลี่ยนสินค้าที่อนุมัติ' },
    title: { en: 'Approve buyer', th: 'อนุมัติผู้ซื้อ' },
    message: {
      en: '{{name}} is told at once and can bid on these commodities.',
      th: '{{name}} จะได้รับแจ้งทันที และเสนอราคาสินค้าที่เลือกได้',
    },
    undated: {
      en: 'No licence end date for: {{commodities}}. Bidding will not close by itself.',
      th: 'ไม่มีวันหมดอายุของใบอนุญาตค้า{{commodities}} ระบบจะไม่ปิดสิทธิ์เสนอราคาให้เอง',
    },
    whileSuspended: {
      en: '{{name}} stays suspended until reinstated.',
      th: '{{name}} ยังถูกระงับอยู่จนกว่าจะได้รับคืนสิทธิ์',
    },
  },
  approveChange: {
    title: { en: 'Approve the change', th: 'อนุมัติการแก้ไข' },
    message: {
      en: '{{name}} trades under the new details from now on.',
      th: '{{name}} จะซื้อขายด้วยข้อมูลใหม่ตั้งแต่นี้ไป',
    },
  },
  rejectChange: {
    title: { en: 'Reject the change', th: 'ไม่อนุมัติการแก้ไข' },
    message: {
      en: '{{name}} sees the reason and keeps the approved details.',
      th: '{{name}} จะเห็นเหตุผลนี้ และใช้ข้อมูลเดิมที่อนุมัติไว้ต่อไป',
    },
  },
  reject: {
    action: { en: 'Reject', th: 'ไม่อนุมัติ' },
    again: { en: 'Withdraw approval', th: 'เพิกถอนการอนุมัติ' },
    title: { en: 'Reject profile', th: 'ไม่อนุมัติผู้ซื้อ' },
    message: {
      en: '{{name}} sees the reason and can resubmit.',
      th: '{{name}} จะเห็นเหตุผลนี้และส่งข้อมูลใหม่ได้',
    },
    bidsStand: {
      en: 'These bids can still win, unless you also suspend',
      th: 'ข้อเสนอเหล่านี้ยังชนะได้ หากไม่ระงับบัญชีด้วย',
    },
    suspendToo: {
      en: 'Also suspend, and withdraw their bids',
      th: 'ระงับบัญชีและถอนข้อเสนอด้วย',
    },
    andSuspend: { en: 'Reject and suspend', th: 'ไม่อนุมัติและระงับบัญชี' },
  },
  suspend: {
    action: { en: 'Suspend', th: 'ระงับบัญชี' },
    title: { en: 'Suspend buyer', th: 'ระงับบัญชีผู้ซื้อ' },
    message: {
      en: 'All bids of {{name}} in live auctions are withdrawn for good. Their orders carry on, and they see the reason.',
      th: 'ข้อเสนอทั้งหมดของ {{name}} ในการประมูลที่ยังไม่ปิดจะถูกถอนถาวร คำสั่งซื้อเดิมยังดำเนินต่อ และผู้ซื้อจะเห็นเหตุผลนี้',
    },
    bidsGo: { en: 'Bids to be withdrawn', th: 'ข้อเสนอที่จะถูกถอน' },
  },
  reinstate: {
    action: { en: 'Reinstate', th: 'คืนสิทธิ์' },
    title: { en: 'Reinstate buyer', th: 'คืนสิทธิ์ผู้ซื้อ' },
    message: {
      en: '{{name}} returns to “{{status}}”. Withdrawn bids are not restored.',
      th: '{{name}} จะกลับสู่สถานะ “{{status}}” ข้อเสนอที่ถูกถอนไปแล้วจะไม่กลับคืน',
    },
  },
  limit: {
    action: { en: 'Trading limit', th: 'วงเงินซื้อ' },
    message: {
      en: 'The most that {{name}} can have in bids and unfinished orders. Lowering it takes back no bid.',
      th: 'ยอดรวมสูงสุดของข้อเสนอและคำสั่งซื้อที่ยังไม่เสร็จของ {{name}} การลดวงเงินไม่กระทบข้อเสนอเดิม',
    },
    field: { en: 'Trading limit in baht', th: 'วงเงินซื้อ (บาท)' },
    hint: { en: 'Leave it blank for no limit', th: 'เว้นว่างหากไม่จำกัดวงเงิน' },
    save: { en: 'Save limit', th: 'บันทึกวงเงิน' },
  },
  trading: {
    title: { en: 'Trading record', th: 'ประวัติการซื้อ' },
    orders: { en: 'Orders', th: 'คำสั่งซื้อ' },
    unfinishedOrders: { en: 'Unfinished orders', th: 'คำสั่งซื้อที่ยังไม่เสร็จ' },
    voidedBids: { en: 'Voided bids', th: 'ข้อเสนอที่ถูกยกเลิก' },
    disputesWon: { en: 'Disputes won', th: 'ปัญหาที่ตัดสินให้ผู้ซื้อ' },
    disputesLost: { en: 'Disputes lost', th: 'ปัญหาที่ตัดสินให้สหกรณ์' },
    openDisputes: { en: 'Open disputes', th: 'ปัญหาที่รอตัดสิน' },
    standingBidCount: { en: 'Standing bids', th: 'ข้อเสนอที่ยังมีผล' },
    moreBids: { en: 'and {{total}} more', th: 'และอีก {{total}} รายการ' },
    committed: { en: 'Committed now', th: 'ยอดผูกพันตอนนี้' },
    committedHint: {
      en: 'Standing bids and unfinished orders. The maximums of automatic bids are secret, so they are left out.',
      th: 'รวมข้อเสนอที่ยังมีผลและคำสั่งซื้อที่ยังไม่เสร็จ ไม่รวมราคาสูงสุดของการเสนออัตโนมัติซึ่งเป็นความลับ',
    },
  },
  disputeDecided: {
    en: 'This dispute has been decided, and both sides have been told.',
    th: 'เรื่องนี้ตัดสินแล้ว และแจ้งทั้งสองฝ่ายแล้ว',
  },
} as const;

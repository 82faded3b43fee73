export const coop = {
  newOffer: { en: 'New offer', th: 'ประกาศขาย' },
  continueOffer: { en: 'Continue your offer', th: 'ทำประกาศขายที่ค้างไว้ต่อ' },
  continueEdit: { en: 'Continue unsaved edit', th: 'แก้ไขต่อ (ยังไม่บันทึก)' },
  suspension: {
    title: { en: 'Your cooperative is suspended', th: 'สหกรณ์ถูกระงับการขาย' },
    message: {
      en: 'Contact the market to sell again. Reason: {{reason}}',
      th: 'ติดต่อผู้ดูแลตลาดเพื่อกลับมาขาย เหตุผล: {{reason}}',
    },
  },
  seeAll: { en: 'See all', th: 'ดูทั้งหมด' },
  seeAllOf: { en: 'See all: {{title}}', th: 'ดูทั้งหมด: {{title}}' },
  lotFrom: { en: '{{tonnes}} from {{price}}', th: '{{tonnes}} ขั้นต่ำ {{price}}' },
  home: {
    title: { en: 'Today', th: 'งานวันนี้' },
    deliveries: { en: 'Orders to act on', th: 'คำสั่งซื้อที่รอดำเนินการ' },
    paused: { en: 'Paused schedules', th: 'ตารางที่หยุดไว้' },
    next: { en: 'Coming up', th: 'รอบถัดไป' },
    emptyTitle: { en: 'Nothing on offer', th: 'ยังไม่มีประกาศขาย' },
    emptyMessage: {
      en: 'Offer a lot once, daily or weekly. Its bids and deliveries will show here.',
      th: 'ประกาศขายได้ทั้งแบบครั้งเดียว ทุกวัน หรือทุกสัปดาห์ แล้วติดตามราคาและการส่งมอบได้ที่หน้านี้',
    },
  },
  lots: {
    title: { en: 'Lots', th: 'ล็อตของเรา' },
    view: {
      all: { en: 'All', th: 'ทั้งหมด' },
      closed: { en: 'Results', th: 'ผลประมูล' },
      schedules: { en: 'Schedules', th: 'ตารางประมูล' },
      cancelled: { en: 'Cancelled', th: 'ที่ยกเลิก' },
    },
    empty: {
      all: {
        en: 'No lots yet. Make an offer, and buyers see it at once.',
        th: 'ยังไม่มีล็อต เมื่อประกาศขายแล้ว ผู้ซื้อจะเห็นทันที',
      },
      closed: {
        en: 'Results and winners appear here when an auction closes.',
        th: 'เมื่อปิดประมูล ผลและรายชื่อผู้ชนะจะแสดงที่นี่',
      },
      schedules: {
        en: 'Sell regularly? Make an offer and choose daily or weekly.',
        th: 'หากขายเป็นประจำ ให้ประกาศขายแล้วเลือกแบบทุกวันหรือทุกสัปดาห์',
      },
      cancelled: {
        en: 'Nothing has been cancelled or skipped.',
        th: 'ไม่มีการประมูลที่ยกเลิกหรืองด',
      },
    },
  },
  lot: {
    title: { en: 'Lot', th: 'ล็อต' },
    proceedsSoFar: { en: 'Proceeds so far', th: 'ยอดขายขณะนี้' },
    lastKnownProceeds: { en: 'Last known proceeds', th: 'ยอดขายที่ทราบล่าสุด' },
    anonymous: {
      en: 'Winners are named after the close',
      th: 'จะเห็นชื่อผู้ชนะหลังปิดประมูล',
    },
    locked: {
      en: 'The terms are locked. You can cancel until the first bid.',
      th: 'เปิดประมูลแล้วจึงแก้ไขเงื่อนไขไม่ได้ แต่ยกเลิกได้จนกว่าจะมีผู้เสนอราคา',
    },
    lockedWithBids: {
      en: 'Buyers have bid, so only the market can cancel this auction now.',
      th: 'มีผู้เสนอราคาแล้ว หากจำเป็นต้องยกเลิก กรุณาติดต่อผู้ดูแลตลาด',
    },
    noEvidence: {
      en: 'Buyers see no photos or measured quality for this lot. Add them before it opens.',
      th: 'ล็อตนี้ยังไม่มีรูปหรือผลตรวจคุณภาพให้ผู้ซื้อดู กดแก้ไขเพื่อเพิ่มก่อนเปิดประมูล',
    },
    repeat: { en: 'Offer this again', th: 'ขายล็อตใหม่แบบเดียวกัน' },
    symbolRetired: {
      en: '{{code}} is retired. To sell these goods again, make a new offer under another symbol.',
      th: 'รหัส {{code}} เลิกใช้แล้ว หากต้องการขายอีก กรุณาประกาศขายด้วยรหัสอื่น',
    },
    schedule: { en: 'Part of a schedule', th: 'อยู่ในตารางประมูล' },
    scheduleHint: {
      en: 'See or change all its runs',
      th: 'ดูหรือแก้ไขทุกรอบของตารางนี้',
    },
  },
  commitment: {
    title: {
      en: 'Committed to deliver within {{days}} days',
      th: 'รับรองว่าจะส่งมอบภายใน {{days}} วัน',
    },
    by: { en: 'By {{who}} on {{when}}', th: 'โดย {{who}} เมื่อ {{when}}' },
    formerStaff: { en: 'a former colleague', th: 'อดีตเจ้าหน้าที่' },
  },
  cancel: {
    action: { en: 'Cancel auction', th: 'ยกเลิกการประมูล' },
    title: { en: 'Cancel this auction?', th: 'ยกเลิกการประมูลนี้หรือไม่' },
    message: {
      en: 'Buyers will see your reason. This cannot be undone.',
      th: 'ผู้ซื้อจะเห็นเหตุผลนี้ ยกเลิกแล้วเรียกคืนไม่ได้',
    },
  },
  skip: {
    action: { en: 'Skip this run', th: 'งดรอบนี้' },
    done: { en: 'Skipped', th: 'งดประมูล' },
    title: { en: 'Skip this run?', th: 'งดรอบนี้หรือไม่' },
    message: {
      en: 'There will be no auction on {{when}}. The other runs go ahead. You can restore this one until its start.',
      th: 'จะไม่มีการประมูลในวันที่ {{when}} รอบอื่นยังเปิดตามปกติ และนำรอบนี้กลับมาได้ก่อนถึงเวลาเปิด',
    },
  },
  restore: {
    action: { en: 'Restore this run', th: 'นำรอบนี้กลับมา' },
    title: { en: 'Restore this run?', th: 'นำรอบนี้กลับมาหรือไม่' },
    message: {
      en: 'It will open on {{when}}, on the terms that it had when skipped: {{tonnes}} from {{price}}.',
      th: 'จะเปิดประมูลวันที่ {{when}} ตามเงื่อนไขเดิมก่อนงด คือ {{tonnes}} ขั้นต่ำ {{price}}',
    },
  },
  result: {
    title: { en: 'Result', th: 'ผลประมูล' },
    proceeds: { en: 'Proceeds', th: 'ยอดขาย' },
    averagePrice: { en: 'Average price', th: 'ราคาประมูลเฉลี่ย' },
    gain: { en: 'Gain over minimum', th: 'ได้เพิ่มจากขั้นต่ำ' },
    winners: { en: 'Winners', th: 'ผู้ชนะประมูล' },
    contact: { en: 'Contact', th: 'ผู้ติดต่อ' },
    address: {
      cooperative: { en: 'Delivery address', th: 'ที่อยู่ส่งมอบ' },
      buyer: {
        en: 'Address (collects at the cooperative)',
        th: 'ที่อยู่ (ผู้ซื้อมารับเองที่สหกรณ์)',
      },
    },
    moreWinners: { en: 'Show more winners', th: 'ดูผู้ชนะเพิ่มเติม' },
    openOrder: { en: 'Open order', th: 'ดูคำสั่งซื้อ' },
  },
  unsold: {
    offered: {
      en: 'The unsold tonnes went on offer again.',
      th: 'ประกาศขายส่วนที่เหลืออีกครั้งแล้ว',
    },
    partlyOffered: {
      en: 'Some of the unsold tonnes went on offer again.',
      th: 'ประกาศขายส่วนที่เหลือไปแล้วบางส่วน',
    },
    view: { en: 'See that auction', th: 'ดูการประมูลนั้น' },
    action: {
      en: 'Offer the unsold {{tonnes}} again',
      th: 'ขายส่วนที่เหลือ {{tonnes}}',
    },
    sheetTitle: { en: 'Offer again', th: 'ประกาศขายอีกครั้ง' },
    opensNow: { en: 'Now, for {{duration}}', th: 'ทันที นาน {{duration}}' },
    confirm: { en: 'Open the auction now', th: 'เปิดประมูลทันที' },
    change: { en: 'Change the price or time', th: 'เปลี่ยนราคาหรือเวลา' },
  },
  schedule: {
    title: { en: 'Schedule', th: 'ตารางประมูล' },
    state: {
      active: { en: 'Running', th: 'ใช้งานอยู่' },
      paused: { en: 'Paused', th: 'หยุดชั่วคราว' },
      suspended: { en: 'Suspended', th: 'ถูกระงับ' },
      ended: { en: 'Ended', th: 'เลิกใช้แล้ว' },
    },
    nextRun: { en: 'Next: {{when}}', th: 'รอบถัดไป {{when}}' },
    eachRun: { en: 'Each run', th: 'ปริมาณต่อรอบ' },
    holidays: { en: 'Market holidays', th: 'วันหยุดตลาด' },
    holiday: {
      en: 'No run, market holiday: {{name}}',
      th: 'งดประมูล วันหยุดตลาด: {{name}}',
    },
    skipsHolidays: { en: 'Skipped', th: 'งดประมูล' },
    runsOnHolidays: { en: 'Runs as usual', th: 'ประมูลตามปกติ' },
    runs: { en: 'Runs', th: 'รอบประมูล' },
    runsHint: {
      en: 'Open a run to change or skip it alone.',
      th: 'แตะรอบที่ต้องการ เพื่อแก้ไขหรืองดเฉพาะรอบนั้น',
    },
    resume: { en: 'Resume', th: 'เปิดใช้ต่อ' },
    pausedNote: {
      en: 'No new run opens until you resume.',
      th: 'จะไม่มีรอบใหม่จนกว่าจะเปิดใช้ตารางอีกครั้ง',
    },
    endedNote: {
      en: 'This schedule adds no more runs. Make a new offer to sell again.',
      th: 'ตารางนี้จะไม่มีรอบใหม่อีก หากต้องการขายต่อ กรุณาประกาศขายใหม่',
    },
    symbolRevised: {
      en: '{{code}} has a newer definition. Your runs keep the one that you committed to until you edit them.',
      th: 'รหัสสินค้า {{code}} มีข้อกำหนดฉบับใหม่ ทุกรอบยังใช้ฉบับที่สหกรณ์ยืนยันไว้ จนกว่าจะแก้ไขตาราง',
    },
    pause: {
      action: { en: 'Pause', th: 'หยุดชั่วคราว' },
      title: { en: 'Pause this schedule?', th: 'หยุดตารางนี้ชั่วคราวหรือไม่' },
      message: {
        en: 'Runs that have not opened are cancelled, and a live run goes on. When you resume, those still ahead come back with their photos and changes.',
        th: 'รอบที่ยังไม่เปิดจะถูกยกเลิก ส่วนรอบที่กำลังประมูลจะดำเนินต่อ เมื่อเปิดใช้ตารางอีกครั้ง รอบที่ยังไม่ถึงเวลาจะกลับมาพร้อมรูปและการแก้ไขเดิม',
      },
    },
    end: {
      action: { en: 'End schedule', th: 'เลิกใช้ตารางนี้' },
      title: { en: 'End this schedule for good?', th: 'เลิกใช้ตารางนี้ถาวรหรือไม่' },
      message: {
        en: 'Runs that have not opened are cancelled. A live run goes on, and its orders must still be delivered. This cannot be undone.',
        th: 'รอบที่ยังไม่เปิดจะถูกยกเลิก รอบที่กำลังประมูลจะดำเนินต่อและยังต้องส่งมอบตามปกติ เมื่อเลิกใช้แล้วจะเปิดใช้อีกไม่ได้',
      },
    },
  },
} as const;

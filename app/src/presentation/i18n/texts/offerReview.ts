export const offerReview = {
  review: {
    question: { en: 'This is what buyers will see', th: 'ผู้ซื้อจะเห็นแบบนี้' },
    part: {
      symbol: { en: 'Symbol', th: 'สินค้า' },
      lot: { en: 'Lot', th: 'ล็อต' },
      price: { en: 'Price', th: 'ราคา' },
      timing: { en: 'Timing', th: 'เวลา' },
    },
    edit: { en: 'Edit: {{part}}', th: 'แก้ไข{{part}}' },
    needsWork: {
      en: 'Something needs correcting first',
      th: 'มีข้อมูลที่ต้องแก้ไขก่อน',
    },
    revised: {
      en: 'The definition of {{code}} has been revised. This offer will follow version {{version}}, shown below.',
      th: 'ข้อกำหนดของ {{code}} มีการแก้ไข ประกาศนี้จะใช้ฉบับที่ {{version}} ตามที่แสดงด้านล่าง',
    },
    eachRun: { en: '{{tonnes}} in each run', th: 'รอบละ {{tonnes}}' },
    clearsEvidence: {
      en: 'These are other goods, so saving removes the photos and measured quality from every run that has not opened.',
      th: 'เนื่องจากเปลี่ยนรหัสสินค้า เมื่อบันทึกแล้ว รูปและผลตรวจคุณภาพของทุกรอบที่ยังไม่เปิดจะถูกลบ',
    },
    cancelsRuns_one: {
      en: 'Saving cancels this run',
      th: 'เมื่อบันทึก รอบนี้จะถูกยกเลิก',
    },
    cancelsRuns_other: {
      en: 'Saving cancels these {{count}} runs',
      th: 'เมื่อบันทึก จะยกเลิก {{count}} รอบต่อไปนี้',
    },
    cancelsRunsHint: {
      en: 'Photos and measured quality do not move to another run.',
      th: 'รูปและผลตรวจคุณภาพจะไม่ย้ายไปรอบอื่น',
    },
    earlier: {
      en: 'Your earlier try was published',
      th: 'ประกาศที่ส่งครั้งก่อนขึ้นตลาดแล้ว',
    },
    earlierHint: {
      en: 'This draft has changed since, and is not published. Publishing it adds a second offer beside:',
      th: 'ฉบับร่างนี้แก้ไขภายหลังและยังไม่ได้ประกาศ หากประกาศ จะเป็นอีกรายการหนึ่งเพิ่มจาก',
    },
    firstRunOnly: {
      en: 'The photos and measured quality go with the first run only.',
      th: 'รูปและผลตรวจคุณภาพจะแสดงเฉพาะรอบแรก',
    },
    publish: { en: 'Publish', th: 'ประกาศขาย' },
    save: { en: 'Save changes', th: 'บันทึกการแก้ไข' },
  },
  commit: {
    title: { en: 'Commit to deliver', th: 'รับรองว่าจะส่งมอบ' },
    collected: {
      en: 'We will have the goods ready for collection, as defined, within {{days}} days of the close',
      th: 'สหกรณ์จะเตรียมสินค้าตามข้อกำหนดให้ผู้ซื้อมารับ ภายใน {{days}} วันหลังปิดประมูล',
    },
    delivered: {
      en: 'We will deliver the goods to each winner, as defined and at our cost, within {{days}} days of the close',
      th: 'สหกรณ์จะส่งสินค้าตามข้อกำหนดถึงผู้ชนะทุกราย โดยออกค่าขนส่งเอง ภายใน {{days}} วันหลังปิดประมูล',
    },
    withinRadius: {
      en: 'We will deliver the goods, as defined and at our cost, to winners up to {{km}} km away, and have them ready for the others to collect, within {{days}} days of the close',
      th: 'สหกรณ์จะส่งสินค้าตามข้อกำหนดถึงผู้ชนะในระยะ {{km}} กม. โดยออกค่าขนส่งเอง และเตรียมสินค้าให้รายอื่นมารับ ภายใน {{days}} วันหลังปิดประมูล',
    },
    recorded: {
      en: 'Recorded under your account, with the time. The terms lock once bidding opens.',
      th: 'ระบบจะบันทึกบัญชีของคุณและเวลาที่ยืนยัน เปิดประมูลแล้วแก้ไขเงื่อนไขไม่ได้',
    },
    publish: { en: 'Commit and publish', th: 'ยืนยันและประกาศขาย' },
    save: { en: 'Commit and save', th: 'ยืนยันและบันทึก' },
    unanswered: {
      en: 'No answer came, so this may already be published. Publishing it again is safe: it goes out only once.',
      th: 'ยังไม่ได้รับคำตอบจากตลาด ประกาศนี้อาจขึ้นแล้ว กดประกาศอีกครั้งได้เลย ระบบจะไม่ประกาศซ้ำ',
    },
  },
  published: {
    live: { en: 'Bidding is open', th: 'เปิดประมูลแล้ว' },
    liveHint: {
      en: 'Follow the bids as they come in.',
      th: 'ติดตามราคาที่ผู้ซื้อเสนอได้ทันที',
    },
    scheduled: { en: 'Your offer is published', th: 'ประกาศขายแล้ว' },
    scheduledHint: {
      en: 'You can edit it until bidding opens.',
      th: 'แก้ไขได้จนกว่าจะเปิดประมูล',
    },
    active: { en: 'Your schedule is published', th: 'ประกาศตารางประมูลแล้ว' },
    activeHint: {
      en: 'Runs open by themselves until you pause or end it.',
      th: 'แต่ละรอบจะเปิดเองจนกว่าคุณจะหยุดหรือเลิกใช้ตาราง',
    },
    closed: { en: 'This lot has already closed', th: 'ล็อตนี้ปิดประมูลไปแล้ว' },
    cancelled: { en: 'This lot has been cancelled', th: 'ล็อตนี้ถูกยกเลิกไปแล้ว' },
    paused: { en: 'This schedule is paused', th: 'ตารางนี้หยุดชั่วคราวอยู่' },
    ended: { en: 'This schedule has ended', th: 'ตารางนี้เลิกใช้ไปแล้ว' },
    earlierHint: {
      en: 'Your earlier try had reached the market. Nothing new was published now.',
      th: 'ตลาดได้รับประกาศนี้ตั้งแต่ครั้งก่อน ครั้งนี้จึงไม่ได้ประกาศเพิ่ม',
    },
    view: {
      auction: { en: 'View the lot', th: 'ดูล็อตนี้' },
      schedule: { en: 'View the schedule', th: 'ดูตารางประมูล' },
    },
  },
} as const;

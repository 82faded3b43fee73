export const definitionForm = {
  newTitle: { en: 'New symbol', th: 'สร้างรหัสสินค้า' },
  reviseTitle: { en: 'Revise definition', th: 'แก้ไขข้อกำหนด' },
  inEnglish: { en: '{{label}} in English', th: '{{label}} (ภาษาอังกฤษ)' },
  goods: {
    question: { en: 'What are the goods?', th: 'สินค้านี้คืออะไร' },
    locked: {
      en: 'This symbol has been offered, so it must keep naming the same goods. For other goods, define a new symbol.',
      th: 'รหัสนี้เคยประกาศขายแล้ว จึงเปลี่ยนเป็นสินค้าอื่นไม่ได้ หากจะขายสินค้าอื่น กรุณาสร้างรหัสใหม่',
    },
    gradeHint: {
      rice: {
        en: 'With the variety, as in Hom Mali 5% or RD43',
        th: 'ใส่พันธุ์ด้วย เช่น หอมมะลิ 5% หรือ กข43',
      },
      rubber: { en: 'Such as RSS 4 or DRC 30', th: 'เช่น ชั้น 4 หรือ DRC 30' },
      other: { en: 'Such as A or Mixed', th: 'เช่น A หรือ คละ' },
    },
    gradeInThai: { en: 'Grade in Thai', th: 'เกรด (ภาษาไทย)' },
    nameTh: { en: 'Name in Thai', th: 'ชื่อสินค้า' },
    nameThHint: { en: 'What buyers will search for', th: 'ชื่อที่ผู้ซื้อใช้ค้นหา' },
    nameEn: { en: 'Name in English', th: 'ชื่อสินค้า (ภาษาอังกฤษ)' },
    nameEnHint: {
      en: 'Left blank, everyone sees the Thai name',
      th: 'เว้นว่างได้ ผู้ซื้อทุกคนจะเห็นชื่อไทย',
    },
  },
  quality: {
    question: { en: 'What quality do you promise?', th: 'รับรองคุณภาพอย่างไร' },
    hint: {
      en: 'Every lot under this symbol must meet it.',
      th: 'ทุกล็อตที่ขายด้วยรหัสนี้ต้องผ่านเกณฑ์',
    },
    rule: {
      max: { en: 'At most', th: 'ไม่เกิน' },
      min: { en: 'At least', th: 'ไม่ต่ำกว่า' },
      range: { en: 'Between', th: 'เป็นช่วง' },
      pricedAt: { en: 'Priced at', th: 'ค่าอ้างอิงราคา' },
      perLot: { en: 'Measured per lot', th: 'วัดเป็นรายล็อต' },
    },
    pricedAtHint: {
      en: 'The price assumes this value; a lot may differ from it',
      th: 'ราคาอ้างอิงที่ค่านี้ แต่ละล็อตอาจสูงหรือต่ำกว่าได้',
    },
    add: { en: 'Add a limit', th: 'เพิ่มเกณฑ์' },
    remove: { en: 'Remove: {{name}}', th: 'นำเกณฑ์{{name}}ออก' },
    own: { en: 'Another measure', th: 'ค่าอื่น ๆ' },
    ownName: { en: 'What is measured', th: 'ค่าที่วัด' },
    ownNameHint: { en: 'Such as starch', th: 'เช่น เชื้อแป้ง' },
    ownUnit: { en: 'Unit', th: 'หน่วย' },
    appearance: { en: 'Appearance', th: 'ลักษณะที่คัดด้วยสายตา' },
    appearanceHint: {
      en: 'What a grader checks by eye',
      th: 'เช่น แห้ง สะอาด ไม่มีเชื้อรา',
    },
    standardHint: {
      en: 'The published standard that it follows, if any',
      th: 'ชื่อมาตรฐานที่ใช้อ้างอิง ถ้ามี',
    },
  },
  terms: {
    question: {
      en: 'How is it packed and handed over?',
      th: 'บรรจุและส่งมอบอย่างไร',
    },
    packagingHint: {
      en: 'Choose every way that you may pack it',
      th: 'เลือกได้มากกว่าหนึ่งแบบ',
    },
    packWeight: { en: '{{pack}}: weight of one', th: '{{pack}}: น้ำหนักต่อหน่วย' },
    perPallet: { en: 'Bales on a pallet', th: 'จำนวนก้อนต่อพาเลท' },
  },
  review: {
    question: {
      en: 'Is this what you will deliver?',
      th: 'ตรงกับสินค้าที่จะส่งมอบหรือไม่',
    },
    hint: {
      en: 'Buyers bid on these words, unseen.',
      th: 'ผู้ซื้อเสนอราคาตามข้อกำหนดนี้โดยไม่เห็นของจริง',
    },
    code: { en: 'Code', th: 'รหัสสินค้า' },
    codeHint: {
      en: 'Suggested for you. It cannot be changed later.',
      th: 'ระบบตั้งให้แล้ว ใช้ตามนี้ได้เลย สร้างแล้วเปลี่ยนรหัสไม่ได้',
    },
    create: { en: 'Create symbol', th: 'สร้างรหัสนี้' },
    match: {
      en: 'The market already has this symbol',
      th: 'ตลาดมีรหัสสินค้านี้อยู่แล้ว',
    },
    matchHint: {
      en: 'Offer under it, where its followers and prices are. If your goods differ, go back and say how.',
      th: 'ใช้รหัสนี้ได้เลย ผู้ติดตามและราคาจะได้อยู่ที่เดียวกัน หากสินค้าของคุณต่างออกไป ให้ย้อนกลับไปแก้เกรดหรือเกณฑ์',
    },
    similar: {
      en: '{{code}} ({{name}}) has the same limits and terms. If those are your goods, use it and reach its followers.',
      th: '{{code}} ({{name}}) มีเกณฑ์และเงื่อนไขเหมือนกัน หากเป็นสินค้าเดียวกัน ใช้รหัสนั้นจะเข้าถึงผู้ซื้อได้มากกว่า',
    },
    use: { en: 'Use {{code}}', th: 'ใช้รหัส {{code}}' },
    revisionEffect: {
      en: 'New offers will use this version. Auctions already announced, schedules and orders keep their own.',
      th: 'ฉบับนี้ใช้กับประกาศขายใหม่เท่านั้น การประมูลที่ประกาศแล้ว ตารางประมูล และคำสั่งซื้อ ยังใช้ฉบับเดิม',
    },
    goodsChanged: {
      en: 'This renames goods that have been offered. Their prices and followers stay with the symbol, so save it only to correct a mistake.',
      th: 'กำลังเปลี่ยนชื่อหรือเกรดของสินค้าที่เคยประกาศขายแล้ว ประวัติราคาและผู้ติดตามจะยังอยู่กับรหัสนี้ จึงควรบันทึกเฉพาะเมื่อแก้ข้อมูลที่ผิด',
    },
    unchanged: { en: 'Nothing has changed yet.', th: 'ยังไม่มีการแก้ไข' },
    saveVersion: {
      en: 'Save as version {{version}}',
      th: 'บันทึกเป็นฉบับที่ {{version}}',
    },
  },
} as const;

export const offerNotices = {
  schedule_ended: {
    title: {
      en: '{{symbolCode}} schedule ended',
      th: 'ตารางประมูล {{symbolCode}} เลิกใช้แล้ว',
    },
    body: {
      en: 'The market retired this symbol. Choose another to keep selling.',
      th: 'ตลาดเลิกใช้รหัสสินค้านี้แล้ว กรุณาเลือกรหัสอื่นเพื่อขายต่อ',
    },
  },
  lot_announced: {
    title: { en: 'New lot announced', th: 'มีประกาศขายล็อตใหม่' },
    body: {
      en: '{{volumeT}} from {{minPriceTHB}}, opening {{when}}. You can set an automatic bid now.',
      th: '{{volumeT}} ขั้นต่ำ {{minPriceTHB}} เปิดประมูล {{when}} ตั้งเสนอราคาอัตโนมัติไว้ก่อนได้',
    },
  },
  lot_called_off: {
    title: { en: 'Lot called off', th: 'งดประมูลล็อตนี้' },
    body: { en: 'It will not open on {{when}}.', th: 'จะไม่มีการประมูล {{when}}' },
  },
  schedule_announced: {
    title: { en: 'Regular auction announced', th: 'มีประกาศประมูลเป็นประจำ' },
    body: {
      en: '{{pattern}}. Next: {{volumeT}} from {{minPriceTHB}} on {{when}}. You can set an automatic bid now.',
      th: '{{pattern}} รอบถัดไป {{when}} {{volumeT}} ขั้นต่ำ {{minPriceTHB}} ตั้งเสนอราคาอัตโนมัติไว้ก่อนได้',
    },
  },
  schedule_called_off: {
    title: { en: 'Regular auction called off', th: 'งดการประมูลประจำ' },
    body: {
      en: 'The run of {{when}} and those after it will not open.',
      th: 'งดประมูลตั้งแต่รอบ {{when}} เป็นต้นไป',
    },
  },
  run_on_holiday: {
    title: {
      en: 'Run called off for a holiday',
      th: 'งดประมูลเพราะตรงกับวันหยุดตลาด',
    },
    body: {
      en: 'No auction on {{when}}: {{holidayName}}. The other runs go ahead.',
      th: 'งดรอบ {{when}} ({{holidayName}}) รอบอื่นยังเปิดตามปกติ',
    },
  },
  run_reinstated: {
    title: { en: 'Run is back on', th: 'รอบที่งดไว้กลับมาเปิดประมูล' },
    body: {
      en: 'It is no longer off for a holiday, and opens {{when}}.',
      th: 'รอบนี้ไม่ต้องงดเพราะวันหยุดแล้ว จะเปิดประมูล {{when}}',
    },
  },
  cooperative_suspended: {
    title: { en: 'Your cooperative is suspended', th: 'สหกรณ์ถูกระงับการขาย' },
    body: {
      en: 'Announced lots are called off. Orders must still be delivered. Reason: {{reason}}',
      th: 'ล็อตที่ประกาศไว้ถูกยกเลิก แต่ยังต้องส่งมอบคำสั่งซื้อเดิม เหตุผล: {{reason}}',
    },
  },
  cooperative_reinstated: {
    title: { en: 'Your cooperative can sell again', th: 'สหกรณ์กลับมาขายได้แล้ว' },
    body: {
      en: 'Running schedules have resumed. Single offers must be published again.',
      th: 'ตารางประมูลที่ใช้งานอยู่กลับมาเปิดตามเดิม ส่วนล็อตที่ขายครั้งเดียวต้องประกาศใหม่',
    },
  },
} as const;

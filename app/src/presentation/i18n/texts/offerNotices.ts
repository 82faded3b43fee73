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
} as const;

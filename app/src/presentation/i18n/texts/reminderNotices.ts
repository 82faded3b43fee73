export const reminderNotices = {
  openingSoon: {
    title: {
      en: 'Due to open at {{time}}',
      th: 'มีกำหนดเปิดประมูล {{time}}',
    },
    body: { en: '{{volumeT}} on offer.', th: 'ปริมาณที่ขาย {{volumeT}}' },
  },
  closingSoon: {
    title: {
      en: 'Closing soon, at {{time}}',
      th: 'ใกล้ปิดประมูล เวลา {{time}}',
    },
    body: {
      en: 'Open it to see where your bid stands.',
      th: 'เปิดดูว่าราคาของคุณนำอยู่หรือไม่',
    },
  },
} as const;

export const reminderNotices = {
  reminder: {
    title: {
      en: '{{symbolCode}} is due to open at {{time}}',
      th: '{{symbolCode}} มีกำหนดเปิดประมูล {{time}}',
    },
    body: {
      en: '{{volumeT}} from {{cooperative}}.',
      th: '{{volumeT}} จาก {{cooperative}}',
    },
  },
} as const;

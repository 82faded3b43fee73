export const autoBids = {
  title: { en: 'Bid for me', th: 'ให้ระบบประมูลแทน' },
  open: { en: 'Bid for me', th: 'ประมูลแทน' },
  change: { en: 'My max', th: 'เพดานราคา' },
  maximum: { en: 'Maximum', th: 'เพดาน' },
  terms: {
    en: '{{tonnes}}, up to {{price}}',
    th: '{{tonnes}} ไม่เกิน {{price}}',
  },
  submit: { en: 'Bid up to {{price}}', th: 'สู้ราคาถึง {{price}}' },
  stop: { en: 'Stop', th: 'หยุด' },
  rules: {
    method: {
      en: 'The market bids just enough to keep you winning, even with the app closed. Nobody sees your maximum.',
      th: 'ระบบจะเสนอเท่าที่พอให้คุณนำ แม้ปิดแอปอยู่ และไม่มีใครเห็นเพดานของคุณ',
    },
    partialFill: {
      en: 'If you get only some of the tonnes, they can cost your maximum.',
      th: 'หากได้ของไม่ครบ ส่วนที่ได้อาจต้องจ่ายเต็มเพดาน',
    },
    lastTenth: {
      en: 'It does not fight for the last tenth of your tonnes.',
      th: 'หากขาดไม่เกิน 10% ของปริมาณ ระบบจะไม่สู้ราคาต่อ',
    },
    binding: {
      en: 'Stopping or lowering it takes back no bid.',
      th: 'เมื่อหยุดหรือลดเพดาน ราคาที่เสนอไปแล้วยังมีผล',
    },
  },
  state: {
    waiting: {
      en: 'Auto: waiting for the opening',
      th: 'ประมูลแทน: รอเปิดประมูล',
    },
    winning: {
      en: 'Auto: winning {{part}} of {{tonnes}}',
      th: 'ประมูลแทน: นำ {{part}} จาก {{tonnes}}',
    },
    partlyWinning: {
      en: 'Auto: winning {{part}} of {{tonnes}}',
      th: 'ประมูลแทน: นำ {{part}} จาก {{tonnes}}',
    },
    partlyPassed: {
      en: 'Max passed: {{part}} of {{tonnes}}',
      th: 'เกินเพดาน: นำ {{part}} จาก {{tonnes}}',
    },
    paused: {
      en: 'Auto paused: winning {{part}} of {{tonnes}}',
      th: 'พักประมูลแทน: นำ {{part}} จาก {{tonnes}}',
    },
    passed: { en: 'Maximum passed', th: 'ราคาเกินเพดานแล้ว' },
  },
  ended: {
    stopped: { en: 'You stopped your automatic bid', th: 'คุณหยุดประมูลแทนแล้ว' },
    manual_bid: {
      en: 'Auto ended: you bid yourself',
      th: 'หยุดประมูลแทน: คุณเสนอเอง',
    },
    suspended: {
      en: 'Auto ended: account suspended',
      th: 'หยุดประมูลแทน: บัญชีถูกระงับ',
    },
    voided: {
      en: 'Auto ended: your bid was voided',
      th: 'หยุดประมูลแทน: ข้อเสนอถูกยกเลิก',
    },
    lot_changed: {
      en: 'Auto ended: the lot was changed',
      th: 'หยุดประมูลแทน: สหกรณ์แก้ไขล็อต',
    },
    lot_cancelled: {
      en: 'Auto ended: the lot was cancelled',
      th: 'หยุดประมูลแทน: ล็อตถูกยกเลิก',
    },
    closed: { en: 'Auto ended: the lot closed', th: 'หยุดประมูลแทน: ปิดประมูลแล้ว' },
  },
} as const;

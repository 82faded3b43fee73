export const email = {
  title: { en: 'E-mail address', th: 'อีเมลของบัญชี' },
  current: { en: 'You sign in with', th: 'อีเมลที่ใช้เข้าสู่ระบบ' },
  confirmTitle: { en: 'Confirm your e-mail', th: 'ยืนยันอีเมล' },
  prompt: {
    en: 'Get important news by e-mail while the app is closed.',
    th: 'รับเรื่องสำคัญทางอีเมลได้ แม้ไม่ได้เปิดแอป',
  },
  notices: { en: 'Notices by e-mail', th: 'แจ้งเตือนทางอีเมล' },
  confirmFirst: { en: 'Needs a confirmed address', th: 'ต้องยืนยันอีเมลก่อน' },
  topics: {
    buyer: {
      en: 'Wins, outbids, orders and verification',
      th: 'ชนะประมูล ถูกแซงราคา คำสั่งซื้อ และการยืนยันตัวตน',
    },
    seller: {
      en: 'Results, deliveries and disputes',
      th: 'ผลประมูล การส่งมอบ และการแจ้งปัญหา',
    },
    admin: { en: 'Auctions put on hold', th: 'เมื่อมีการพักประมูล' },
  },
  status: {
    confirmed: {
      title: { en: 'E-mail confirmed', th: 'ยืนยันอีเมลแล้ว' },
      message: {
        en: 'The market can send notices and password reset codes here.',
        th: 'ตลาดส่งการแจ้งเตือนและรหัสสำหรับตั้งรหัสผ่านใหม่มาที่อีเมลนี้ได้',
      },
    },
    unconfirmed: {
      title: { en: 'Not confirmed yet', th: 'ยังไม่ได้ยืนยันอีเมล' },
      message: {
        en: 'Confirm it to get notices while the app is closed, and to be sure that a password reset reaches you.',
        th: 'ยืนยันเพื่อรับแจ้งเตือนตอนไม่ได้เปิดแอป และให้แน่ใจว่าจะได้รับรหัสเมื่อลืมรหัสผ่าน',
      },
    },
    loginOnly: {
      title: { en: 'Only for signing in', th: 'ใช้เข้าสู่ระบบเท่านั้น' },
      message: { en: 'This market sends no e-mail.', th: 'ตลาดนี้ไม่ได้ส่งอีเมล' },
    },
  },
  change: { en: 'Change e-mail', th: 'เปลี่ยนอีเมล' },
  new: { en: 'New e-mail', th: 'อีเมลใหม่' },
  appliesAfterCode: {
    en: 'We will send a code there to confirm it',
    th: 'มีผลเมื่อกรอกรหัสยืนยันที่ส่งไปยังอีเมลนี้',
  },
  appliesAtOnce: {
    en: 'Check the spelling: you will sign in with it from now on',
    th: 'ตรวจตัวสะกดให้ดี เพราะต่อไปต้องใช้อีเมลนี้เข้าสู่ระบบ',
  },
  sent: { en: 'We sent a code to', th: 'ส่งรหัสยืนยันไปแล้วที่' },
  sentAgain: { en: 'We sent a code again to', th: 'ส่งรหัสยืนยันอีกครั้งแล้วที่' },
  code: { en: 'Confirmation code', th: 'รหัสยืนยัน' },
  codeHint: {
    en: 'It works for {{minutes}} minutes. Look in spam too.',
    th: 'ใช้ได้ {{minutes}} นาที หากไม่พบให้ดูในจดหมายขยะ',
  },
  stillSignsIn: {
    en: 'Until you confirm, you still sign in with {{email}}.',
    th: 'ระหว่างนี้ยังเข้าสู่ระบบด้วย {{email}} ตามเดิม',
  },
  sendAgain: { en: 'Send the code again', th: 'ส่งรหัสอีกครั้ง' },
  confirm: { en: 'Confirm', th: 'ยืนยัน' },
} as const;

export const auth = {
  appName: {
    buyer: { en: 'Kwian', th: 'เกวียน' },
    coop: { en: 'Kwian Co-op', th: 'เกวียน สหกรณ์' },
  },
  welcome: {
    buyer: {
      title: { en: 'Buy straight from the cooperatives', th: 'ซื้อตรงจากสหกรณ์' },
      message: {
        en: 'Live rice and rubber auctions for verified traders, delivered within {{days}} days.',
        th: 'ประมูลข้าวและยางพาราแบบสด สำหรับผู้ค้าที่ยืนยันตัวตนแล้ว ส่งมอบภายใน {{days}} วัน',
      },
    },
    coop: {
      title: { en: 'Sell without the long haul', th: 'ขายได้เลย ไม่ต้องขนไปไกล' },
      message: {
        en: 'Set your minimum price, and let verified traders across Thailand bid for the lot.',
        th: 'ตั้งราคาขั้นต่ำเอง แล้วให้ผู้ค้าที่ยืนยันตัวตนแล้วจากทั่วประเทศแข่งกันเสนอราคา',
      },
    },
    enquiry: {
      en: 'Set up a market in your country',
      th: 'สนใจเปิดตลาดในประเทศของคุณ',
    },
  },
  sessionEnded: {
    en: 'You have been signed out. Sign in again to carry on where you left off.',
    th: 'ออกจากระบบแล้ว กรุณาเข้าสู่ระบบอีกครั้งเพื่อทำงานที่ค้างไว้ต่อ',
  },
  accountClosed: {
    en: 'You have been signed out, because your account was closed.',
    th: 'ออกจากระบบแล้ว เพราะบัญชีถูกปิด',
  },
  email: { en: 'E-mail', th: 'อีเมล' },
  password: { en: 'Password', th: 'รหัสผ่าน' },
  newPassword: { en: 'New password', th: 'รหัสผ่านใหม่' },
  passwordHint: {
    en: 'At least {{length}} characters',
    th: 'อย่างน้อย {{length}} ตัวอักษร',
  },
  signIn: { en: 'Sign in', th: 'เข้าสู่ระบบ' },
  signUp: { en: 'Create account', th: 'สมัครใช้งาน' },
  forgot: { en: 'Forgot your password?', th: 'ลืมรหัสผ่าน' },
  invitationCode: { en: 'Invitation code', th: 'รหัสเชิญ' },
  invitationHint: {
    en: 'The market issues one for each member of your staff',
    th: 'ผู้ดูแลตลาดออกรหัสให้เจ้าหน้าที่สหกรณ์คนละหนึ่งรหัส',
  },
  nextStep: {
    en: 'Next you will need your tax ID and an ID document.',
    th: 'ขั้นถัดไปต้องใช้เลขผู้เสียภาษีและเอกสารยืนยันตัวตน',
  },
  reset: {
    title: { en: 'Reset your password', th: 'ตั้งรหัสผ่านใหม่' },
    intro: {
      en: 'We will e-mail you a code to set a new password with.',
      th: 'เราจะส่งรหัสยืนยันไปทางอีเมล เพื่อใช้ตั้งรหัสผ่านใหม่',
    },
    send: { en: 'Send code', th: 'ส่งรหัสยืนยัน' },
    haveCode: { en: 'I already have a code', th: 'มีรหัสยืนยันแล้ว' },
    askAgain: { en: 'Ask for a new code', th: 'ขอรหัสยืนยันใหม่' },
    sent: {
      en: 'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes. If none arrives, ask the market.',
      th: 'หาก {{email}} มีบัญชีอยู่ เรากำลังส่งรหัสยืนยันให้ รหัสใช้ได้ {{minutes}} นาที ถ้าไม่ได้รับ ขอรหัสจากผู้ดูแลตลาดได้',
    },
    noMail: {
      en: 'Contact the market for a reset code, then enter it here. It cannot be sent by e-mail right now.',
      th: 'ขณะนี้ส่งรหัสทางอีเมลไม่ได้ กรุณาติดต่อผู้ดูแลตลาดเพื่อขอรหัสยืนยัน แล้วนำมากรอกที่นี่',
    },
    code: { en: 'Reset code', th: 'รหัสยืนยัน' },
    submit: { en: 'Save and sign in', th: 'บันทึกและเข้าสู่ระบบ' },
  },
  wrongApp: {
    title: { en: 'Use the {{app}} app', th: 'กรุณาใช้แอป{{app}}' },
    buyer: {
      en: 'This app is for cooperative staff. Traders and market admins sign in to Kwian, with the same e-mail and password.',
      th: 'แอปนี้สำหรับเจ้าหน้าที่สหกรณ์ ผู้ค้าและผู้ดูแลตลาดเข้าใช้งานได้ที่แอปเกวียน ด้วยอีเมลและรหัสผ่านเดิม',
    },
    coop: {
      en: 'This app is for traders. Cooperative staff sign in to Kwian Co-op, with the same e-mail and password.',
      th: 'แอปนี้สำหรับผู้ค้า เจ้าหน้าที่สหกรณ์เข้าใช้งานได้ที่แอปเกวียน สหกรณ์ ด้วยอีเมลและรหัสผ่านเดิม',
    },
    leave: { en: 'Use another account', th: 'ใช้บัญชีอื่น' },
  },
} as const;

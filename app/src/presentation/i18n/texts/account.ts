import { email } from './email';

export const account = {
  title: { en: 'Account', th: 'บัญชี' },
  role: {
    buyer: { en: 'Trader', th: 'ผู้ค้า' },
    admin: { en: 'Market admin', th: 'ผู้ดูแลตลาด' },
    seller: { en: 'Cooperative staff', th: 'เจ้าหน้าที่สหกรณ์' },
  },
  contact: { en: 'Contact', th: 'ผู้ติดต่อ' },
  verification: { en: 'Verification', th: 'การยืนยันตัวตน' },
  callMarket: { en: 'Call the market', th: 'โทรหาผู้ดูแลตลาด' },
  settings: { en: 'Settings', th: 'การตั้งค่า' },
  legal: { en: 'Terms and your data', th: 'ข้อกำหนดและข้อมูลส่วนบุคคล' },
  language: {
    title: { en: 'Language', th: 'ภาษา' },
    notSaved: {
      en: 'Saved on this phone only',
      th: 'บันทึกเฉพาะในเครื่องนี้',
    },
  },
  email,
  password: {
    title: { en: 'Change password', th: 'เปลี่ยนรหัสผ่าน' },
    current: { en: 'Current password', th: 'รหัสผ่านปัจจุบัน' },
    changed: { en: 'Password changed', th: 'เปลี่ยนรหัสผ่านแล้ว' },
    othersSignedOut: {
      en: 'Every other phone has been signed out of your account.',
      th: 'เครื่องอื่นทุกเครื่องออกจากระบบบัญชีของคุณแล้ว',
    },
  },
  signOut: {
    action: { en: 'Sign out', th: 'ออกจากระบบ' },
    question: { en: 'Sign out of this phone?', th: 'ออกจากระบบในเครื่องนี้หรือไม่' },
    message: {
      en: 'Saved lists, drafts and reminders are removed from this phone. Bids, offers and orders still stand.',
      th: 'รายการที่เก็บไว้ ฉบับร่าง และการเตือนจะถูกลบออกจากเครื่องนี้ ส่วนราคาที่เสนอ ประกาศขาย และคำสั่งซื้อยังมีผลตามเดิม',
    },
    unansweredBid: {
      message: {
        en: 'A bid has had no answer yet. If it reached the market it binds you, and this phone cannot tell you once you sign out.',
        th: 'มีราคาที่เสนอไปแล้วแต่ยังไม่ทราบผล หากถึงตลาดแล้วจะมีผลผูกพัน และเมื่อออกจากระบบ เครื่องนี้จะแจ้งผลให้ไม่ได้',
      },
      action: { en: 'Sign out anyway', th: 'ออกจากระบบโดยไม่รอผล' },
    },
  },
  deletion: {
    title: { en: 'Data deletion', th: 'การลบข้อมูล' },
    request: { en: 'Request data deletion', th: 'ขอลบข้อมูลส่วนบุคคล' },
    removed: {
      title: { en: 'What is deleted', th: 'ข้อมูลที่จะถูกลบ' },
      message: {
        en: 'Your login, profile, documents and photos. You can no longer sign in.',
        th: 'บัญชี ข้อมูลส่วนตัว เอกสาร และรูปถ่ายของคุณ หลังจากนั้นจะเข้าสู่ระบบไม่ได้อีก',
      },
    },
    kept: {
      title: { en: 'What the market keeps', th: 'ข้อมูลที่ตลาดเก็บไว้' },
      message: {
        en: 'Past bids and orders, under an anonymous code.',
        th: 'ประวัติการเสนอราคาและคำสั่งซื้อ โดยใช้รหัสที่ระบุตัวคุณไม่ได้',
      },
      whileSuspended: {
        en: 'Past bids and orders, under an anonymous code. As you are suspended, also one-way codes of your tax ID, phone and documents, for {{years}} years.',
        th: 'ประวัติการเสนอราคาและคำสั่งซื้อ โดยใช้รหัสที่ระบุตัวคุณไม่ได้ และเนื่องจากบัญชีถูกระงับ จะเก็บรหัสทางเดียวของเลขผู้เสียภาษี เบอร์โทร และเอกสารไว้ {{years}} ปี',
      },
    },
    when: {
      title: { en: 'When', th: 'ระยะเวลาดำเนินการ' },
      message: {
        en: 'Within {{days}} days, once your bids, orders and disputes are finished.',
        th: 'ภายใน {{days}} วัน เมื่อไม่มีราคาที่เสนอ คำสั่งซื้อ หรือปัญหาการซื้อขายค้างอยู่',
      },
    },
    question: {
      en: 'Ask the market to delete your data?',
      th: 'ยืนยันขอลบข้อมูลหรือไม่',
    },
    warning: {
      en: 'You can withdraw the request until it is carried out. Deleted data cannot be restored.',
      th: 'ถอนคำขอได้จนกว่าผู้ดูแลจะดำเนินการ ข้อมูลที่ลบแล้วกู้คืนไม่ได้',
    },
    open: { en: 'The market has your request', th: 'ผู้ดูแลตลาดได้รับคำขอแล้ว' },
    withdraw: { en: 'Withdraw the request', th: 'ถอนคำขอ' },
    requestedOn: { en: 'Requested', th: 'วันที่ขอ' },
    dueOn: { en: 'Due by', th: 'ครบกำหนด' },
    overdueSince: { en: 'Overdue since', th: 'เลยกำหนดตั้งแต่' },
    completedOn: { en: 'Deleted', th: 'วันที่ลบ' },
  },
} as const;

export const shell = {
  offline: {
    en: 'Offline – data may be stale',
    th: 'ออฟไลน์ – ข้อมูลอาจไม่เป็นปัจจุบัน',
  },
  reconnecting: { en: 'Reconnecting', th: 'กำลังเชื่อมต่อใหม่' },
  stale: {
    en: 'Updating – data may be stale',
    th: 'กำลังอัปเดต – ข้อมูลอาจไม่เป็นปัจจุบัน',
  },
  notSaved: {
    title: { en: 'Not on this phone yet', th: 'ยังไม่มีข้อมูลนี้ในเครื่อง' },
    message: {
      en: 'It will load by itself once the market can be reached.',
      th: 'ข้อมูลจะโหลดขึ้นมาเองเมื่อติดต่อตลาดได้',
    },
  },
  loadMore: { en: 'Load more', th: 'โหลดเพิ่ม' },
  tabs: {
    Admin: { en: 'Admin', th: 'ผู้ดูแล' },
    Auctions: { en: 'Auctions', th: 'ประมูล' },
    Symbols: { en: 'Symbols', th: 'สินค้า' },
    Orders: { en: 'Orders', th: 'คำสั่งซื้อ' },
    Notifications: { en: 'Notifications', th: 'แจ้งเตือน' },
    Account: { en: 'Account', th: 'บัญชี' },
    Home: { en: 'Home', th: 'หน้าหลัก' },
    Lots: { en: 'Lots', th: 'ล็อต' },
  },
  unread: {
    en: '{{tab}}, {{unread}} unread',
    th: '{{tab}} ยังไม่ได้อ่าน {{unread}} รายการ',
  },
} as const;

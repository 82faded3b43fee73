export const notifications = {
  title: { en: 'Notifications', th: 'การแจ้งเตือน' },
  markAllRead: { en: 'Mark all read', th: 'อ่านแล้วทั้งหมด' },
  unread: { en: 'New', th: 'ใหม่' },
  channel: { en: 'Auctions and orders', th: 'การประมูลและคำสั่งซื้อ' },
  empty: {
    title: { en: 'Nothing new', th: 'ยังไม่มีการแจ้งเตือน' },
    buyer: {
      en: 'Follow symbols to hear when their auctions open. News of your bids and orders comes here too.',
      th: 'ติดตามสินค้าเพื่อรับแจ้งเมื่อเปิดประมูล ความเคลื่อนไหวของราคาที่เสนอและคำสั่งซื้อจะแสดงที่นี่ด้วย',
    },
    coop: {
      en: 'Auction results, delivery deadlines and disputes will show here.',
      th: 'ผลการประมูล กำหนดส่งมอบ และข้อพิพาทจะแสดงที่นี่',
    },
  },
} as const;

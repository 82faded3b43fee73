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
    admin: {
      en: 'Outages and auctions that need an admin will show here.',
      th: 'เหตุขัดข้องและการประมูลที่ผู้ดูแลต้องจัดการจะแสดงที่นี่',
    },
    seller: {
      en: 'Auction results, delivery deadlines and disputes will show here.',
      th: 'ผลการประมูล กำหนดส่งมอบ และปัญหาการซื้อขายจะแสดงที่นี่',
    },
  },
  settings: { en: 'Alerts on this phone', th: 'การแจ้งเตือนบนเครื่องนี้' },
  missingPermission: {
    alerts: {
      en: 'Alerts are turned off on this phone, so news shows only inside the app.',
      th: 'เครื่องนี้ปิดการแจ้งเตือนอยู่ คุณจะเห็นความเคลื่อนไหวได้ในแอปเท่านั้น',
    },
    exactAlarms: {
      en: 'Reminders may come late. Allow “Alarms & reminders” to get them on time.',
      th: 'การเตือนล่วงหน้าอาจมาช้า อนุญาต “การปลุกและการช่วยเตือน” เพื่อให้เตือนตรงเวลา',
    },
    allow: { en: 'Allow in settings', th: 'ไปอนุญาตในการตั้งค่า' },
  },
  reminders: {
    title: { en: 'Reminders', th: 'เตือนล่วงหน้า' },
    hint: {
      en: '5 minutes before a followed symbol opens or a lot you bid in closes, even with the app closed.',
      th: '5 นาทีก่อนสินค้าที่ติดตามเปิดประมูล และก่อนล็อตที่คุณเสนอราคาปิด แม้ปิดแอปอยู่',
    },
  },
  watch: {
    title: { en: 'Watch in the background', th: 'เฝ้าราคาเมื่อออกจากแอป' },
    hint: {
      en: 'In the last hour of a lot you bid in, shows your position and alerts you if you are outbid. Open Kwian once in that hour to start it.',
      th: 'ในชั่วโมงสุดท้ายของล็อตที่คุณเสนอราคา จะแสดงสถานะและเตือนเมื่อถูกแซง โดยต้องเปิดแอปหนึ่งครั้งในชั่วโมงนั้น',
    },
    unavailable: {
      en: 'An iPhone gets outbid alerts only while Kwian is open. Before you leave, set an automatic bid and turn on e-mail.',
      th: 'iPhone จะเตือนว่าถูกแซงราคาเฉพาะตอนเปิดแอปอยู่ ก่อนออกจากแอป ควรตั้งประมูลแทนและเปิดรับอีเมล',
    },
    closes: { en: 'closes {{time}}', th: 'ปิด {{time}}' },
    autoBid: { en: 'Automatic bid set', th: 'ตั้งประมูลแทนไว้' },
    passed: { en: 'Maximum passed', th: 'ราคาเกินเพดานของคุณแล้ว' },
    held: { en: 'on hold', th: 'พักการประมูล' },
    stop: { en: 'Stop watching', th: 'หยุดเฝ้าราคา' },
  },
} as const;

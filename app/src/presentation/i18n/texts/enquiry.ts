export const enquiry = {
  title: { en: 'Set up a market', th: 'สนใจเปิดตลาด' },
  intro: {
    en: 'Kwian runs in Thailand. Tell us what you would trade, and we can help you start a market of your own.',
    th: 'ขณะนี้เกวียนเปิดตลาดในประเทศไทย เล่าให้เราฟังว่าคุณอยากซื้อขายอะไร เรายินดีช่วยคุณเปิดตลาดของตัวเอง',
  },
  name: { en: 'Name', th: 'ชื่อ' },
  organisation: { en: 'Organisation', th: 'หน่วยงาน' },
  country: { en: 'Country', th: 'ประเทศ' },
  commodities: { en: 'Commodities', th: 'สินค้าที่ต้องการซื้อขาย' },
  commoditiesExample: {
    en: 'Rice, cassava, coffee…',
    th: 'ข้าว มันสำปะหลัง กาแฟ…',
  },
  message: { en: 'Message', th: 'ข้อความ' },
  contact: { en: 'How to reach you', th: 'ช่องทางติดต่อกลับ' },
  contactHint: {
    en: 'An e-mail address, phone number or LINE ID. Without one, nobody can reply.',
    th: 'อีเมล เบอร์โทรศัพท์ หรือ LINE ID หากไม่กรอก เราจะติดต่อกลับไม่ได้',
  },
  noContact: {
    en: 'You left no way to reach you, so nobody can reply.',
    th: 'คุณไม่ได้ให้ช่องทางติดต่อไว้ เราจึงติดต่อกลับไม่ได้',
  },
  addContact: { en: 'Add a way to reach you', th: 'เพิ่มช่องทางติดต่อกลับ' },
  send: { en: 'Send enquiry', th: 'ส่งข้อมูล' },
  thanks: { en: 'Thank you', th: 'ขอบคุณที่สนใจ' },
  received: {
    en: 'Your enquiry has reached the people who run the market.',
    th: 'ผู้ดูแลตลาดได้รับข้อมูลของคุณแล้ว',
  },
} as const;

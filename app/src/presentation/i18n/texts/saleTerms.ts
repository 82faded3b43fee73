export const saleTerms = {
  title: { en: 'Terms of sale', th: 'เงื่อนไขการขาย' },
  payment: {
    label: { en: 'Payment', th: 'การชำระเงิน' },
    beforeUnloading: { en: 'Before unloading', th: 'ก่อนลงสินค้า' },
    within_one: {
      en: 'Within {{count}} day of delivery',
      th: 'ภายใน {{count}} วันหลังส่งมอบ',
    },
    within_other: {
      en: 'Within {{count}} days of delivery',
      th: 'ภายใน {{count}} วันหลังส่งมอบ',
    },
  },
  radius: {
    label: { en: 'Delivery area', th: 'ระยะจัดส่ง' },
    upTo: { en: 'Up to {{km}} km', th: 'ไม่เกิน {{km}} กม.' },
    hint: {
      en: 'In a straight line. Farther buyers collect.',
      th: 'วัดเป็นเส้นตรง ไกลกว่านี้ผู้ซื้อมารับเอง',
    },
    none: { en: 'Every buyer collects', th: 'ผู้ซื้อมารับเองทุกราย' },
  },
  deduction: {
    label: { en: 'Moisture deduction', th: 'หักความชื้น' },
    value: { en: '{{kg}} kg a tonne', th: 'ตันละ {{kg}} กก.' },
    hint: {
      en: 'for each point above {{percent}}%',
      th: 'ต่อความชื้นทุก 1% ที่เกิน {{percent}}%',
    },
  },
  outbidRule: {
    label: { en: 'To outbid', th: 'การสู้ราคา' },
    highest: { en: 'Beat the highest bid', th: 'ต้องสูงกว่าราคาสูงสุด' },
    lowest: {
      en: 'Beat the lowest winning bid',
      th: 'ต้องสูงกว่าราคาต่ำสุดที่ชนะอยู่',
    },
  },
  haulage: {
    collected_only: {
      en: 'You collect at the cooperative',
      th: 'คุณต้องไปรับสินค้าเองที่สหกรณ์',
    },
    no_radius: {
      en: 'The cooperative delivers to you',
      th: 'สหกรณ์ส่งสินค้าถึงที่',
    },
    within_radius: {
      en: 'You are {{km}} km away: the cooperative delivers',
      th: 'คุณอยู่ห่าง {{km}} กม. สหกรณ์ส่งสินค้าถึงที่',
    },
    beyond_radius: {
      en: 'You are {{km}} km away: you collect',
      th: 'คุณอยู่ห่าง {{km}} กม. ต้องไปรับสินค้าเอง',
    },
    no_pin: {
      en: 'Delivery is within {{radiusKm}} km. Without a pin on your address, you collect.',
      th: 'สหกรณ์ส่งในระยะ {{radiusKm}} กม. หากไม่ปักหมุดที่อยู่ คุณต้องไปรับสินค้าเอง',
    },
    addPin: { en: 'Add my pin', th: 'ปักหมุดที่อยู่' },
  },
} as const;

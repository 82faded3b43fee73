import { definitionForm } from './definitionForm';

export const symbols = {
  title: { en: 'Symbols', th: 'สินค้า' },
  one: { en: 'Symbol', th: 'รหัสสินค้า' },
  search: { en: 'Search name, grade or code', th: 'ค้นหาชื่อ เกรด หรือรหัส' },
  followedOnly: { en: 'Followed', th: 'ที่ติดตาม' },
  follow: { en: 'Follow', th: 'ติดตาม' },
  following: { en: 'Following', th: 'ติดตามอยู่' },
  followCode: { en: 'Follow {{code}}', th: 'ติดตาม {{code}}' },
  unfollowCode: {
    en: 'Following {{code}}. Unfollow',
    th: 'ติดตามอยู่ {{code}} แตะเพื่อเลิกติดตาม',
  },
  followFailed: { en: 'Not saved. Try again.', th: 'ไม่สำเร็จ ลองอีกครั้ง' },
  noMatch: {
    title: { en: 'No symbol matches', th: 'ไม่พบสินค้า' },
    message: {
      en: 'Try another word, in Thai or English.',
      th: 'ลองค้นด้วยคำอื่น ได้ทั้งภาษาไทยและอังกฤษ',
    },
  },
  noneFollowed: {
    title: { en: 'Nothing followed here', th: 'ยังไม่ได้ติดตามสินค้าในหมวดนี้' },
    message: {
      en: 'Follow a symbol to be told when its auctions start.',
      th: 'ติดตามสินค้าเพื่อรับแจ้งเตือนเมื่อเปิดประมูล',
    },
  },
  noneDefined: {
    title: { en: 'No symbols here yet', th: 'ยังไม่มีสินค้าในหมวดนี้' },
    message: {
      en: 'They appear as cooperatives define them.',
      th: 'สินค้าจะแสดงเมื่อสหกรณ์สร้างรหัสสินค้า',
    },
  },
  showAll: { en: 'Show all symbols', th: 'ดูสินค้าทั้งหมด' },
  retired: {
    en: 'Retired on {{date}}. It takes no new offers; its auctions and orders stand.',
    th: 'เลิกใช้เมื่อ {{date}} ประกาศขายใหม่ไม่ได้ แต่การประมูลและคำสั่งซื้อเดิมยังมีผล',
  },
  retiredBadge: { en: 'Retired', th: 'เลิกใช้แล้ว' },
  owner: {
    cooperative: { en: 'Defined by {{name}}', th: 'กำหนดโดย {{name}}' },
    market: { en: 'Defined by the market', th: 'กำหนดโดยตลาด' },
  },
  gradedByEye: { en: 'Graded by eye', th: 'คัดด้วยสายตา' },
  prices: {
    title: { en: 'Clearing prices', th: 'ราคาประมูลเฉลี่ย' },
    history: {
      en: 'Last {{limit}} clearing prices',
      th: 'ราคาประมูลเฉลี่ย {{limit}} ครั้งล่าสุด',
    },
    soFar: { en: '{{saleCount}} so far', th: 'ขณะนี้มี {{saleCount}} ครั้ง' },
    hint: {
      en: 'The average of the winning bids, weighted by tonnes',
      th: 'ราคาเฉลี่ยของข้อเสนอที่ชนะ ถ่วงน้ำหนักตามจำนวนตัน',
    },
    last: { en: 'Last clearing price', th: 'ราคาประมูลเฉลี่ยล่าสุด' },
    none: { en: 'No trades yet', th: 'ยังไม่มีการซื้อขาย' },
    noneHint: {
      en: 'Prices appear here after the first auction sells.',
      th: 'ราคาจะแสดงเมื่อมีการประมูลที่ขายได้ครั้งแรก',
    },
    first: { en: 'First trade', th: 'ซื้อขายครั้งแรก' },
    unchanged: { en: 'Unchanged', th: 'ราคาคงที่' },
    sold: { en: '{{tonnes}} sold', th: 'ขายได้ {{tonnes}}' },
    chart: {
      en: 'Chart of clearing prices, from {{first}} to {{last}}',
      th: 'กราฟราคาประมูลเฉลี่ย จาก {{first}} เป็น {{last}}',
    },
  },
  auctions: {
    title: {
      en: 'Live and upcoming auctions',
      th: 'การประมูลที่เปิดอยู่และกำลังจะเปิด',
    },
    none: { en: 'None is announced.', th: 'ยังไม่มีประกาศขาย' },
    more: { en: 'Show more auctions', th: 'ดูการประมูลเพิ่ม' },
  },
  definition: {
    title: { en: 'Definition', th: 'ข้อกำหนดสินค้า' },
    version: { en: 'Version {{version}}', th: 'ฉบับที่ {{version}}' },
    dated: {
      en: 'Version {{version}}, of {{date}}',
      th: 'ข้อกำหนดฉบับที่ {{version}} ลงวันที่ {{date}}',
    },
    limits: { en: 'Quality limits', th: 'เกณฑ์คุณภาพ' },
    thisLot: { en: 'This lot: {{value}}', th: 'ล็อตนี้ {{value}}' },
    notStated: { en: 'Not stated for this lot', th: 'ล็อตนี้ไม่ได้ระบุ' },
    form: { en: 'Form', th: 'ชนิดสินค้า' },
    grade: { en: 'Grade', th: 'เกรด' },
    standard: { en: 'Standard', th: 'มาตรฐาน' },
    packaging: { en: 'Packaging', th: 'การบรรจุ' },
    weightBasis: { en: 'Weight', th: 'การคิดน้ำหนัก' },
    deliveryTerms: { en: 'Delivery', th: 'การส่งมอบ' },
    deliveryTime: { en: 'Due', th: 'กำหนดส่งมอบ' },
    withinDays: {
      en: 'Within {{days}} days of the close',
      th: 'ภายใน {{days}} วันหลังปิดประมูล',
    },
  },
  weightBasis: {
    as_weighed: {
      name: { en: 'As weighed', th: 'ตามน้ำหนักที่ชั่ง' },
      meaning: { en: 'Tonnes as the scale reads them', th: 'นับตันตามที่ชั่งได้จริง' },
    },
    dry: {
      name: { en: 'Dry tonnes', th: 'น้ำหนักแห้ง' },
      rubberName: { en: 'Dry tonnes', th: 'ตัน (เนื้อยางแห้ง)' },
      meaning: {
        en: 'Volume and price leave the water out',
        th: 'ปริมาณและราคาไม่นับส่วนที่เป็นน้ำ',
      },
    },
    lessMoisture: {
      en: 'Less the moisture deduction',
      th: 'แล้วหักความชื้นตามเงื่อนไข',
    },
  },
  deliveryTerms: {
    collected: {
      name: { en: 'Collected at the cooperative', th: 'ผู้ซื้อมารับที่สหกรณ์' },
      within: {
        en: 'Collected within {{days}} days',
        th: 'รับที่สหกรณ์ภายใน {{days}} วัน',
      },
      meaning: { en: 'The buyer pays the freight', th: 'ผู้ซื้อออกค่าขนส่ง' },
    },
    delivered: {
      name: { en: 'Delivered to the buyer', th: 'ส่งถึงที่อยู่ผู้ซื้อ' },
      within: {
        en: 'Delivered within {{days}} days',
        th: 'ส่งถึงที่ภายใน {{days}} วัน',
      },
      meaning: { en: 'The cooperative pays the freight', th: 'สหกรณ์ออกค่าขนส่ง' },
    },
    withinRadius: {
      name: { en: 'Free up to {{km}} km', th: 'ส่งฟรีในระยะ {{km}} กม.' },
      meaning: { en: 'Farther buyers collect', th: 'ไกลกว่านี้ผู้ซื้อมารับเอง' },
    },
  },
  define: definitionForm,
} as const;

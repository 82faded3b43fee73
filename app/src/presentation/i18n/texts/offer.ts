import { offerReview } from './offerReview';
import { saleTerms } from './saleTerms';

export const offer = {
  title: {
    new: { en: 'New offer', th: 'ประกาศขาย' },
    unsold: { en: 'Offer the unsold tonnes', th: 'ประกาศขายส่วนที่เหลือ' },
    auction: { en: 'Edit offer', th: 'แก้ไขประกาศขาย' },
    run: { en: 'Edit this run', th: 'แก้ไขรอบนี้' },
    schedule: { en: 'Edit all future runs', th: 'แก้ไขทุกรอบถัดไป' },
  },
  progress: {
    en: 'Step {{position}} of {{total}}',
    th: 'ขั้นตอนที่ {{position}} จาก {{total}}',
  },
  tooLate: { en: 'This can no longer be edited', th: 'แก้ไขไม่ได้แล้ว' },
  seeTerms: { en: 'See the terms that stand', th: 'ดูเงื่อนไขปัจจุบัน' },
  checkFields: {
    en: 'Correct what is marked above to go on.',
    th: 'กรุณาแก้ไขช่องที่มีข้อความเตือนด้านบน',
  },
  draft: {
    discardQuestion: {
      en: 'Discard this draft and start again?',
      th: 'ทิ้งฉบับร่างนี้แล้วเริ่มใหม่หรือไม่',
    },
    clash: { en: 'You have an unfinished draft', th: 'มีฉบับร่างที่ยังทำไม่เสร็จ' },
    clashHint: {
      en: 'Repeating this offer would replace your draft ({{goods}}).',
      th: 'หากประกาศขายล็อตนี้ซ้ำ ฉบับร่างเดิม ({{goods}}) จะหายไป',
    },
    resume: { en: 'Finish the draft first', th: 'ทำฉบับร่างเดิมต่อ' },
    replace: { en: 'Replace the draft', th: 'ทิ้งฉบับร่างเดิม' },
  },
  commodity: {
    question: { en: 'What are you selling?', th: 'จะขายอะไร' },
    rice: { en: 'Paddy, milled, parboiled', th: 'ข้าวเปลือก ข้าวสาร ข้าวนึ่ง' },
    rubber: {
      en: 'Sheet, block, latex, cup lump',
      th: 'ยางแผ่น ยางก้อน น้ำยาง',
    },
    other: {
      en: 'Cassava, maize or any other crop',
      th: 'มันสำปะหลัง ข้าวโพด หรือพืชอื่น',
    },
  },
  symbol: {
    question: { en: 'Which grade is it?', th: 'ชนิดและเกรดไหน' },
    chosen: { en: 'Chosen', th: 'เลือกอยู่' },
    keep: { en: 'Keep {{code}}', th: 'ใช้ {{code}} ต่อ' },
    use: { en: 'Sell under this symbol', th: 'ขายด้วยรหัสนี้' },
    define: {
      en: 'Not listed? Define a new symbol',
      th: 'สร้างรหัสสินค้าใหม่',
    },
    none: {
      en: 'Try another word, or define a new symbol for your goods.',
      th: 'ลองค้นด้วยคำอื่น หรือสร้างรหัสใหม่ให้สินค้าของคุณ',
    },
    noneYet: {
      en: 'Define the first one for your goods.',
      th: 'สร้างรหัสแรกให้สินค้าของคุณได้จากปุ่มด้านล่าง',
    },
  },
  lot: {
    question: { en: 'How much are you selling?', th: 'จะขายกี่ตัน' },
    volume: { en: 'Volume', th: 'ปริมาณ' },
    volumeInKg: { en: 'That is {{kg}} {{unit}}', th: 'เท่ากับ {{kg}} {{unit}}' },
    dry: {
      en: 'This symbol counts dry tonnes. 10 t on the scale at 32% dry content is 3.2 dry t.',
      th: 'รหัสนี้นับเฉพาะน้ำหนักเนื้อแห้ง เช่น น้ำยางชั่งได้ 10 ตัน DRC 32% คิดเป็น 3.2 ตัน (เนื้อยางแห้ง)',
    },
    smallestBid: { en: 'Smallest bid', th: 'ปริมาณเสนอซื้อขั้นต่ำ' },
    smallestBidHint: {
      en: 'The least one buyer may ask for; {{tonnes}} if blank',
      th: 'ผู้ซื้อหนึ่งรายต้องขอซื้ออย่างน้อยเท่านี้ เว้นว่างคือ {{tonnes}}',
    },
    evidence: { en: 'Show buyers this lot', th: 'รูปและผลตรวจคุณภาพ' },
    evidenceHint: {
      en: 'All optional, but buyers bid on what they can see.',
      th: 'ไม่บังคับ แต่ช่วยให้ผู้ซื้อเสนอราคาได้มั่นใจขึ้น',
    },
    photos: { en: 'Photos', th: 'รูปสินค้า' },
    photoCount_one: { en: '{{count}} photo', th: '{{count}} รูป' },
    photoCount_other: { en: '{{count}} photos', th: '{{count}} รูป' },
    quality: { en: 'Measured quality', th: 'ผลตรวจคุณภาพ' },
    measured: { en: '{{name}}, as measured', th: 'ผลตรวจ{{name}}' },
    limit: { en: "The symbol's limit: {{bounds}}", th: 'เกณฑ์: {{bounds}}' },
    noLimit: {
      en: 'The symbol sets no limit, so buyers go by this figure',
      th: 'รหัสนี้ไม่กำหนดเกณฑ์ ผู้ซื้อจึงดูจากค่าที่กรอกนี้',
    },
    perRun: {
      en: 'Photos and measured quality belong to one run. Add them by editing that run.',
      th: 'รูปและผลตรวจคุณภาพเป็นของแต่ละรอบ เพิ่มได้โดยแก้ไขรอบนั้น',
    },
    cropYear: { en: 'Crop year', th: 'ปีการผลิต' },
    cropYearHint: { en: 'Such as 2569/70', th: 'เช่น 2569/70' },
    note: { en: 'Note to buyers', th: 'หมายเหตุถึงผู้ซื้อ' },
  },
  price: {
    question: { en: 'What is your lowest price?', th: 'ขายต่ำสุดที่ราคาเท่าไร' },
    minimum: { en: 'Minimum price', th: 'ราคาขั้นต่ำ' },
    unit: { en: '฿/{{unit}}', th: 'บาท/{{unit}}' },
    equals: { en: 'That is {{price}}', th: 'เท่ากับ {{price}}' },
    byTheTonne: {
      en: 'By the tonne: for ฿60/kg, enter 60,000',
      th: 'กรอกราคาต่อตัน เช่น กก.ละ 60 บาท กรอก 60,000',
    },
    tick: { en: 'Tick', th: 'เพิ่มราคาขั้นต่ำครั้งละ' },
    tickHint: {
      en: 'The least that a buyer must add to outbid another',
      th: 'ผู้ซื้อต้องเพิ่มราคาอย่างน้อยเท่านี้ จึงจะแซงรายอื่นได้',
    },
    outbidRule: {
      label: {
        en: 'Once every tonne has a bid, a new bid must beat',
        th: 'เมื่อมีผู้เสนอซื้อครบทั้งล็อตแล้ว ราคาใหม่ต้องสูงกว่า',
      },
      highest: { en: 'The highest bid', th: 'ราคาสูงสุด' },
      highestHint: {
        en: 'Each new bid tops them all, but one small high bid can shelter the cheaper ones.',
        th: 'ราคาใหม่จะสูงกว่าทุกราย แต่ถ้ามีผู้ให้ราคาสูงเพียงไม่กี่ตัน รายที่ให้ราคาต่ำจะถูกแซงได้ยาก',
      },
      lowest: { en: 'The lowest winning bid', th: 'ราคาต่ำสุดที่ชนะอยู่' },
      lowestHint: {
        en: 'Any better price takes the cheapest tonnes, which suits a lot that several buyers share.',
        th: 'ใครให้ราคาดีกว่าก็ได้ส่วนที่ถูกที่สุดไป เหมาะกับล็อตที่แบ่งขายหลายราย',
      },
    },
    proceeds: { en: 'Proceeds at the minimum', th: 'ยอดขายที่ราคาขั้นต่ำ' },
    proceedsHint: { en: 'if all {{tonnes}} sell', th: 'หากขายหมด {{tonnes}}' },
    last: {
      en: 'Last cleared at {{price}}',
      th: 'ราคาประมูลเฉลี่ยล่าสุด {{price}}',
    },
    recent: { en: 'Recent clearing prices', th: 'ราคาประมูลเฉลี่ยที่ผ่านมา' },
    noRecent: {
      en: '{{code}} has not traded yet.',
      th: '{{code}} ยังไม่เคยมีการซื้อขาย',
    },
    doubt: {
      per_kg: {
        en: 'This looks like a price per kg. The market prices by the tonne.',
        th: 'ตัวเลขนี้ดูเหมือนราคาต่อกิโลกรัม แต่ช่องนี้เป็นราคาต่อตัน',
      },
      far_below: {
        en: 'This is under half the last clearing price, {{price}}. Is a zero missing?',
        th: 'ราคานี้ต่ำกว่าครึ่งของราคาประมูลเฉลี่ยล่าสุด ({{price}}) พิมพ์เลขศูนย์ขาดไปหรือไม่',
      },
      far_above: {
        en: 'This is over twice the last clearing price, {{price}}. Is there a zero too many?',
        th: 'ราคานี้สูงเกินสองเท่าของราคาประมูลเฉลี่ยล่าสุด ({{price}}) พิมพ์เลขศูนย์เกินมาหรือไม่',
      },
      tick: {
        en: 'This tick is very large: after a bid of {{first}}, a rival would need {{second}}.',
        th: 'ตัวเลขนี้สูงมาก หากมีผู้เสนอ {{first}} รายถัดไปต้องเสนอถึง {{second}}',
      },
      confirmTick: {
        en: 'I do mean a tick of {{tick}}',
        th: 'ยืนยันให้เพิ่มราคาขั้นต่ำครั้งละ {{tick}}',
      },
      use: { en: 'Change to {{price}}', th: 'เปลี่ยนเป็น {{price}}' },
      confirm: { en: 'I do mean {{price}}', th: 'ยืนยันราคาขั้นต่ำ {{price}}' },
    },
  },
  terms: {
    title: { en: 'Payment and delivery terms', th: 'เงื่อนไขชำระเงินและส่งมอบ' },
    hint: {
      en: 'Optional. Buyers see them before they bid.',
      th: 'ไม่บังคับ ผู้ซื้อจะเห็นก่อนเสนอราคา',
    },
    payment: { en: 'Payment is due', th: 'กำหนดชำระเงิน' },
    paymentHint: {
      en: 'A stated term. The app tracks no payment.',
      th: 'ใช้แจ้งผู้ซื้อเท่านั้น แอปไม่ติดตามการชำระเงิน',
    },
    unstated: { en: 'Not stated', th: 'ไม่ระบุ' },
    beforeUnloading: { en: 'Before unloading', th: 'ก่อนลงสินค้า' },
    afterDelivery: { en: 'After delivery', th: 'หลังส่งมอบ' },
    paymentDays: { en: 'Pay within', th: 'ชำระภายใน' },
    days: { en: 'days', th: 'วัน' },
    radius: { en: 'We deliver up to', th: 'ส่งให้ในระยะไม่เกิน' },
    radiusHint: {
      en: 'In a straight line; farther buyers collect. Blank is any distance, and 0 is collection only.',
      th: 'วัดเป็นเส้นตรง ไกลกว่านี้ผู้ซื้อมารับเอง เว้นว่างคือส่งทุกที่ กรอก 0 คือให้มารับเองทุกราย',
    },
    km: { en: 'km', th: 'กม.' },
    deductionHint: {
      en: 'Taken off the weight for each point of moisture above {{percent}}%',
      th: 'หักน้ำหนักเท่านี้ต่อความชื้นทุก 1% ที่เกิน {{percent}}%',
    },
    kgPerTonne: { en: 'kg/t', th: 'กก./ตัน' },
  },
  timing: {
    question: { en: 'When does bidding open?', th: 'เปิดประมูลเมื่อไร' },
    opens: { en: 'Opens', th: 'เปิดประมูล' },
    when: {
      now: { en: 'Now', th: 'ทันที' },
      once: { en: 'Once, later', th: 'ตั้งเวลา' },
      daily: { en: 'Every day', th: 'ทุกวัน' },
      weekly: { en: 'Every week', th: 'ทุกสัปดาห์' },
    },
    day: { en: 'Date', th: 'วันที่' },
    weekday: { en: 'Day of the week', th: 'วันในสัปดาห์' },
    startTime: { en: 'Opening time', th: 'เวลาเปิด' },
    bangkok: { en: 'Bangkok time', th: 'เวลาประเทศไทย' },
    duration: { en: 'Bidding lasts', th: 'ระยะเวลาประมูล' },
    durationHint: {
      en: 'A bid in the last minute adds a minute, up to {{most}} times',
      th: 'หากมีผู้เสนอราคาในนาทีสุดท้าย จะต่อเวลาครั้งละ 1 นาที ไม่เกิน {{most}} ครั้ง',
    },
    skipsHolidays: { en: 'Skip market holidays', th: 'งดประมูลในวันหยุดตลาด' },
    holidaysUnknown: {
      en: 'The holidays have not loaded, so one of these runs may be skipped.',
      th: 'ยังโหลดวันหยุดไม่ได้ บางรอบอาจงดประมูล',
    },
    holiday: {
      en: 'No run on {{day}}: {{name}}',
      th: 'งดประมูล {{day}} ({{name}})',
    },
    ownTerms: {
      en: 'Keeps its own changes: {{tonnes}} from {{price}}',
      th: 'รอบนี้แก้ไขแยกไว้: {{tonnes}} ขั้นต่ำ {{price}}',
    },
    hours: { en: 'Bidding', th: 'ช่วงเวลาประมูล' },
    nextRuns: { en: 'Next runs', th: 'รอบถัดไป' },
    atOnce: { en: 'Opens at once', th: 'เปิดทันที' },
    summary: {
      en: '{{opening}}, for {{duration}}',
      th: '{{opening}} นาน {{duration}}',
    },
  },
  saleTerms,
  ...offerReview,
} as const;

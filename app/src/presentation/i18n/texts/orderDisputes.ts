export const orderDispute = {
  title: { en: 'Dispute', th: 'ปัญหาที่แจ้ง' },
  raise: { en: 'Raise dispute', th: 'แจ้งปัญหา' },
  raiseIntro: {
    buyer: {
      en: 'The cooperative can answer once, and then the market decides. A dispute cannot be edited or withdrawn.',
      th: 'สหกรณ์ชี้แจงได้หนึ่งครั้ง จากนั้นผู้ดูแลตลาดจะตัดสิน เมื่อส่งแล้วจะแก้ไขหรือถอนเรื่องไม่ได้',
    },
    seller: {
      en: 'Not paid, not collected, or a weight that you contest? The buyer can answer once, and then the market decides. A dispute cannot be edited or withdrawn.',
      th: 'แจ้งได้เมื่อยังไม่ได้รับเงิน ผู้ซื้อไม่มารับสินค้า หรือน้ำหนักไม่ตรงกัน\nผู้ซื้อชี้แจงได้หนึ่งครั้ง จากนั้นผู้ดูแลตลาดจะตัดสิน เมื่อส่งแล้วจะแก้ไขหรือถอนเรื่องไม่ได้',
    },
  },
  reason: { en: 'What is wrong?', th: 'ปัญหาที่พบ' },
  send: { en: 'Send dispute', th: 'ส่งเรื่อง' },
  answerIntro: {
    en: 'You can answer once. The other side and the market will both read it.',
    th: 'ชี้แจงได้ครั้งเดียว อีกฝ่ายและผู้ดูแลตลาดจะเห็นคำชี้แจงนี้',
  },
  answer: { en: 'Your answer', th: 'คำชี้แจงของคุณ' },
  sendAnswer: { en: 'Send answer', th: 'ส่งคำชี้แจง' },
  length: {
    en: '{{min}} to {{max}} characters',
    th: '{{min}} ถึง {{max}} ตัวอักษร',
  },
  photos: { en: 'Photos', th: 'รูปประกอบ' },
  complaintOf: {
    buyer: { en: 'The buyer’s complaint', th: 'ปัญหาที่ผู้ซื้อแจ้ง' },
    seller: { en: 'The cooperative’s complaint', th: 'ปัญหาที่สหกรณ์แจ้ง' },
  },
  answerOf: {
    buyer: { en: 'The buyer’s answer', th: 'คำชี้แจงของผู้ซื้อ' },
    seller: { en: 'The cooperative’s answer', th: 'คำชี้แจงของสหกรณ์' },
  },
  unansweredBy: {
    buyer: { en: 'The buyer has not answered.', th: 'ยังไม่มีคำชี้แจงจากผู้ซื้อ' },
    seller: {
      en: 'The cooperative has not answered.',
      th: 'ยังไม่มีคำชี้แจงจากสหกรณ์',
    },
  },
  erased: { en: 'Removed with the buyer’s data.', th: 'ลบไปพร้อมข้อมูลของผู้ซื้อแล้ว' },
  decision: { en: 'The market’s decision', th: 'คำตัดสินของผู้ดูแลตลาด' },
} as const;

export const disputeDesk = {
  title: { en: 'Disputes', th: 'ปัญหาการซื้อขาย' },
  open: { en: 'To decide', th: 'รอตัดสิน' },
  decided: { en: 'Decided', th: 'ตัดสินแล้ว' },
  answered: { en: 'Answered', th: 'ชี้แจงแล้ว' },
  unanswered: { en: 'No answer yet', th: 'รอคำชี้แจง' },
  emptyTitle: { en: 'No disputes', th: 'ไม่มีปัญหาที่แจ้งเข้ามา' },
  empty: {
    en: 'Disputes that buyers and cooperatives raise wait here for your decision.',
    th: 'ปัญหาที่ผู้ซื้อหรือสหกรณ์แจ้งจะมารอการตัดสินที่นี่',
  },
  decide: { en: 'Decide', th: 'ตัดสิน' },
  newAnswer: { en: 'An answer has just arrived', th: 'มีคำชี้แจงเข้ามาใหม่' },
  readFirst: {
    en: 'Read the new answer before you decide.',
    th: 'กรุณาอ่านคำชี้แจงใหม่ก่อนตัดสิน',
  },
  readAnswer: { en: 'Read the answer', th: 'อ่านคำชี้แจง' },
  answerRead: { en: 'I have read it', th: 'อ่านแล้ว' },
  inFavourOf: { en: 'In favour of', th: 'ตัดสินให้' },
  remedy: {
    label: { en: 'What follows', th: 'ผลต่อคำสั่งซื้อ' },
    none: {
      label: { en: 'No remedy', th: 'ไม่เปลี่ยนแปลง' },
      hint: {
        en: 'The order ends as it stands, at {{value}}',
        th: 'ปิดคำสั่งซื้อตามที่เป็นอยู่ ยอดสุทธิ {{value}}',
      },
    },
    extend: {
      label: { en: 'New deadline', th: 'กำหนดวันส่งมอบใหม่' },
      hint: { en: 'The order awaits delivery again', th: 'คำสั่งซื้อกลับไปรอส่งมอบ' },
    },
    reduce: {
      label: { en: 'Reduce the value', th: 'ลดยอดเงิน' },
      hint: {
        en: 'An amount comes off {{value}}',
        th: 'หักออกจากยอด {{value}}',
      },
    },
    cancel: {
      label: { en: 'Cancel the sale', th: 'ยกเลิกการซื้อขาย' },
      hint: {
        en: 'The cooperative can offer the tonnes again',
        th: 'สหกรณ์นำสินค้าไปเปิดประมูลใหม่ได้',
      },
    },
    amount: { en: 'Reduce by', th: 'ยอดที่ลด' },
    day: { en: 'Deliver by the end of', th: 'ส่งมอบภายในวันที่' },
  },
  discardReadings: {
    en: 'Count the cooperative’s weights, not the buyer’s',
    th: 'ใช้ผลชั่งของสหกรณ์แทนผลชั่งของผู้ซื้อ',
  },
  discardLoads: {
    en: 'Strike out the loads recorded so far',
    th: 'ไม่นับเที่ยวที่บันทึกไว้แล้ว และให้ส่งมอบใหม่ทั้งหมด',
  },
  note: { en: 'Note to both sides', th: 'เหตุผลที่จะแจ้งทั้งสองฝ่าย' },
  final: {
    en: 'The decision is final, and both sides are told at once.',
    th: 'คำตัดสินถือเป็นที่สุด และจะแจ้งทั้งสองฝ่ายทันที',
  },
  send: { en: 'Send decision', th: 'ส่งคำตัดสิน' },
} as const;

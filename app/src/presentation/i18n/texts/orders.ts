export const orders = {
  title: { en: 'Orders', th: 'คำสั่งซื้อ' },
  one: { en: 'Order', th: 'คำสั่งซื้อ' },
  named: { en: 'Order {{reference}}', th: 'คำสั่งซื้อ {{reference}}' },
  needsAction: { en: 'Needs my action', th: 'รอคุณดำเนินการ' },
  inProgress: { en: 'In progress', th: 'กำลังดำเนินการ' },
  finished: { en: 'Finished', th: 'เสร็จสิ้นแล้ว' },
  empty: {
    title: { en: 'No orders yet', th: 'ยังไม่มีคำสั่งซื้อ' },
    buyer: {
      en: 'Lots that you win appear here, with their delivery status.',
      th: 'ล็อตที่คุณประมูลได้จะแสดงที่นี่ พร้อมสถานะการส่งมอบ',
    },
    seller: {
      en: 'When a lot closes, each winner’s order appears here.',
      th: 'เมื่อปิดประมูล คำสั่งซื้อของผู้ชนะแต่ละรายจะแสดงที่นี่',
    },
    filtered: { en: 'No orders match this filter.', th: 'ไม่มีคำสั่งซื้อตามตัวกรองนี้' },
    showAll: { en: 'Show all orders', th: 'ดูคำสั่งซื้อทั้งหมด' },
  },
  deletedBuyer: { en: 'Former buyer {{code}}', th: 'ผู้ซื้อที่ลบบัญชีแล้ว {{code}}' },
  partial: { en: 'Partial fill', th: 'ได้บางส่วน' },
  dueIn: { en: 'Due in {{duration}}', th: 'ครบกำหนดในอีก {{duration}}' },
  overdueBy: { en: 'Overdue by {{duration}}', th: 'เลยกำหนดมา {{duration}}' },
  task: {
    confirm: { en: 'Check and confirm receipt', th: 'ตรวจและยืนยันรับสินค้า' },
    answer: { en: 'Answer the dispute', th: 'ชี้แจงข้อพิพาท' },
  },
  next: {
    disputeAnswered: {
      en: 'Both sides have been heard. The market will tell you its decision.',
      th: 'ทั้งสองฝ่ายชี้แจงแล้ว ผู้ดูแลตลาดจะแจ้งผลการตัดสินให้ทราบ',
    },
    buyer: {
      awaiting_delivery: {
        en: 'The cooperative has committed to hand the goods over by the deadline.',
        th: 'สหกรณ์รับรองว่าจะส่งมอบสินค้าภายในกำหนด',
      },
      late: {
        en: 'Call the cooperative, or raise a dispute and the market will decide.',
        th: 'โทรสอบถามสหกรณ์ หรือแจ้งข้อพิพาทให้ผู้ดูแลตลาดตัดสิน',
      },
      delivered: {
        en: 'Check the goods, then confirm receipt or raise a dispute.',
        th: 'ตรวจสินค้า แล้วยืนยันรับสินค้าหรือแจ้งข้อพิพาท',
      },
      disputed: {
        en: 'The market will hear both sides and tell you its decision.',
        th: 'ผู้ดูแลตลาดจะพิจารณาข้อมูลของทั้งสองฝ่าย แล้วแจ้งผลให้ทราบ',
      },
    },
    seller: {
      awaiting_delivery: {
        en: 'Once the goods are handed over, mark the order delivered.',
        th: 'เมื่อส่งมอบสินค้าแล้ว ให้กดแจ้งส่งมอบ',
      },
      late: {
        en: 'Call the buyer and deliver now. The buyer can raise a dispute.',
        th: 'โทรแจ้งผู้ซื้อและเร่งส่งมอบ ขณะนี้ผู้ซื้อแจ้งข้อพิพาทได้แล้ว',
      },
      delivered: {
        en: 'Waiting for the buyer to confirm receipt.',
        th: 'รอผู้ซื้อยืนยันรับสินค้า',
      },
      disputed: {
        en: 'The buyer’s complaint is below. You get one answer, and then the market decides.',
        th: 'อ่านคำร้องของผู้ซื้อด้านล่าง สหกรณ์ชี้แจงได้หนึ่งครั้ง แล้วผู้ดูแลตลาดจะตัดสิน',
      },
    },
  },
  quantity: { en: 'Quantity', th: 'ปริมาณ' },
  askedFor: {
    en: 'Partial fill of a {{tonnes}} bid',
    th: 'ได้บางส่วนจากที่เสนอซื้อ {{tonnes}}',
  },
  price: { en: 'Price', th: 'ราคา' },
  total: { en: 'Total', th: 'ยอดรวม' },
  deadline: { en: 'Deliver by', th: 'กำหนดส่งมอบ' },
  payment: {
    en: 'Payment is settled between buyer and cooperative, outside the app.',
    th: 'ผู้ซื้อและสหกรณ์ชำระเงินกันโดยตรง ไม่ผ่านแอป',
  },
  goods: { en: 'Goods as auctioned', th: 'ข้อกำหนดสินค้าตามที่ประมูล' },
  seeAuction: { en: 'See the auction', th: 'ดูการประมูลนี้' },
  handover: {
    title: { en: 'Handover', th: 'การรับส่งสินค้า' },
    cooperative: { en: 'Cooperative', th: 'สหกรณ์' },
    buyer: { en: 'Buyer', th: 'ผู้ซื้อ' },
    call: { en: 'Call', th: 'โทร' },
    callNamed: { en: 'Call {{name}}', th: 'โทรหา {{name}}' },
  },
  delivery: {
    title: { en: 'Delivery', th: 'การส่งมอบ' },
    contracted: { en: 'Contracted', th: 'ตามสัญญา' },
    weighed: { en: 'Weighed', th: 'ชั่งได้' },
    difference: { en: 'Difference', th: 'ส่วนต่าง' },
    short: { en: '{{tonnes}} short', th: 'ขาด {{tonnes}}' },
    over: { en: '{{tonnes}} over', th: 'เกิน {{tonnes}}' },
    exact: { en: 'None', th: 'ไม่มี' },
    totalStands: {
      en: 'The contract total does not change',
      th: 'ยอดรวมตามสัญญาไม่เปลี่ยน',
    },
    transport: {
      en: 'Truck or weighbridge reference',
      th: 'ทะเบียนรถหรือเลขใบชั่ง',
    },
    photos: { en: 'Delivery photos', th: 'รูปการส่งมอบ' },
    noPhotos: { en: 'No delivery photos', th: 'ไม่มีรูปการส่งมอบ' },
    mark: { en: 'Mark delivered', th: 'แจ้งส่งมอบ' },
    send: { en: 'Confirm delivery', th: 'ยืนยันการส่งมอบ' },
    photosHint: {
      en: 'The load, the number plate and the weighbridge ticket are your evidence in a dispute.',
      th: 'ถ่ายสินค้า ป้ายทะเบียนรถ และใบชั่ง ไว้เป็นหลักฐานหากมีข้อพิพาท',
    },
    weighedField: { en: 'Weighed tonnes', th: 'น้ำหนักที่ชั่งได้' },
    dryHint: {
      en: 'Dry weight: the weighbridge weight × DRC',
      th: 'กรอกน้ำหนักแห้ง คือน้ำหนักชั่ง × DRC',
    },
    sureTitle: {
      en: 'Tell the buyer it is delivered?',
      th: 'แจ้งผู้ซื้อว่าส่งมอบแล้วใช่ไหม',
    },
    sureMessage: {
      en: 'This cannot be changed afterwards.',
      th: 'เมื่อแจ้งแล้วจะแก้ไขไม่ได้',
    },
    sure: { en: 'Yes, delivered', th: 'ใช่ ส่งมอบแล้ว' },
  },
  receive: {
    action: { en: 'Confirm received', th: 'ยืนยันรับสินค้า' },
    title: { en: 'Are the goods as agreed?', th: 'สินค้าถูกต้องตามที่ตกลงใช่ไหม' },
    warning: {
      en: 'Confirming ends your chance to dispute this order.',
      th: 'เมื่อยืนยันแล้ว จะแจ้งข้อพิพาทของคำสั่งซื้อนี้ไม่ได้อีก',
    },
  },
  dispute: {
    title: { en: 'Dispute', th: 'ข้อพิพาท' },
    raise: { en: 'Raise dispute', th: 'แจ้งข้อพิพาท' },
    raiseIntro: {
      en: 'The cooperative can answer once, and then the market decides. A dispute cannot be edited or withdrawn.',
      th: 'สหกรณ์ชี้แจงได้หนึ่งครั้ง จากนั้นผู้ดูแลตลาดจะตัดสิน เมื่อส่งแล้วจะแก้ไขหรือถอนเรื่องไม่ได้',
    },
    reason: { en: 'What is wrong?', th: 'ปัญหาที่พบ' },
    send: { en: 'Send dispute', th: 'ส่งข้อพิพาท' },
    answerIntro: {
      en: 'You can answer once. The buyer and the market will both read it.',
      th: 'ชี้แจงได้ครั้งเดียว ผู้ซื้อและผู้ดูแลตลาดจะเห็นคำชี้แจงนี้',
    },
    answer: { en: 'Your answer', th: 'คำชี้แจงของคุณ' },
    sendAnswer: { en: 'Send answer', th: 'ส่งคำชี้แจง' },
    length: {
      en: '{{min}} to {{max}} characters',
      th: '{{min}} ถึง {{max}} ตัวอักษร',
    },
    photos: { en: 'Photos', th: 'รูปประกอบ' },
    buyerSays: { en: 'The buyer’s complaint', th: 'คำร้องของผู้ซื้อ' },
    sellerSays: { en: 'The cooperative’s answer', th: 'คำชี้แจงของสหกรณ์' },
    unanswered: {
      en: 'The cooperative has not answered.',
      th: 'สหกรณ์ยังไม่ได้ชี้แจง',
    },
    erased: {
      en: 'Removed with the buyer’s data.',
      th: 'ลบไปพร้อมข้อมูลของผู้ซื้อแล้ว',
    },
    decision: { en: 'The market’s decision', th: 'คำตัดสินของผู้ดูแลตลาด' },
    decided: {
      buyer: { en: 'Decided for the buyer', th: 'ตัดสินให้ผู้ซื้อ' },
      seller: { en: 'Decided for the cooperative', th: 'ตัดสินให้สหกรณ์' },
    },
  },
  timeline: {
    title: { en: 'Timeline', th: 'ลำดับเหตุการณ์' },
    awaiting_delivery: { en: 'Auction closed', th: 'ปิดประมูล' },
    late: { en: 'Deadline passed', th: 'เลยกำหนดส่งมอบ' },
    delivered: { en: 'The cooperative marked delivery', th: 'สหกรณ์แจ้งส่งมอบ' },
    disputed: { en: 'The buyer raised a dispute', th: 'ผู้ซื้อแจ้งข้อพิพาท' },
    received: { en: 'The buyer confirmed receipt', th: 'ผู้ซื้อยืนยันรับสินค้า' },
    resolved: {
      en: 'The market decided the dispute',
      th: 'ผู้ดูแลตลาดตัดสินข้อพิพาท',
    },
  },
  confirmation: {
    share: { en: 'Share trade confirmation', th: 'ส่งใบยืนยันการซื้อขาย' },
    title: {
      en: 'Kwian trade confirmation {{reference}}',
      th: 'ใบยืนยันการซื้อขาย เกวียน {{reference}}',
    },
    goods: { en: 'Goods', th: 'สินค้า' },
    version: {
      en: '{{code}}, version {{version}}',
      th: '{{code}} ฉบับที่ {{version}}',
    },
    quality: { en: 'Quality', th: 'คุณภาพ' },
    bangkokTime: {
      en: 'Times are Bangkok time.',
      th: 'เวลาทั้งหมดเป็นเวลาประเทศไทย',
    },
  },
  export: {
    title: { en: 'Export orders', th: 'ส่งออกคำสั่งซื้อ' },
    intro: {
      en: 'A CSV file for Excel, with the orders of auctions that closed on these days.',
      th: 'ไฟล์ CSV สำหรับเปิดใน Excel รวมคำสั่งซื้อที่ปิดประมูลในช่วงวันที่เลือก',
    },
    from: { en: 'First day', th: 'ตั้งแต่วันที่' },
    to: { en: 'Last day', th: 'ถึงวันที่' },
    send: { en: 'Export CSV', th: 'ส่งออกไฟล์ CSV' },
  },
  desk: {
    title: { en: 'Disputes', th: 'ข้อพิพาท' },
    open: { en: 'To decide', th: 'รอตัดสิน' },
    decided: { en: 'Decided', th: 'ตัดสินแล้ว' },
    answered: { en: 'Answered', th: 'ชี้แจงแล้ว' },
    unanswered: { en: 'No answer yet', th: 'รอคำชี้แจง' },
    emptyTitle: { en: 'No disputes', th: 'ไม่มีข้อพิพาท' },
    empty: {
      en: 'Disputes that buyers raise wait here for your decision.',
      th: 'ข้อพิพาทที่ผู้ซื้อแจ้งจะมารอการตัดสินที่นี่',
    },
    decide: { en: 'Decide', th: 'ตัดสิน' },
    inFavourOf: { en: 'In favour of', th: 'ตัดสินให้' },
    note: { en: 'Note to both sides', th: 'เหตุผลที่จะแจ้งทั้งสองฝ่าย' },
    final: {
      en: 'The decision is final, and both sides are told at once.',
      th: 'คำตัดสินถือเป็นที่สุด และจะแจ้งทั้งสองฝ่ายทันที',
    },
    send: { en: 'Send decision', th: 'ส่งคำตัดสิน' },
  },
} as const;

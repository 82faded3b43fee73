import { orderDelivery } from './orderDelivery';
import { disputeDesk, orderDispute } from './orderDisputes';
import { orderTimeline } from './orderTimeline';

export const orders = {
  title: { en: 'Orders', th: 'คำสั่งซื้อ' },
  one: { en: 'Order', th: 'คำสั่งซื้อ' },
  needsAction: { en: 'Needs my action', th: 'รอคุณดำเนินการ' },
  inProgress: { en: 'In progress', th: 'กำลังดำเนินการ' },
  finished: { en: 'Finished', th: 'ปิดรายการแล้ว' },
  search: { en: 'Search orders', th: 'ค้นหาคำสั่งซื้อ' },
  searchHint: {
    en: 'Number, goods, name or plate',
    th: 'เลขที่ สินค้า ชื่อ หรือทะเบียนรถ',
  },
  totals: {
    week: { en: 'This week', th: 'สัปดาห์นี้' },
    month: { en: 'This month', th: 'เดือนนี้' },
  },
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
    admin: {
      en: 'When a lot closes, its orders appear here.',
      th: 'เมื่อปิดประมูล คำสั่งซื้อจะแสดงที่นี่',
    },
    filtered: { en: 'No orders match.', th: 'ไม่พบคำสั่งซื้อที่ตรงกัน' },
    showAll: { en: 'Show all orders', th: 'ดูคำสั่งซื้อทั้งหมด' },
  },
  deletedBuyer: { en: 'Former buyer {{code}}', th: 'ผู้ซื้อที่ลบบัญชีแล้ว {{code}}' },
  partial: { en: 'Partial fill', th: 'ได้บางส่วน' },
  dueIn: { en: 'Due in {{duration}}', th: 'เหลือ {{duration}}' },
  overdueBy: { en: 'Overdue by {{duration}}', th: 'เลยกำหนดมา {{duration}}' },
  task: {
    confirm: { en: 'Check and confirm receipt', th: 'ตรวจและยืนยันรับสินค้า' },
    answer: { en: 'Answer the dispute', th: 'ชี้แจงปัญหา' },
  },
  next: {
    disputeRaised: {
      en: 'The market will hear both sides and tell you its decision.',
      th: 'ผู้ดูแลตลาดจะพิจารณาข้อมูลของทั้งสองฝ่าย แล้วแจ้งผลให้ทราบ',
    },
    disputeToAnswer: {
      en: 'The complaint is below. You get one answer, and then the market decides.',
      th: 'อ่านปัญหาที่อีกฝ่ายแจ้งด้านล่าง คุณชี้แจงได้หนึ่งครั้ง แล้วผู้ดูแลตลาดจะตัดสิน',
    },
    disputeAnswered: {
      en: 'Both sides have been heard. The market will tell you its decision.',
      th: 'ทั้งสองฝ่ายชี้แจงแล้ว ผู้ดูแลตลาดจะแจ้งผลการตัดสินให้ทราบ',
    },
    collect: {
      en: 'Call the cooperative, and collect the goods there by the deadline.',
      th: 'โทรนัดสหกรณ์ แล้วไปรับสินค้าภายในกำหนด',
    },
    buyer: {
      awaiting_delivery: {
        en: 'The cooperative has committed to hand the goods over by the deadline.',
        th: 'สหกรณ์รับรองว่าจะส่งมอบสินค้าภายในกำหนด',
      },
      late: {
        en: 'Call the cooperative, or raise a dispute and the market will decide.',
        th: 'โทรสอบถามสหกรณ์ หรือแจ้งปัญหาให้ผู้ดูแลตลาดตัดสิน',
      },
      delivered: {
        en: 'Check the goods, then confirm receipt or raise a dispute.',
        th: 'ตรวจสินค้า แล้วยืนยันรับสินค้าหรือแจ้งปัญหา',
      },
    },
    seller: {
      awaiting_delivery: {
        en: 'Record each truckload, and mark the order delivered with the last.',
        th: 'บันทึกน้ำหนักทีละเที่ยว เมื่อถึงเที่ยวสุดท้ายให้กดแจ้งส่งมอบ',
      },
      late: {
        en: 'Call the buyer and deliver now. The buyer can raise a dispute.',
        th: 'โทรแจ้งผู้ซื้อและเร่งส่งมอบ ขณะนี้ผู้ซื้อแจ้งปัญหาได้แล้ว',
      },
      delivered: {
        en: 'Waiting for the buyer to confirm receipt.',
        th: 'รอผู้ซื้อยืนยันรับสินค้า',
      },
    },
  },
  quantity: { en: 'Quantity', th: 'ปริมาณ' },
  askedFor: {
    en: 'Partial fill of a {{tonnes}} bid',
    th: 'ได้บางส่วนจากที่เสนอซื้อ {{tonnes}}',
  },
  price: { en: 'Price', th: 'ราคา' },
  total: { en: 'Contract total', th: 'ยอดตามสัญญา' },
  deliveredValue: { en: 'Delivered value', th: 'มูลค่าที่ส่งมอบ' },
  reduction: { en: 'Reduction', th: 'ลดยอดตามคำตัดสิน' },
  finalValue: { en: 'Final value', th: 'ยอดสุทธิ' },
  ofContract: { en: 'Contract {{amount}}', th: 'ตามสัญญา {{amount}}' },
  deadline: { en: 'Deliver by', th: 'กำหนดส่งมอบ' },
  payment: {
    en: 'Payment is settled between buyer and cooperative, outside the app.',
    th: 'ผู้ซื้อและสหกรณ์ชำระเงินกันโดยตรง ไม่ผ่านแอป',
  },
  seeAuction: { en: 'See the auction', th: 'ดูการประมูลนี้' },
  handover: {
    title: { en: 'Handover', th: 'การรับส่งสินค้า' },
    cooperative: { en: 'Cooperative', th: 'สหกรณ์' },
    buyer: { en: 'Buyer', th: 'ผู้ซื้อ' },
    distance: { en: '{{km}} km apart', th: 'ห่างกัน {{km}} กม.' },
    call: { en: 'Call', th: 'โทร' },
    callNamed: { en: 'Call {{name}}', th: 'โทรหา {{name}}' },
  },
  delivery: orderDelivery,
  receive: {
    action: { en: 'Confirm received', th: 'ยืนยันรับสินค้า' },
    title: { en: 'Are the goods as agreed?', th: 'สินค้าถูกต้องตามที่ตกลงใช่ไหม' },
    warning: {
      en: 'Confirming makes these figures final, and ends your chance to dispute this order.',
      th: 'เมื่อยืนยันแล้ว จะแก้น้ำหนักหรือแจ้งปัญหาไม่ได้อีก',
    },
    changed: { en: 'The weights have just changed.', th: 'น้ำหนักเพิ่งมีการแก้ไข' },
    showChanged: { en: 'Show the new figures', th: 'ดูตัวเลขล่าสุด' },
  },
  decline: {
    notice: {
      en: 'This is under the lot’s smallest bid of {{tonnes}}. Either side can decline it until {{time}}.',
      th: 'คำสั่งซื้อนี้น้อยกว่าปริมาณเสนอซื้อขั้นต่ำ {{tonnes}} ทั้งสองฝ่ายขอยกเลิกได้ถึง {{time}}',
    },
    action: { en: 'Decline this order', th: 'ขอยกเลิกคำสั่งซื้อ' },
    question: { en: 'Decline this order?', th: 'ยกเลิกคำสั่งซื้อนี้ใช่ไหม' },
    message: {
      en: 'The sale is cancelled for good, and the other side is told. It counts against nobody.',
      th: 'เมื่อยกเลิกแล้วจะเรียกคืนไม่ได้ ระบบจะแจ้งอีกฝ่าย และไม่มีผลต่อประวัติของฝ่ายใด',
    },
  },
  dispute: orderDispute,
  timeline: orderTimeline,
  confirmation: {
    share: {
      en: 'Share trade confirmation (PDF)',
      th: 'แชร์ใบยืนยันการซื้อขาย (PDF)',
    },
  },
  export: {
    action: { en: 'Export', th: 'ส่งออกไฟล์' },
    title: { en: 'Export orders', th: 'ส่งออกไฟล์คำสั่งซื้อ' },
    intro: {
      en: 'The orders of auctions that closed on these days. The Excel file also lists their loads.',
      th: 'รวมคำสั่งซื้อที่ปิดประมูลในช่วงวันที่เลือก ไฟล์ Excel มีรายการเที่ยวรถด้วย',
    },
    from: { en: 'First day', th: 'ตั้งแต่วันที่' },
    to: { en: 'Last day', th: 'ถึงวันที่' },
    workbook: { en: 'Export for Excel', th: 'ส่งออกไฟล์ Excel' },
    csv: { en: 'Export CSV', th: 'ส่งออกไฟล์ CSV' },
  },
  desk: disputeDesk,
  admin: {
    late: { en: 'Late orders', th: 'เลยกำหนดส่งมอบ' },
    unconfirmed: { en: 'Unconfirmed for a week', th: 'ไม่ยืนยันรับเกิน 7 วัน' },
  },
} as const;

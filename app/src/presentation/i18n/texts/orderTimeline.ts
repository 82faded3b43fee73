export const orderTimeline = {
  title: { en: 'Timeline', th: 'ลำดับเหตุการณ์' },
  awaiting_delivery: { en: 'Auction closed', th: 'ปิดประมูล' },
  late: { en: 'Deadline passed', th: 'เลยกำหนดส่งมอบ' },
  delivered: { en: '{{who}} marked delivery', th: '{{who}}แจ้งส่งมอบ' },
  disputed: { en: '{{who}} raised a dispute', th: '{{who}}แจ้งปัญหา' },
  received: { en: '{{who}} confirmed receipt', th: '{{who}}รับสินค้าแล้ว' },
  resolved: { en: '{{who}} decided the dispute', th: '{{who}}ตัดสินแล้ว' },
  extended: { en: '{{who}} set a new deadline', th: '{{who}}กำหนดวันส่งมอบใหม่' },
  declined: { en: '{{who}} declined the order', th: '{{who}}ขอยกเลิกคำสั่งซื้อ' },
  dispute_answered: {
    en: '{{who}} answered the dispute',
    th: '{{who}}ส่งคำชี้แจง',
  },
  load_recorded: {
    en: '{{who}} recorded load {{number}}',
    th: '{{who}}บันทึกเที่ยวที่ {{number}}',
  },
  load_corrected: {
    en: '{{who}} corrected load {{number}}',
    th: '{{who}}แก้ไขเที่ยวที่ {{number}}',
  },
  load_removed: {
    en: '{{who}} removed load {{number}}',
    th: '{{who}}ลบเที่ยวที่ {{number}}',
  },
  reading_recorded: {
    en: '{{who}} weighed load {{number}}',
    th: '{{who}}ชั่งเที่ยวที่ {{number}}',
  },
  reading_corrected: {
    en: '{{who}} corrected their weighing of load {{number}}',
    th: '{{who}}แก้ผลชั่งเที่ยวที่ {{number}}',
  },
  reading_removed: {
    en: '{{who}} removed the weighing of load {{number}}',
    th: '{{who}}ลบผลชั่งเที่ยวที่ {{number}}',
  },
  who: {
    buyer: { en: 'The buyer', th: 'ผู้ซื้อ' },
    seller: { en: 'The cooperative', th: 'สหกรณ์' },
    admin: { en: 'The market', th: 'ผู้ดูแลตลาด' },
  },
} as const;

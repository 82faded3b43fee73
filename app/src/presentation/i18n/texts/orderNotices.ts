const progress = {
  en: 'Order {{reference}} now stands at {{deliveredT}} of {{qtyT}}.',
  th: 'คำสั่งซื้อ {{reference}} ส่งแล้ว {{deliveredT}} จาก {{qtyT}}',
} as const;

export const orderNotices = {
  won: {
    title: { en: 'You won {{qtyT}}', th: 'คุณประมูลได้ {{qtyT}}' },
    body: {
      en: 'Order {{reference}}, at {{priceTHB}}.',
      th: 'ราคา {{priceTHB}}\nคำสั่งซื้อ {{reference}}',
    },
  },
  delivery_due: {
    title: { en: 'A delivery is due soon', th: 'ใกล้ครบกำหนดส่งมอบ' },
    body: {
      en: 'Deliver order {{reference}} by {{deadline}}.',
      th: 'ส่งมอบคำสั่งซื้อ {{reference}} ภายใน {{deadline}}',
    },
  },
  load_recorded: {
    title: {
      en: 'Load {{loadNumber}} is recorded',
      th: 'สหกรณ์บันทึกเที่ยวที่ {{loadNumber}} แล้ว',
    },
    body: progress,
  },
  load_changed: {
    title: {
      en: 'Load {{loadNumber}} was changed',
      th: 'มีการแก้ไขเที่ยวที่ {{loadNumber}}',
    },
    body: progress,
  },
  load_weighed: {
    title: {
      en: 'The buyer weighed load {{loadNumber}}',
      th: 'ผู้ซื้อชั่งเที่ยวที่ {{loadNumber}} แล้ว',
    },
    body: progress,
  },
  delivered: {
    title: { en: 'Marked delivered', th: 'สหกรณ์แจ้งส่งมอบแล้ว' },
    body: {
      en: 'Check order {{reference}}, then confirm receipt.',
      th: 'ตรวจและยืนยันรับสินค้า คำสั่งซื้อ {{reference}}',
    },
  },
  receipt_due: {
    title: { en: 'Have the goods arrived?', th: 'ได้รับสินค้าแล้วหรือยัง' },
    body: {
      en: 'Confirm receipt of order {{reference}}, or raise a dispute.',
      th: 'กรุณายืนยันรับสินค้า หรือแจ้งปัญหาในคำสั่งซื้อ {{reference}}',
    },
  },
  late: {
    title: { en: 'Delivery is late', th: 'เลยกำหนดส่งมอบ' },
    body: {
      en: 'The deadline for order {{reference}} has passed. Call the cooperative or raise a dispute.',
      th: 'คำสั่งซื้อ {{reference}} ยังส่งมอบไม่ครบ ติดต่อสหกรณ์หรือแจ้งปัญหาได้',
    },
  },
  lateForSeller: {
    title: { en: 'Your delivery is late', th: 'คุณส่งมอบไม่ทันกำหนด' },
    body: {
      en: 'The deadline for order {{reference}} has passed. Call the buyer and deliver.',
      th: 'คำสั่งซื้อ {{reference}} เลยกำหนดแล้ว กรุณาติดต่อผู้ซื้อและรีบส่งมอบ',
    },
  },
  received: {
    title: { en: 'The buyer has the goods', th: 'ผู้ซื้อรับสินค้าแล้ว' },
    body: {
      en: 'Receipt of order {{reference}} is confirmed.',
      th: 'ผู้ซื้อยืนยันรับสินค้าตามคำสั่งซื้อ {{reference}}',
    },
  },
  order_declined: {
    title: { en: 'A small order was declined', th: 'อีกฝ่ายขอยกเลิกคำสั่งซื้อ' },
    body: {
      en: 'Order {{reference}} was under the lot’s smallest bid, and is cancelled.',
      th: 'คำสั่งซื้อ {{reference}} ยกเลิกแล้ว เพราะน้อยกว่าปริมาณเสนอซื้อขั้นต่ำของล็อต',
    },
  },
  disputed: {
    title: { en: 'A dispute was raised', th: 'มีการแจ้งปัญหา' },
    body: {
      en: 'Read the reason on order {{reference}}, and give your side.',
      th: 'เปิดคำสั่งซื้อ {{reference}} เพื่ออ่านเหตุผลและชี้แจง',
    },
  },
  dispute_answered: {
    title: { en: 'Your dispute has an answer', th: 'อีกฝ่ายชี้แจงปัญหาที่คุณแจ้งแล้ว' },
    body: {
      en: 'Read it on order {{reference}}.',
      th: 'อ่านคำชี้แจงได้ในคำสั่งซื้อ {{reference}}',
    },
  },
  dispute_resolved: {
    title: { en: 'The dispute is decided', th: 'ผู้ดูแลตลาดตัดสินแล้ว' },
    body: {
      en: 'Order {{reference}}: {{decision}}',
      th: 'คำสั่งซื้อ {{reference}} {{decision}}',
    },
  },
} as const;

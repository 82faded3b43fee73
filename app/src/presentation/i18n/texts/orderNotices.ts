export const orderNotices = {
  won: {
    title: {
      en: 'You won {{qtyT}} of {{symbolCode}}',
      th: 'คุณประมูล {{symbolCode}} ได้ {{qtyT}}',
    },
    body: {
      en: 'Order {{reference}}, at {{priceTHB}}.',
      th: 'ราคา {{priceTHB}}\nคำสั่งซื้อ {{reference}}',
    },
  },
  delivery_due: {
    title: {
      en: '{{symbolCode}} delivery is due soon',
      th: 'ใกล้ครบกำหนดส่งมอบ {{symbolCode}}',
    },
    body: {
      en: 'Deliver order {{reference}} by {{deadline}}.',
      th: 'ส่งมอบคำสั่งซื้อ {{reference}} ภายใน {{deadline}}',
    },
  },
  delivered: {
    title: {
      en: '{{symbolCode}} marked delivered',
      th: 'สหกรณ์แจ้งส่งมอบ {{symbolCode}} แล้ว',
    },
    body: {
      en: 'Check order {{reference}}, then confirm receipt.',
      th: 'ตรวจและยืนยันรับสินค้า คำสั่งซื้อ {{reference}}',
    },
  },
  late: {
    title: {
      en: '{{symbolCode}} delivery is late',
      th: '{{symbolCode}} เลยกำหนดส่งมอบ',
    },
    body: {
      en: 'The deadline for order {{reference}} has passed. Call the cooperative or raise a dispute.',
      th: 'คำสั่งซื้อ {{reference}} ยังไม่ได้ส่งมอบ ติดต่อสหกรณ์หรือแจ้งข้อพิพาทได้',
    },
  },
  lateForSeller: {
    title: {
      en: 'Your {{symbolCode}} delivery is late',
      th: 'คุณส่งมอบ {{symbolCode}} ไม่ทันกำหนด',
    },
    body: {
      en: 'The deadline for order {{reference}} has passed. Call the buyer and deliver.',
      th: 'คำสั่งซื้อ {{reference}} เลยกำหนดแล้ว กรุณาติดต่อผู้ซื้อและรีบส่งมอบ',
    },
  },
  received: {
    title: {
      en: 'The buyer received {{symbolCode}}',
      th: 'ผู้ซื้อยืนยันรับ {{symbolCode}} แล้ว',
    },
    body: {
      en: 'Order {{reference}} is complete.',
      th: 'คำสั่งซื้อ {{reference}} เสร็จสมบูรณ์',
    },
  },
  disputed: {
    title: {
      en: 'Dispute raised on {{symbolCode}}',
      th: 'มีข้อพิพาทเรื่อง {{symbolCode}}',
    },
    body: {
      en: 'Read the reason on order {{reference}}, and give your side.',
      th: 'เปิดคำสั่งซื้อ {{reference}} เพื่ออ่านเหตุผลและชี้แจง',
    },
  },
  dispute_answered: {
    title: {
      en: 'Your {{symbolCode}} dispute has an answer',
      th: 'สหกรณ์ชี้แจงข้อพิพาท {{symbolCode}} แล้ว',
    },
    body: {
      en: 'Read the cooperative’s side on order {{reference}}.',
      th: 'อ่านคำชี้แจงได้ในคำสั่งซื้อ {{reference}}',
    },
  },
  decidedForBuyer: {
    title: {
      en: '{{symbolCode}} dispute decided',
      th: 'ตัดสินข้อพิพาท {{symbolCode}} แล้ว',
    },
    body: {
      en: 'The market found for the buyer on order {{reference}}.',
      th: 'ผู้ดูแลตลาดตัดสินให้ผู้ซื้อเป็นฝ่ายถูกในคำสั่งซื้อ {{reference}}',
    },
  },
  decidedForSeller: {
    title: {
      en: '{{symbolCode}} dispute decided',
      th: 'ตัดสินข้อพิพาท {{symbolCode}} แล้ว',
    },
    body: {
      en: 'The market found for the cooperative on order {{reference}}.',
      th: 'ผู้ดูแลตลาดตัดสินให้สหกรณ์เป็นฝ่ายถูกในคำสั่งซื้อ {{reference}}',
    },
  },
} as const;

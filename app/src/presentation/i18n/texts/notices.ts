/** What each notification says, in the list and as an alert. */
export const notices = {
  starting: {
    title: {
      en: '{{symbolCode}} is open for bids',
      th: '{{symbolCode}} เปิดประมูลแล้ว',
    },
    body: { en: '{{volumeT}} on offer.', th: 'ปริมาณที่ขาย {{volumeT}}' },
  },
  reminder: {
    title: {
      en: '{{symbolCode}} is due to open at {{time}}',
      th: '{{symbolCode}} มีกำหนดเปิดประมูล {{time}}',
    },
    body: {
      en: '{{volumeT}} from {{cooperative}}.',
      th: '{{volumeT}} จาก {{cooperative}}',
    },
  },
  outbid: {
    title: { en: 'Outbid on {{symbolCode}}', th: 'ถูกแซงราคา {{symbolCode}}' },
    body: {
      en: 'The high bid rose to {{highBidTHB}}.',
      th: 'ราคาสูงสุดขึ้นไปที่ {{highBidTHB}}',
    },
  },
  partlyOutbid: {
    title: {
      en: 'Partly outbid on {{symbolCode}}',
      th: 'ถูกแซงราคาบางส่วน {{symbolCode}}',
    },
    body: {
      en: 'The high bid rose to {{highBidTHB}}, leaving you {{keptT}} of your {{qtyT}}.',
      th: 'ราคาสูงสุดขึ้นไปที่ {{highBidTHB}} คุณเหลือ {{keptT}} จาก {{qtyT}} ที่เสนอ',
    },
  },
  winning_again: {
    title: {
      en: 'Winning again on {{symbolCode}}',
      th: 'กลับมานำอีกครั้ง {{symbolCode}}',
    },
    body: {
      en: 'A higher bid was withdrawn, giving you {{keptT}} of your {{qtyT}}.',
      th: 'ข้อเสนอที่สูงกว่าถูกถอน คุณจึงได้ {{keptT}} จาก {{qtyT}} ที่เสนอ',
    },
  },
  lost: {
    title: {
      en: 'You did not win {{symbolCode}}',
      th: 'คุณประมูล {{symbolCode}} ไม่ได้',
    },
    body: {
      en: 'The auction closed and your bid won nothing.',
      th: 'ปิดประมูลแล้ว ข้อเสนอของคุณไม่ได้รับการจัดสรร',
    },
  },
  auction_cancelled: {
    title: {
      en: '{{symbolCode}} auction cancelled',
      th: 'ยกเลิกการประมูล {{symbolCode}}',
    },
    body: {
      en: 'No bid stands. Open it to read why.',
      th: 'ราคาที่เสนอไว้ทั้งหมดเป็นอันยกเลิก เปิดเพื่อดูเหตุผล',
    },
  },
  auction_missed: {
    title: {
      en: '{{symbolCode}} auction did not run',
      th: '{{symbolCode}} ไม่ได้เปิดประมูล',
    },
    body: {
      en: 'The market was down at the time. You can offer the lot again.',
      th: 'ระบบตลาดขัดข้องในช่วงเวลานั้น คุณประกาศขายล็อตนี้ใหม่ได้',
    },
  },
  auction_result: {
    title: { en: '{{symbolCode}} sold', th: 'ขาย {{symbolCode}} ได้แล้ว' },
    body: {
      en: '{{soldT}} of {{volumeT}} sold. See who to deliver to.',
      th: 'ขายได้ {{soldT}} จาก {{volumeT}} เปิดดูผู้ซื้อเพื่อเตรียมส่งมอบ',
    },
  },
  unsold: {
    title: {
      en: '{{symbolCode}} closed unsold',
      th: '{{symbolCode}} ปิดประมูลโดยไม่มีผู้ซื้อ',
    },
    body: {
      en: 'You can offer the {{volumeT}} again.',
      th: 'คุณประกาศขาย {{volumeT}} นี้ใหม่ได้',
    },
  },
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
  verified: {
    title: { en: 'You are verified', th: 'ยืนยันตัวตนเรียบร้อยแล้ว' },
    body: {
      en: 'You can now bid in live auctions.',
      th: 'คุณเสนอราคาในการประมูลได้แล้ว',
    },
  },
  rejected: {
    title: { en: 'Your profile needs changes', th: 'การยืนยันตัวตนยังไม่ผ่าน' },
    body: {
      en: 'Read why, then send it again.',
      th: 'เปิดดูเหตุผล แก้ไข แล้วส่งอีกครั้ง',
    },
  },
  suspended: {
    title: { en: 'Your account is suspended', th: 'บัญชีของคุณถูกระงับ' },
    body: {
      en: 'You cannot bid, and your bids in live auctions are withdrawn.',
      th: 'คุณเสนอราคาไม่ได้ และราคาที่เสนอในการประมูลที่ยังเปิดอยู่ถูกถอนแล้ว',
    },
  },
  reinstated: {
    title: { en: 'Your suspension is lifted', th: 'ยกเลิกการระงับบัญชีแล้ว' },
    body: {
      en: 'Bids that were withdrawn stay withdrawn.',
      th: 'ราคาที่ถูกถอนไปแล้วจะไม่กลับมามีผล',
    },
  },
  licence_expiring: {
    title: { en: 'A licence needs renewing', th: 'ถึงเวลาต่ออายุใบอนุญาต' },
    body: {
      en: 'Its expiry date is {{date}}. Add the renewed one to your profile.',
      th: 'หมดอายุวันที่ {{date}} กรุณาแนบฉบับที่ต่ออายุแล้ว',
    },
  },
  schedule_ended: {
    title: {
      en: '{{symbolCode}} schedule ended',
      th: 'ตารางประมูล {{symbolCode}} เลิกใช้แล้ว',
    },
    body: {
      en: 'The market retired this symbol. Choose another to keep selling.',
      th: 'ตลาดเลิกใช้รหัสสินค้านี้แล้ว กรุณาเลือกรหัสอื่นเพื่อขายต่อ',
    },
  },
} as const;

export const auctionNotices = {
  starting: {
    title: {
      en: '{{symbolCode}} is open for bids',
      th: '{{symbolCode}} เปิดประมูลแล้ว',
    },
    body: { en: '{{volumeT}} on offer.', th: 'ปริมาณที่ขาย {{volumeT}}' },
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
} as const;

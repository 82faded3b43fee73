export const auctionNotices = {
  starting: {
    title: { en: 'Open for bids', th: 'เปิดประมูลแล้ว' },
    body: { en: '{{volumeT}} on offer.', th: 'ปริมาณที่ขาย {{volumeT}}' },
  },
  outbid: {
    title: { en: 'You were outbid', th: 'คุณถูกแซงราคา' },
    body: {
      en: 'The high bid rose to {{highBidTHB}}.',
      th: 'ราคาสูงสุดขึ้นไปที่ {{highBidTHB}}',
    },
  },
  partlyOutbid: {
    title: { en: 'You were partly outbid', th: 'คุณถูกแซงราคาบางส่วน' },
    body: {
      en: 'The high bid rose to {{highBidTHB}}, leaving you {{keptT}} of your {{qtyT}}.',
      th: 'ราคาสูงสุดขึ้นไปที่ {{highBidTHB}} คุณเหลือ {{keptT}} จาก {{qtyT}} ที่เสนอ',
    },
  },
  winning_again: {
    title: { en: 'You are winning again', th: 'คุณกลับมานำอีกครั้ง' },
    body: {
      en: 'A higher bid was withdrawn, giving you {{keptT}} of your {{qtyT}}.',
      th: 'ข้อเสนอที่สูงกว่าถูกถอน คุณจึงได้ {{keptT}} จาก {{qtyT}} ที่เสนอ',
    },
  },
  lost: {
    title: { en: 'You did not win', th: 'คุณประมูลไม่ได้' },
    body: {
      en: 'The auction closed and your bid won nothing.',
      th: 'ปิดประมูลแล้ว ข้อเสนอของคุณไม่ได้รับการจัดสรร',
    },
  },
  auction_cancelled: {
    title: { en: 'Auction cancelled', th: 'ยกเลิกการประมูล' },
    body: {
      en: 'No bid stands. Open it to read why.',
      th: 'ราคาที่เสนอไว้ทั้งหมดเป็นอันยกเลิก เปิดเพื่อดูเหตุผล',
    },
  },
  auction_missed: {
    title: { en: 'The auction did not run', th: 'ไม่ได้เปิดประมูล' },
    body: {
      en: 'The market was down at the time. You can offer the lot again.',
      th: 'ระบบตลาดขัดข้องในช่วงเวลานั้น คุณประกาศขายล็อตนี้ใหม่ได้',
    },
  },
  auction_result: {
    title: { en: 'Your lot has closed', th: 'ปิดประมูลแล้ว' },
    body: {
      en: '{{soldT}} of {{volumeT}} sold. See who to deliver to.',
      th: 'ขายได้ {{soldT}} จาก {{volumeT}} เปิดดูผู้ซื้อเพื่อเตรียมส่งมอบ',
    },
  },
  unsold: {
    title: { en: 'Your lot did not sell', th: 'ล็อตนี้ขายไม่ได้' },
    body: {
      en: 'You can offer the {{volumeT}} again.',
      th: 'คุณประกาศขาย {{volumeT}} นี้ใหม่ได้',
    },
  },
  maximum_passed: {
    title: { en: 'Your maximum was passed', th: 'ราคาเกินเพดานของคุณแล้ว' },
    body: {
      en: 'You are winning {{keptT}} of {{qtyT}}. Lift it to stay in.',
      th: 'คุณนำอยู่ {{keptT}} จาก {{qtyT}} เพิ่มเพดานราคาเพื่อสู้ต่อ',
    },
  },
  auto_bid_ended: {
    title: { en: 'Your automatic bid has ended', th: 'การประมูลแทนสิ้นสุดแล้ว' },
    body: {
      en: 'The cooperative changed the lot. Check it, and set your maximum again.',
      th: 'สหกรณ์แก้ไขล็อตนี้ กรุณาตรวจสอบแล้วตั้งเพดานราคาใหม่',
    },
  },
  bid_voided: {
    title: { en: 'Your bid was voided', th: 'ข้อเสนอของคุณถูกยกเลิก' },
    body: {
      en: 'The market voided your {{qtyT}} at {{priceTHB}}. Open the lot to read why.',
      th: 'ผู้ดูแลตลาดยกเลิกข้อเสนอ {{qtyT}} ราคา {{priceTHB}} เปิดเพื่อดูเหตุผล',
    },
  },
  auction_postponed: {
    title: { en: 'The close has moved', th: 'เลื่อนเวลาปิดประมูล' },
    body: {
      en: 'The market was interrupted, so it now closes {{time}}.',
      th: 'ระบบขัดข้องชั่วคราว จึงเลื่อนไปปิด {{time}}',
    },
  },
  auction_held: {
    title: { en: 'Auction on hold', th: 'พักการประมูล' },
    body: {
      en: 'The countdown has stopped and all bids stand. You will be told when it resumes.',
      th: 'หยุดนับเวลาชั่วคราว ข้อเสนอทั้งหมดยังมีผล จะแจ้งให้ทราบเมื่อเปิดประมูลต่อ',
    },
  },
  needsResuming: {
    title: {
      en: 'A lot is on hold after an outage',
      th: 'พักล็อตไว้เพราะระบบขัดข้อง',
    },
    body: {
      en: 'Resume it within 24 hours, or it is cancelled.',
      th: 'กรุณาเปิดประมูลต่อภายใน 24 ชั่วโมง มิฉะนั้นจะถูกยกเลิก',
    },
  },
  needsRepair: {
    title: { en: 'A lot could not close', th: 'ปิดประมูลล็อตนี้ไม่ได้' },
    body: {
      en: 'Its totals differ from its bids. Repair it within 24 hours.',
      th: 'ยอดรวมไม่ตรงกับข้อเสนอ กรุณาแก้ไขภายใน 24 ชั่วโมง',
    },
  },
  auction_resumed: {
    title: { en: 'Bidding has resumed', th: 'เปิดประมูลต่อแล้ว' },
    body: { en: 'It closes {{time}}.', th: 'ปิดประมูล {{time}}' },
  },
} as const;

import { autoBids } from './autoBids';
import { bidOutcomes } from './bidOutcomes';

export const bidding = {
  auto: autoBids,
  outcome: bidOutcomes,
  price: { en: 'Price', th: 'ราคา' },
  quantity: { en: 'Quantity', th: 'ปริมาณ' },
  bid: { en: 'Bid', th: 'เสนอราคา' },
  bidAt: { en: 'Bid {{price}}', th: 'เสนอราคา {{price}}' },
  raiseTo: { en: 'Raise to {{price}}', th: 'เพิ่มเป็น {{price}}' },
  totalOf: { en: 'Total {{total}}', th: 'รวม {{total}}' },
  wholeLot: { en: 'All', th: 'ยกล็อต' },
  switchTo: {
    kg: { en: 'Show prices per kg', th: 'แสดงราคาต่อกิโลกรัม' },
    tonne: { en: 'Show prices per tonne', th: 'แสดงราคาต่อตัน' },
  },
  placed: { en: 'Bid placed', th: 'เสนอราคาแล้ว' },
  editToRaise: { en: 'Edit above to raise it', th: 'แก้ตัวเลขด้านบนเพื่อเพิ่ม' },
  raiseThis: { en: 'Raise', th: 'เพิ่มราคา' },
  extraBid: {
    en: 'An extra bid, on top of your others',
    th: 'เสนอซื้อเพิ่มจากข้อเสนอเดิม',
  },
  onlyOutbidsOwn: {
    en: 'That would only outbid your own bid. Raise it instead.',
    th: 'จะเป็นการแซงข้อเสนอของคุณเอง ควรเพิ่มราคาข้อเสนอเดิมแทน',
  },
  addAnother: { en: 'Add a bid', th: 'เสนอซื้อเพิ่ม' },
  changeTo: { en: 'Change to {{price}}', th: 'เปลี่ยนเป็น {{price}}' },
  blocked: {
    upcoming: { en: 'Bidding opens: {{time}}', th: 'เปิดให้เสนอราคา {{time}}' },
    offline: {
      en: 'You cannot bid while offline.',
      th: 'เสนอราคาไม่ได้ขณะออฟไลน์',
    },
    noAnswer: {
      en: 'Your phone is online, but the market is not answering.',
      th: 'โทรศัพท์ออนไลน์อยู่ แต่ตลาดไม่ตอบกลับ',
    },
    held: { en: 'This auction is on hold.', th: 'พักการประมูลอยู่' },
    closing: {
      en: 'Time is up. Waiting for the result.',
      th: 'หมดเวลาแล้ว กำลังรอผลการประมูล',
    },
    loading: { en: 'Getting the latest prices…', th: 'กำลังดึงราคาล่าสุด…' },
    profile: {
      en: 'Checking your verification…',
      th: 'กำลังตรวจสอบสถานะการยืนยันตัวตน…',
    },
    setUpProfile: { en: 'Set up my profile', th: 'กรอกข้อมูลผู้ซื้อ' },
    viewStatus: { en: 'View my verification', th: 'ดูสถานะการยืนยันตัวตน' },
  },
  confirm: {
    bid: { en: 'Confirm your bid', th: 'ยืนยันการเสนอราคา' },
    raise: { en: 'Confirm your raise', th: 'ยืนยันการเพิ่มราคา' },
    additional: { en: 'Confirm an extra bid', th: 'ยืนยันการเสนอซื้อเพิ่ม' },
    total: { en: 'Total', th: 'ยอดรวม' },
    before: { en: 'Winning now', th: 'ตอนนี้นำอยู่' },
    after: { en: 'After this, at best', th: 'เสนอแล้วได้ไม่เกิน' },
    displacesOwn: {
      en: '{{tonnes}} of this comes out of your own bid.',
      th: 'ข้อเสนอนี้แย่งของจากข้อเสนอเดิมของคุณเอง {{tonnes}}',
    },
    endsAutoBid: {
      en: 'This bid ends your automatic bid.',
      th: 'เมื่อเสนอเอง ระบบจะหยุดประมูลแทน',
    },
    headroom: { en: 'Limit left after this', th: 'วงเงินจะเหลือ' },
    winsPart: {
      en: 'Only {{part}} of {{tonnes}}',
      th: 'เพียง {{part}} จาก {{tonnes}}',
    },
    mostOwed: { en: 'Most you can owe', th: 'อาจต้องจ่ายสูงสุด' },
    withOthers: { en: 'with your other bids here', th: 'รวมข้อเสนออื่นในล็อตนี้' },
    replaces: { en: 'replaces your {{price}}', th: 'แทนราคาเดิม {{price}}' },
    binding: {
      en: 'It stands until the close, may be filled in part, and cannot be taken back. An automatic bid may beat it at once.',
      th: 'ข้อเสนอถอนไม่ได้และมีผลจนปิดประมูล อาจได้ของเพียงบางส่วน หรือถูกผู้ที่ตั้งประมูลแทนแซงทันที',
    },
    notLive: {
      en: 'Prices may have moved. The market checks your bid when it arrives.',
      th: 'ราคาอาจเปลี่ยนไปแล้ว ตลาดจะตรวจสอบเมื่อได้รับข้อเสนอของคุณ',
    },
    submit: { en: 'Confirm {{price}}', th: 'ยืนยัน {{price}}' },
  },
  warning: {
    bid: {
      title: {
        en: '{{excess}} more than needed',
        th: 'แพงเกินจำเป็น {{excess}}',
      },
      message: {
        en: 'You typed {{price}}, and {{reference}} is enough now.',
        th: 'คุณใส่ {{price}} แต่ตอนนี้เสนอ {{reference}} ก็พอ',
      },
    },
    auto_bid: {
      title: {
        en: 'Up to {{excess}} over the going price',
        th: 'อาจจ่ายเกินราคาปัจจุบันถึง {{excess}}',
      },
      message: {
        en: 'You typed {{price}}, and the going price is {{reference}}.',
        th: 'คุณใส่ {{price}} ส่วนราคาปัจจุบันคือ {{reference}}',
      },
    },
    jump: {
      title: { en: 'A rival may have mistyped', th: 'ผู้เสนอรายอื่นอาจพิมพ์ราคาผิด' },
      message: {
        en: 'The price jumped from {{reference}} to {{price}}. Following it costs you {{excess}} more.',
        th: 'ราคากระโดดจาก {{reference}} เป็น {{price}} หากสู้ตามจะจ่ายเพิ่ม {{excess}}',
      },
    },
    skipBid: { en: 'Do not bid yet', th: 'ยังไม่เสนอราคา' },
    keepBid: { en: 'Keep my bid as it is', th: 'คงข้อเสนอเดิมไว้' },
    meantIt: { en: 'Yes, I mean {{price}}', th: 'ใช่ ตั้งใจใส่ {{price}}' },
    retype: { en: 'Type the price again', th: 'พิมพ์ราคาอีกครั้ง' },
    mismatch: { en: 'The two prices differ', th: 'ราคาไม่ตรงกับที่ใส่ครั้งแรก' },
  },
} as const;

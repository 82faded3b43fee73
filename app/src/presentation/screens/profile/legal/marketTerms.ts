import type { Localized } from '@kwian/core/language';
import type { Clause } from './clause';

export const MARKET_TERMS: Clause[] = [
  {
    heading: { en: 'Who may bid', th: 'ผู้มีสิทธิ์เสนอราคา' },
    body: {
      en: 'Professional traders whom the market has verified. Keep your details true and your licences valid. You answer for every bid made from your account.',
      th: 'ผู้ค้าที่ตลาดยืนยันตัวตนแล้วเท่านั้น คุณต้องให้ข้อมูลที่เป็นจริง ต่อใบอนุญาตไม่ให้ขาด และรับผิดชอบทุกราคาที่เสนอจากบัญชีของคุณ',
    },
  },
  {
    heading: { en: 'Licences and limits', th: 'ใบอนุญาตและวงเงิน' },
    body: {
      en: 'A new name or document takes effect once it is approved. From the day after a licence ends, you cannot bid on its commodity until a renewal is approved. The market may set a trading limit. Your standing bids, automatic bids at their maximum and unfinished orders count against it.',
      th: 'ชื่อหรือเอกสารใหม่มีผลเมื่อได้รับอนุมัติ ตั้งแต่วันถัดจากวันที่ใบอนุญาตหมดอายุ คุณจะเสนอราคาสินค้านั้นไม่ได้จนกว่าฉบับต่ออายุจะได้รับอนุมัติ ตลาดอาจกำหนดวงเงินซื้อ โดยนับรวมข้อเสนอที่ยังมีผล การเสนออัตโนมัติตามราคาสูงสุด และคำสั่งซื้อที่ยังไม่เสร็จ',
    },
  },
  {
    heading: { en: 'A bid is binding', th: 'ราคาที่เสนอมีผลผูกพัน' },
    body: {
      en: 'A bid stands until the close and may be filled in part. You can raise it but not take it back. It stands even while outbid, and wins again if a higher bid is withdrawn.',
      th: 'ราคาที่เสนอมีผลผูกพันจนปิดประมูล และอาจได้สินค้าเพียงบางส่วน คุณเพิ่มราคาได้แต่ถอนไม่ได้ แม้ถูกแซงราคาแล้วข้อเสนอก็ยังมีผล และอาจกลับมาชนะหากข้อเสนอที่สูงกว่าถูกถอน',
    },
  },
  {
    heading: { en: 'How a lot is shared', th: 'การจัดสรรสินค้า' },
    body: {
      en: "At the close the highest price is filled first, and the earlier bid at equal prices. Each winner pays their own price. A bid in the last 60 seconds adds 60 seconds, up to 10 times. The market's clock decides.",
      th: 'เมื่อปิดประมูล ราคาสูงสุดได้สินค้าก่อน หากราคาเท่ากันผู้เสนอก่อนได้ก่อน ผู้ชนะแต่ละรายจ่ายตามราคาที่ตนเสนอ การเสนอราคาใน 60 วินาทีสุดท้ายจะต่อเวลา 60 วินาที ไม่เกิน 10 ครั้ง โดยถือเวลาของตลาดเป็นหลัก',
    },
  },
  {
    heading: { en: 'Outbidding', th: 'การแซงราคา' },
    body: {
      en: 'A bid that displaces another must be at least one tick above the highest bid. Where the lot says so, one tick above the lowest winning bid is enough.',
      th: 'การแซงข้อเสนออื่นต้องเสนอสูงกว่าราคาสูงสุดอย่างน้อยหนึ่งขั้นของการเพิ่มราคา เว้นแต่ล็อตนั้นระบุว่าเสนอสูงกว่าราคาต่ำสุดที่ชนะอยู่หนึ่งขั้นของการเพิ่มราคาก็พอ',
    },
  },
  {
    heading: { en: 'Automatic bids', th: 'การเสนอราคาอัตโนมัติ' },
    body: {
      en: 'The market bids for you up to your maximum, which stays secret until the close. These bids bind you as your own do, and stopping takes none back. Automatic bids made together count as simultaneous, which makes three exceptions:\n• They may be less than a tick apart.\n• At one price they rank by the higher maximum and then the earlier set, after older bids and before the bid that set them off.\n• One may be recorded though it wins nothing.',
      th: 'ตลาดจะเสนอราคาแทนคุณจนถึงราคาสูงสุดที่ตั้งไว้ ซึ่งเป็นความลับจนปิดประมูล ราคาเหล่านี้ผูกพันเหมือนคุณเสนอเอง และการหยุดไม่ถอนราคาที่เสนอไปแล้ว ราคาอัตโนมัติที่เกิดในคราวเดียวกันถือว่าเสนอพร้อมกัน จึงมีข้อยกเว้นสามข้อ\n• อาจห่างกันไม่ถึงหนึ่งขั้นของการเพิ่มราคา\n• หากราคาเท่ากันจะเรียงตามราคาสูงสุดที่ตั้งไว้แล้วตามผู้ตั้งก่อน โดยอยู่หลังข้อเสนอเดิมและก่อนข้อเสนอที่ทำให้เกิดการเสนออัตโนมัตินั้น\n• อาจถูกบันทึกแม้ไม่ชนะเลย',
    },
  },
  {
    heading: {
      en: 'Outages, holds and voided bids',
      th: 'ระบบขัดข้อง การพักประมูล และการยกเลิกข้อเสนอ',
    },
    body: {
      en: 'After an outage, a live auction runs for at least 5 more minutes; after one of over 30 minutes it is put on hold. The market may also hold an auction, or void a bid before the close, and gives its reason. Bids stand through a hold, and a lower bid may win again after a void. A hold of 24 hours cancels the auction.',
      th: 'หลังระบบขัดข้อง การประมูลที่เปิดอยู่จะมีเวลาเหลืออย่างน้อย 5 นาที หากขัดข้องเกิน 30 นาทีจะพักการประมูล ตลาดอาจพักการประมูลหรือยกเลิกข้อเสนอก่อนปิดประมูลโดยแจ้งเหตุผล ข้อเสนอยังมีผลระหว่างพัก และข้อเสนอที่ต่ำกว่าอาจกลับมาชนะเมื่อมีการยกเลิก หากพักครบ 24 ชั่วโมงจะยกเลิกการประมูล',
    },
  },
  {
    heading: { en: 'Delivery and payment', th: 'การส่งมอบและชำระเงิน' },
    body: {
      en: "The cooperative delivers within 3 days of the close, on the symbol's terms. Your bid also accepts what the lot states: when payment is due, how far the cooperative delivers (beyond that you collect) and any moisture deduction. You pay the cooperative directly. No money passes through Kwian.",
      th: 'สหกรณ์ส่งมอบภายใน 3 วันหลังปิดประมูล ตามเงื่อนไขของรหัสสินค้า การเสนอราคาถือว่ายอมรับเงื่อนไขที่ล็อตระบุด้วย ได้แก่ กำหนดชำระเงิน ระยะทางที่สหกรณ์จัดส่ง (ไกลกว่านั้นคุณไปรับเอง) และการหักความชื้น คุณชำระเงินกับสหกรณ์โดยตรง ไม่มีการชำระเงินผ่านแอป',
    },
  },
  {
    heading: {
      en: 'Weighed loads and small fills',
      th: 'น้ำหนักชั่งจริงและการได้สินค้าต่ำกว่าขั้นต่ำ',
    },
    body: {
      en: "A delivery is valued at your price by its weighed loads, adjusted for DRC or moisture. Where you record your own weighing, yours counts. Within a day of the close, either side may decline a fill that is under the lot's smallest bid.",
      th: 'มูลค่าส่งมอบคิดจากราคาที่คุณเสนอและน้ำหนักชั่งจริงแต่ละเที่ยว ปรับตาม DRC หรือความชื้น หากคุณบันทึกผลชั่งของตนเองจะใช้ผลชั่งของคุณ หากได้สินค้าน้อยกว่าปริมาณเสนอขั้นต่ำของล็อต ฝ่ายใดฝ่ายหนึ่งปฏิเสธได้ภายใน 1 วันหลังปิดประมูล',
    },
  },
  {
    heading: { en: 'Disputes', th: 'การแจ้งปัญหา' },
    body: {
      en: "If goods are late or not as defined, raise a dispute before you confirm receipt. The cooperative may raise one over payment, collection or weight until 30 days after receipt. The market's admin decides, and may cancel the order, reduce its value or extend its deadline.",
      th: 'หากส่งมอบล่าช้าหรือสินค้าไม่ตรงตามที่กำหนด ให้แจ้งปัญหาก่อนยืนยันรับสินค้า สหกรณ์แจ้งปัญหาเรื่องการชำระเงิน การมารับสินค้า หรือน้ำหนักได้ภายใน 30 วันหลังรับสินค้า ผู้ดูแลตลาดเป็นผู้ตัดสิน และอาจยกเลิกคำสั่งซื้อ ลดยอดเงิน หรือขยายกำหนดส่งมอบ',
    },
  },
  {
    heading: {
      en: 'Suspension and cancellation',
      th: 'การระงับบัญชีและยกเลิกประมูล',
    },
    body: {
      en: 'The market may suspend an account or cancel an auction, and gives its reason. Suspension withdraws your bids in live auctions. Orders that you have already won still bind you.',
      th: 'ตลาดอาจระงับบัญชีหรือยกเลิกการประมูลโดยแจ้งเหตุผล เมื่อถูกระงับ ข้อเสนอของคุณในการประมูลที่ยังไม่ปิดจะถูกถอน ส่วนคำสั่งซื้อที่ชนะแล้วยังมีผลผูกพัน',
    },
  },
];

/** What a buyer who accepted the previous version should know. */
export const LATEST_CHANGES: Localized[] = [
  {
    en: 'Automatic bids bind you up to the maximum that you set',
    th: 'การเสนอราคาอัตโนมัติผูกพันคุณจนถึงราคาสูงสุดที่ตั้งไว้',
  },
  {
    en: 'An outage or a hold postpones the close, and the market can void a bid',
    th: 'เลื่อนเวลาปิดเมื่อระบบขัดข้องหรือพักประมูล และตลาดยกเลิกข้อเสนอได้',
  },
  {
    en: 'Deliveries are valued by weighed loads, and either side can dispute',
    th: 'คิดมูลค่าตามน้ำหนักชั่งจริง และแจ้งปัญหาได้ทั้งสองฝ่าย',
  },
  {
    en: 'A trading limit or an ended licence can stop a bid',
    th: 'เสนอราคาไม่ได้หากเกินวงเงินหรือใบอนุญาตหมดอายุ',
  },
  {
    en: 'How long bid attempts, backups and traces of suspended accounts are kept',
    th: 'ระยะเวลาเก็บบันทึกการส่งราคา ข้อมูลสำรอง และรหัสของบัญชีที่ถูกระงับ',
  },
];

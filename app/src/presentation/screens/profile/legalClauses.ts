import type { Localized } from '@kwian/core/language';

interface Clause {
  heading: Localized;
  body: Localized;
}

// Buyers accept these words by version: raise TERMS_VERSION with any change of meaning.

const terms: Clause[] = [
  {
    heading: { en: 'Who may bid', th: 'ผู้มีสิทธิ์เสนอราคา' },
    body: {
      en: 'Professional traders whom the market has verified. Keep your details true and your licences valid. You answer for every bid made from your account.',
      th: 'ผู้ค้าที่ตลาดยืนยันตัวตนแล้วเท่านั้น คุณต้องให้ข้อมูลที่เป็นจริง ต่อใบอนุญาตไม่ให้ขาด และรับผิดชอบทุกราคาที่เสนอจากบัญชีของคุณ',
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
    heading: { en: 'Delivery and payment', th: 'การส่งมอบและชำระเงิน' },
    body: {
      en: "The cooperative delivers within 3 days of the close, on the symbol's terms. You take delivery and pay the cooperative directly. No money passes through Kwian.",
      th: 'สหกรณ์ส่งมอบภายใน 3 วันหลังปิดประมูล ตามเงื่อนไขของรหัสสินค้า คุณต้องรับมอบและชำระเงินกับสหกรณ์โดยตรง ไม่มีการชำระเงินผ่านแอป',
    },
  },
  {
    heading: { en: 'Disputes', th: 'ข้อพิพาท' },
    body: {
      en: "If goods are late or not as defined, raise a dispute before you confirm receipt. The market's admin decides for the buyer or the seller.",
      th: 'หากส่งมอบล่าช้าหรือสินค้าไม่ตรงตามที่กำหนด ให้แจ้งข้อพิพาทก่อนยืนยันรับสินค้า ผู้ดูแลตลาดจะเป็นผู้ตัดสิน',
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

const privacy: Clause[] = [
  {
    heading: { en: 'What we keep', th: 'ข้อมูลที่เราเก็บ' },
    body: {
      en: 'Your e-mail, business and contact details, ID and documents, bids, orders and dispute photos. Your location is read only when you ask, to place your delivery pin.',
      th: 'อีเมล ข้อมูลกิจการและผู้ติดต่อ เอกสารยืนยันตัวตนและเอกสารประกอบ ราคาที่เสนอ คำสั่งซื้อ และรูปในข้อพิพาท แอปอ่านตำแหน่งของคุณเฉพาะเมื่อคุณกดใช้เพื่อปักหมุดที่ส่งมอบ',
    },
  },
  {
    heading: { en: 'Why', th: 'วัตถุประสงค์' },
    body: {
      en: 'To verify traders, notice duplicate accounts, run auctions, and see orders through delivery and disputes. We do not need your religion or blood group, so cover them on your ID.',
      th: 'เพื่อยืนยันตัวตนผู้ค้า ตรวจบัญชีซ้ำ จัดการประมูล และติดตามการส่งมอบกับข้อพิพาท เราไม่ต้องการข้อมูลศาสนาหรือหมู่เลือด กรุณาปิดไว้ก่อนถ่ายบัตร',
    },
  },
  {
    heading: { en: 'Who sees it', th: 'ใครเห็นข้อมูลบ้าง' },
    body: {
      en: "Only you and the market's admins can open your ID and documents, and their views are recorded. Other bidders see a code that changes with every auction. A cooperative sees your business, contact and delivery details once you win its lot.",
      th: 'มีเพียงคุณและผู้ดูแลตลาดที่เปิดดูเอกสารของคุณได้ และการเปิดดูของผู้ดูแลจะถูกบันทึกไว้ ผู้เสนอราคารายอื่นเห็นเพียงรหัสที่เปลี่ยนไปทุกการประมูล สหกรณ์จะเห็นข้อมูลกิจการ ผู้ติดต่อ และที่ส่งมอบเมื่อคุณชนะล็อตของสหกรณ์นั้น',
    },
  },
  {
    heading: { en: 'How it is protected', th: 'การรักษาความปลอดภัย' },
    body: {
      en: 'Data is encrypted in transit. Hidden details in photos, such as where they were taken, are removed. Maps are drawn by Google, which learns the area shown.',
      th: 'ข้อมูลถูกเข้ารหัสระหว่างรับส่ง ข้อมูลแฝงในรูป เช่น สถานที่ถ่าย จะถูกลบออก แผนที่แสดงผลโดย Google ซึ่งจะทราบบริเวณที่แสดง',
    },
  },
  {
    heading: { en: 'Your rights', th: 'สิทธิ์ของคุณ' },
    body: {
      en: 'Correct your profile or request deletion under Account. Deletion removes your profile, documents and photos within 90 days. Bids and orders stay on record under an anonymous code.',
      th: 'แก้ไขข้อมูลหรือขอลบข้อมูลได้ที่หน้าบัญชี เราจะลบข้อมูลผู้ซื้อ เอกสาร และรูปของคุณภายใน 90 วัน ส่วนราคาที่เสนอและคำสั่งซื้อจะเก็บเป็นหลักฐานโดยใช้รหัสที่ไม่ระบุตัวตน',
    },
  },
];

export const LEGAL_CLAUSES = { terms, privacy };

import type { Clause } from './clause';

export const PRIVACY_NOTICE: Clause[] = [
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
    heading: { en: 'E-mail', th: 'อีเมล' },
    body: {
      en: "We e-mail you codes that confirm your address or reset your password, and alerts about your account, bids and orders. They pass through the market's mail provider.",
      th: 'เราส่งอีเมลแจ้งรหัสยืนยันอีเมล รหัสตั้งรหัสผ่านใหม่ และการแจ้งเตือนเรื่องบัญชี ราคาที่เสนอ และคำสั่งซื้อ โดยส่งผ่านผู้ให้บริการอีเมลของตลาด',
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
    heading: { en: 'How long we keep it', th: 'ระยะเวลาเก็บข้อมูล' },
    body: {
      en: 'Each attempt to bid, accepted or refused, is kept for 30 days. Backups are encrypted and kept for at most 28 days. If your account is deleted while suspended, we keep keyed hashes (one-way codes) of your tax ID, phone and document images for 2 years, only to flag another account that uses them.',
      th: 'บันทึกการส่งราคาทุกครั้ง ทั้งที่สำเร็จและถูกปฏิเสธ เก็บไว้ 30 วัน ข้อมูลสำรองถูกเข้ารหัสและเก็บไม่เกิน 28 วัน หากลบบัญชีขณะถูกระงับ เราจะเก็บรหัสทางเดียว (keyed hash) ของเลขผู้เสียภาษี เบอร์โทร และรูปเอกสารไว้ 2 ปี เพื่อตรวจบัญชีอื่นที่ใช้ข้อมูลเดียวกันเท่านั้น',
    },
  },
  {
    heading: { en: 'Your rights', th: 'สิทธิ์ของคุณ' },
    body: {
      en: 'Correct your profile or request deletion under Account, where you can also withdraw the request. Deletion removes your profile, documents and photos within 90 days. Bids and orders stay on record under an anonymous code.',
      th: 'แก้ไขข้อมูล ขอลบข้อมูล หรือถอนคำขอได้ที่หน้าบัญชี เราจะลบข้อมูลผู้ซื้อ เอกสาร และรูปของคุณภายใน 90 วัน ส่วนราคาที่เสนอและคำสั่งซื้อจะเก็บเป็นหลักฐานโดยใช้รหัสที่ไม่ระบุตัวตน',
    },
  },
];

import {
  DELETION_DUE_DAYS,
  ERASED_IDENTIFIER_YEARS,
} from '@kwian/core/contract/admin/account';
import { UNATTACHED_UPLOAD_TTL_MS } from '@kwian/core/contract/services/uploads';
import {
  BACKUP_RETENTION_DAYS,
  BID_ATTEMPT_RETENTION_DAYS,
  DAY_MS,
  NOTICE_RETENTION_DAYS,
} from '@kwian/core/limits';
import type { Clause } from './clause';

const UNUSED_PHOTO_DAYS = UNATTACHED_UPLOAD_TTL_MS / DAY_MS;

export const PRIVACY_NOTICE: Clause[] = [
  {
    heading: { en: 'What we keep', th: 'ข้อมูลที่เราเก็บ' },
    body: {
      en: 'Your e-mail, business and contact details, ID and documents, bids, orders and dispute photos. Your location is read only when you ask, to place your delivery pin.',
      th: 'อีเมล ข้อมูลกิจการและผู้ติดต่อ เอกสารยืนยันตัวตนและเอกสารประกอบ ราคาที่เสนอ คำสั่งซื้อ และรูปประกอบการแจ้งปัญหา แอปอ่านตำแหน่งของคุณเฉพาะเมื่อคุณกดใช้เพื่อปักหมุดที่ส่งมอบ',
    },
  },
  {
    heading: { en: 'Why', th: 'วัตถุประสงค์' },
    body: {
      en: 'To verify traders, notice duplicate accounts, run auctions, and see orders through delivery and disputes. We do not need your religion or blood group, so cover them on your ID.',
      th: 'เพื่อยืนยันตัวตนผู้ค้า ตรวจบัญชีซ้ำ จัดการประมูล และติดตามการส่งมอบกับปัญหาการซื้อขาย เราไม่ต้องการข้อมูลศาสนาหรือหมู่เลือด กรุณาปิดไว้ก่อนถ่ายบัตร',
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
      en: `Your profile and automatic bids are kept until your account is deleted. Refused bids are kept for ${BID_ATTEMPT_RETENTION_DAYS} days, unused photos for ${UNUSED_PHOTO_DAYS} days and notices for ${NOTICE_RETENTION_DAYS} days. Backups are kept for at most ${BACKUP_RETENTION_DAYS} days, and encrypted when stored elsewhere. If your account is deleted while suspended, we keep keyed hashes (one-way codes) of your tax ID, phone and document images for ${ERASED_IDENTIFIER_YEARS} years, only to flag another account that uses them.`,
      th: `ข้อมูลผู้ซื้อและการเสนอราคาอัตโนมัติเก็บไว้จนกว่าจะลบบัญชี ราคาที่ถูกปฏิเสธเก็บไว้ ${BID_ATTEMPT_RETENTION_DAYS} วัน รูปที่ไม่ได้ใช้ ${UNUSED_PHOTO_DAYS} วัน และการแจ้งเตือน ${NOTICE_RETENTION_DAYS} วัน ข้อมูลสำรองเก็บไม่เกิน ${BACKUP_RETENTION_DAYS} วัน และเข้ารหัสเมื่อเก็บไว้นอกระบบ หากลบบัญชีขณะถูกระงับ เราจะเก็บรหัสทางเดียว (keyed hash) ของเลขผู้เสียภาษี เบอร์โทร และรูปเอกสารไว้ ${ERASED_IDENTIFIER_YEARS} ปี เพื่อตรวจบัญชีอื่นที่ใช้ข้อมูลเดียวกันเท่านั้น`,
    },
  },
  {
    heading: { en: 'Your rights', th: 'สิทธิ์ของคุณ' },
    body: {
      en: `Correct your profile or request deletion under Account, where you can also withdraw the request. Deletion removes your profile, documents and photos within ${DELETION_DUE_DAYS} days. Bids and orders stay on record under an anonymous code.`,
      th: `แก้ไขข้อมูล ขอลบข้อมูล หรือถอนคำขอได้ที่หน้าบัญชี เราจะลบข้อมูลผู้ซื้อ เอกสาร และรูปของคุณภายใน ${DELETION_DUE_DAYS} วัน ส่วนราคาที่เสนอและคำสั่งซื้อจะเก็บเป็นหลักฐานโดยใช้รหัสที่ไม่ระบุตัวตน`,
    },
  },
];

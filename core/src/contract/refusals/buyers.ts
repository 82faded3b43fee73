import { formatBangkok } from '../../format/time';
import type { Localized } from '../../language';
import { defineRefusals } from '../common/refusal';

const NOT_VERIFIED = {
  no_profile: {
    en: 'Only verified buyers can bid. Set up your profile first.',
    th: 'เสนอราคาได้เฉพาะผู้ซื้อที่ยืนยันตัวตนแล้ว กรุณากรอกข้อมูลผู้ซื้อก่อน',
  },
  pending: {
    en: 'Your profile is awaiting verification. You can bid as soon as it is approved.',
    th: 'ข้อมูลของคุณรอการยืนยันตัวตน เสนอราคาได้ทันทีที่ได้รับอนุมัติ',
  },
  rejected: {
    en: 'Your verification was not approved. Correct your profile and resubmit it to bid.',
    th: 'การยืนยันตัวตนไม่ผ่าน กรุณาแก้ไขข้อมูลแล้วส่งใหม่เพื่อเสนอราคา',
  },
  needs_approval: {
    en: 'You are not verified for this commodity. Contact the market to apply.',
    th: 'คุณยังไม่ได้รับอนุมัติให้ซื้อสินค้าประเภทนี้ กรุณาติดต่อผู้ดูแลตลาดเพื่อขออนุมัติ',
  },
  needs_licence: {
    en: 'You are not verified for this commodity. Add its trading licence to your profile to apply.',
    th: 'คุณยังไม่ได้รับอนุมัติให้ซื้อสินค้าประเภทนี้ เพิ่มใบอนุญาตค้าในข้อมูลผู้ซื้อเพื่อขออนุมัติ',
  },
} satisfies Record<string, Localized>;

const RENEWAL_ADVICE = {
  missing: {
    en: 'Add the renewed one to your profile, and bid once it is approved.',
    th: 'แนบฉบับต่ออายุในข้อมูลผู้ซื้อ เมื่ออนุมัติแล้วจะเสนอราคาได้',
  },
  pending: {
    en: 'You can bid as soon as your renewal is approved.',
    th: 'เสนอราคาได้ทันทีที่ฉบับต่ออายุได้รับอนุมัติ',
  },
} satisfies Record<string, Localized>;

export const buyerRefusals = defineRefusals({
  not_verified: (why: keyof typeof NOT_VERIFIED) => ({
    status: 403,
    ...NOT_VERIFIED[why],
  }),
  suspended: () => ({
    status: 403,
    en: 'Your account is suspended, so you cannot bid. Contact the market administrator.',
    th: 'บัญชีของคุณถูกระงับ จึงเสนอราคาไม่ได้ กรุณาติดต่อผู้ดูแลตลาด',
  }),
  licence_expired: (expiresOn: string, isRenewalPending: boolean) => {
    const advice = RENEWAL_ADVICE[isRenewalPending ? 'pending' : 'missing'];
    return {
      status: 403,
      en: `Your licence for this commodity ended on ${formatBangkok(expiresOn, 'date', 'en')}. ${advice.en}`,
      th: `ใบอนุญาตค้าสินค้านี้หมดอายุเมื่อ ${formatBangkok(expiresOn, 'date', 'th')} ${advice.th}`,
      details: { expiresOn },
    };
  },
  terms_not_accepted: (termsVersion: number) => ({
    status: 403,
    en: 'The market terms have changed. Accept them in the latest app to bid.',
    th: 'ข้อกำหนดของตลาดมีการเปลี่ยนแปลง กรุณายอมรับในแอปรุ่นล่าสุดก่อนเสนอราคา',
    details: { termsVersion },
  }),
  profile_changed: () => ({
    status: 409,
    en: 'The buyer has changed this profile since you opened it. Review it again.',
    th: 'ผู้ซื้อแก้ไขข้อมูลหลังจากที่คุณเปิดดู กรุณาตรวจสอบอีกครั้ง',
  }),
  already_suspended: () => ({
    status: 409,
    en: 'This buyer is already suspended',
    th: 'ผู้ซื้อรายนี้ถูกระงับอยู่แล้ว',
  }),
  not_suspended: () => ({
    status: 409,
    en: 'This buyer is not suspended',
    th: 'ผู้ซื้อรายนี้ไม่ได้ถูกระงับ',
  }),
});

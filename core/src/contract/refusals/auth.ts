import { defineRefusals } from '../common/refusal';

export const authRefusals = defineRefusals({
  email_taken: () => ({
    status: 409,
    field: 'email',
    en: 'This e-mail address already has an account. Sign in instead.',
    th: 'อีเมลนี้มีบัญชีอยู่แล้ว กรุณาเข้าสู่ระบบ',
  }),
  invalid_credentials: () => ({
    status: 401,
    en: 'The e-mail address or password is wrong',
    th: 'อีเมลหรือรหัสผ่านไม่ถูกต้อง',
  }),
  wrong_password: () => ({
    status: 422,
    field: 'currentPassword',
    en: 'This is not your current password',
    th: 'รหัสผ่านปัจจุบันไม่ถูกต้อง',
  }),
  invalid_reset_code: () => ({
    status: 422,
    field: 'code',
    en: 'This code is wrong or has expired. Check it, or ask for a new one.',
    th: 'รหัสยืนยันไม่ถูกต้องหรือหมดอายุแล้ว กรุณาตรวจสอบหรือขอรหัสใหม่',
  }),
  mail_unavailable: () => ({
    status: 409,
    en: 'This market sends no e-mail. Contact the market for a reset code.',
    th: 'ตลาดนี้ไม่ได้ส่งรหัสทางอีเมล กรุณาติดต่อผู้ดูแลตลาดเพื่อขอรหัสยืนยัน',
  }),
});

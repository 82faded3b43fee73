import { defineRefusals, type RefusalReason } from '../common/refusal';

const INVALID_CODE: RefusalReason = {
  status: 422,
  field: 'code',
  en: 'This code is wrong or has expired. Use the latest one, or ask for a new one.',
  th: 'รหัสยืนยันไม่ถูกต้องหรือหมดอายุแล้ว กรุณาใช้รหัสล่าสุดหรือขอรหัสใหม่',
};

export const authRefusals = defineRefusals({
  email_taken: () => ({
    status: 409,
    field: 'email',
    en: 'This e-mail address already has an account. Sign in to it, or use another address.',
    th: 'อีเมลนี้มีบัญชีอยู่แล้ว กรุณาเข้าสู่ระบบด้วยอีเมลนี้ หรือใช้อีเมลอื่น',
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
  password_already_changed: () => ({
    status: 409,
    en: 'Your earlier try went through. Your password is now the new one that you entered then.',
    th: 'ครั้งก่อนเปลี่ยนสำเร็จแล้ว รหัสผ่านตอนนี้คือรหัสผ่านใหม่ที่กรอกในครั้งนั้น',
  }),
  invalid_reset_code: (isUsed?: boolean) => ({
    ...INVALID_CODE,
    ...(isUsed && {
      en: 'This code has already set a new password. Sign in with that one, or ask for a new code.',
      th: 'รหัสนี้ใช้ตั้งรหัสผ่านใหม่ไปแล้ว กรุณาเข้าสู่ระบบด้วยรหัสผ่านนั้น หรือขอรหัสใหม่',
    }),
  }),
  invalid_confirmation_code: () => INVALID_CODE,
  mail_unavailable: () => ({
    status: 409,
    en: 'This market sends no e-mail. Contact the market if you need a reset code.',
    th: 'ตลาดนี้ไม่ได้ส่งอีเมล หากต้องการรหัสสำหรับตั้งรหัสผ่านใหม่ กรุณาติดต่อผู้ดูแลตลาด',
  }),
  mail_not_sent: () => ({
    status: 503,
    en: 'The market cannot send e-mail right now. Try again later.',
    th: 'ขณะนี้ตลาดส่งอีเมลไม่ได้ กรุณาลองใหม่ภายหลัง',
  }),
  email_undeliverable: () => ({
    status: 422,
    field: 'email',
    en: 'Mail to this address was refused. Check its spelling, or use another.',
    th: 'ส่งไปที่อีเมลนี้ไม่ได้ กรุณาตรวจตัวสะกดหรือใช้อีเมลอื่น',
  }),
});

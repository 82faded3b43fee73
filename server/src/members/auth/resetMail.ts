import { RESET_CODE_MINUTES } from '@kwian/core/contract/members/auth';
import type { Language, Localized } from '@kwian/core/language';
import type { Mail } from '../../platform/mail/mailer';

const SUBJECT: Localized = {
  en: 'Your Kwian reset code',
  th: 'รหัสยืนยันสำหรับตั้งรหัสผ่าน Kwian ใหม่',
};

const textWith = (code: string): Localized => ({
  en: `Your code is ${code}\n\nEnter it in the Kwian app within ${RESET_CODE_MINUTES} minutes to set a new password. Give it to nobody.\n\nIf you did not ask for it, do nothing: your password stays as it is.`,
  th: `รหัสยืนยันของคุณคือ ${code}\n\nกรอกรหัสนี้ในแอป Kwian ภายใน ${RESET_CODE_MINUTES} นาทีเพื่อตั้งรหัสผ่านใหม่ และอย่าบอกรหัสนี้กับผู้อื่น\n\nหากคุณไม่ได้เป็นผู้ขอ ไม่ต้องดำเนินการใด ๆ รหัสผ่านเดิมยังใช้ได้ตามปกติ`,
});

export const resetMail = (
  to: string,
  code: string,
  language: Language,
): Mail => ({ to, subject: SUBJECT[language], text: textWith(code)[language] });

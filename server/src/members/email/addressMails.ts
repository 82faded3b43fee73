import { CONFIRMATION_CODE_MINUTES } from '@kwian/core/contract/members/email';
import type { Language } from '@kwian/core/language';
import type { Mail } from '../../platform/mail/mailer';

export const composeConfirmationMail = (
  to: string,
  code: string,
  language: Language,
): Mail => ({
  to,
  subject: {
    en: 'Confirm your e-mail for Kwian',
    th: 'รหัสยืนยันอีเมลสำหรับแอปเกวียน',
  }[language],
  text: {
    en: `Your code is ${code}\n\nEnter it in the Kwian app within ${CONFIRMATION_CODE_MINUTES} minutes to confirm this address. Give it to nobody.\n\nIf you did not ask for it, do nothing.`,
    th: `รหัสยืนยันของคุณคือ ${code}\n\nกรอกรหัสนี้ในแอปเกวียนภายใน ${CONFIRMATION_CODE_MINUTES} นาทีเพื่อยืนยันอีเมลนี้ และอย่าบอกรหัสนี้กับผู้อื่น\n\nหากคุณไม่ได้เป็นผู้ขอ ไม่ต้องดำเนินการใด ๆ`,
  }[language],
});

/** Goes to the former address, in case its owner did not make the change. */
export const composeAddressChangedMail = (
  to: string,
  language: Language,
): Mail => ({
  to,
  subject: {
    en: 'Your Kwian e-mail was changed',
    th: 'อีเมลของบัญชีเกวียนถูกเปลี่ยนแล้ว',
  }[language],
  text: {
    en: 'Your Kwian account now signs in with another e-mail address, and nothing more will be sent to this one.\n\nIf you did not make this change, contact the market at once.',
    th: 'บัญชีเกวียนของคุณเปลี่ยนไปใช้อีเมลอื่นในการเข้าสู่ระบบแล้ว และจะไม่มีข้อความส่งมาที่อีเมลนี้อีก\n\nหากคุณไม่ได้เป็นผู้เปลี่ยน กรุณาติดต่อผู้ดูแลตลาดทันที',
  }[language],
});

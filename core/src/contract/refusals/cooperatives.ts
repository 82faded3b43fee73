import { defineRefusals } from '../common/refusal';

export const cooperativeRefusals = defineRefusals({
  cooperative_exists: () => ({
    status: 409,
    field: 'name',
    en: 'A cooperative of this name is already registered in this province',
    th: 'มีสหกรณ์ชื่อนี้ในจังหวัดนี้ลงทะเบียนไว้แล้ว',
  }),
  cooperative_suspended: () => ({
    status: 403,
    en: 'Your cooperative is suspended, so it cannot offer lots. Contact the market.',
    th: 'สหกรณ์ถูกระงับการขาย จึงประกาศขายไม่ได้ กรุณาติดต่อผู้ดูแลตลาด',
  }),
  invitation_unknown: () => ({
    status: 422,
    field: 'invitationCode',
    en: 'This invitation code is not valid. Check it, or ask the market for a new one.',
    th: 'รหัสเชิญไม่ถูกต้อง กรุณาตรวจสอบอีกครั้ง หรือขอรหัสใหม่จากผู้ดูแลตลาด',
  }),
  invitation_used: () => ({
    status: 409,
    field: 'invitationCode',
    en: 'This invitation code has been used. Ask the market for a new one.',
    th: 'รหัสเชิญนี้ถูกใช้ไปแล้ว กรุณาขอรหัสใหม่จากผู้ดูแลตลาด',
  }),
  invitation_expired: () => ({
    status: 409,
    field: 'invitationCode',
    en: 'This invitation code has expired. Ask the market for a new one.',
    th: 'รหัสเชิญนี้หมดอายุแล้ว กรุณาขอรหัสใหม่จากผู้ดูแลตลาด',
  }),
  too_many_staff: (most: number) => ({
    status: 409,
    en: `A cooperative can have ${most} members of staff and open invitations together. Remove one first.`,
    th: `สหกรณ์มีเจ้าหน้าที่และรหัสเชิญที่ยังไม่ได้ใช้รวมกันได้ไม่เกิน ${most} รายการ กรุณานำบางรายการออกก่อน`,
  }),
  holiday_in_past: () => ({
    status: 422,
    field: 'day',
    en: 'This day has passed. Enter today or a later day.',
    th: 'วันที่นี้ผ่านไปแล้ว กรุณากรอกวันนี้หรือวันถัดไป',
  }),
  holiday_exists: (name: string) => ({
    status: 409,
    field: 'day',
    en: `This day is already a holiday: ${name}`,
    th: `วันที่นี้เป็นวันหยุดอยู่แล้ว: ${name}`,
  }),
  too_many_holidays: (most: number) => ({
    status: 409,
    en: `The list holds up to ${most} coming holidays`,
    th: `เพิ่มวันหยุดล่วงหน้าได้ไม่เกิน ${most} วัน`,
  }),
});

import { OPENING_SOON_MINUTES } from '../admin/operations';
import { defineRefusals } from '../common/refusal';

export const operationRefusals = defineRefusals({
  rewrite_blocked: () => ({
    status: 409,
    en: `A lot is taking bids or opens within ${OPENING_SOON_MINUTES} minutes. Hold every live lot first.`,
    th: `มีล็อตที่กำลังประมูลหรือจะเปิดภายใน ${OPENING_SOON_MINUTES} นาที กรุณาพักการประมูลทุกล็อตก่อน`,
  }),
  database_in_use: () => ({
    status: 409,
    en: 'A backup or a check is reading the data. Try again in a minute.',
    th: 'ระบบกำลังสำรองหรือตรวจสอบข้อมูล กรุณาลองใหม่ในอีกหนึ่งนาที',
  }),
});

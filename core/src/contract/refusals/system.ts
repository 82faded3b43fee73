import { defineRefusals } from '../common/refusal';
import { MAX_BODY_BYTES } from '../services/system';
import { MAX_UPLOAD_BYTES } from '../services/uploads';

const LONGEST_WAIT_IN_SECONDS = 90;

export const systemRefusals = defineRefusals({
  malformed_request: () => ({
    status: 422,
    en: 'The request could not be read',
    th: 'อ่านข้อมูลที่ส่งมาไม่ได้',
  }),
  body_too_large: () => ({
    status: 413,
    en: `A request can hold at most ${MAX_BODY_BYTES / 1e3} kB`,
    th: `ข้อมูลที่ส่งต้องมีขนาดไม่เกิน ${MAX_BODY_BYTES / 1e3} kB`,
  }),
  file_too_large: () => ({
    status: 413,
    en: `A photo can be at most ${MAX_UPLOAD_BYTES / 1e6} MB`,
    th: `รูปต้องมีขนาดไม่เกิน ${MAX_UPLOAD_BYTES / 1e6} MB`,
  }),
  file_missing: () => ({
    status: 422,
    field: 'file',
    en: 'Send one photo, in the multipart field "file"',
    th: 'กรุณาส่งรูปครั้งละหนึ่งรูปในช่อง "file"',
  }),
  rate_limited: (seconds: number) => {
    const minutes = Math.ceil(seconds / 60);
    const wait =
      seconds > LONGEST_WAIT_IN_SECONDS
        ? { en: `${minutes} minutes`, th: `${minutes} นาที` }
        : { en: `${seconds} s`, th: `${seconds} วินาที` };
    return {
      status: 429,
      en: `Too many attempts. Try again in ${wait.en}.`,
      th: `ทำรายการบ่อยเกินไป กรุณาลองใหม่ในอีก ${wait.th}`,
      details: { retryAfterSeconds: seconds },
    };
  },
  too_many_rooms: (most: number) => ({
    status: 409,
    en: `You can watch at most ${most} auctions at once`,
    th: `ดูการประมูลพร้อมกันได้ไม่เกิน ${most} รายการ`,
  }),
  too_many_sockets: (most: number) => ({
    status: 429,
    en: `An account can have at most ${most} live connections`,
    th: `หนึ่งบัญชีเชื่อมต่อพร้อมกันได้ไม่เกิน ${most} เครื่อง`,
  }),
  unavailable: () => ({
    status: 503,
    en: 'The market cannot take this right now, and nothing was saved. Try again shortly.',
    th: 'ขณะนี้ตลาดยังรับรายการไม่ได้ และยังไม่ได้บันทึกข้อมูล กรุณาลองใหม่อีกสักครู่',
  }),
  server_error: () => ({
    status: 500,
    en: 'Something went wrong at the market. Try again.',
    th: 'ระบบของตลาดขัดข้อง กรุณาลองใหม่อีกครั้ง',
  }),
});

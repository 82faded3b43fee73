import { defineRefusals } from '../common/refusal';
import { MAX_UPLOAD_PIXELS } from '../services/uploads';

const MEGAPIXELS = MAX_UPLOAD_PIXELS / 1_000_000;

export const uploadRefusals = defineRefusals({
  not_an_image: () => ({
    status: 422,
    field: 'file',
    en: 'This file is not a readable photo. Use a JPEG, PNG or WebP image.',
    th: 'ไฟล์นี้ไม่ใช่รูปภาพที่เปิดได้ กรุณาใช้รูป JPEG, PNG หรือ WebP',
  }),
  too_many_pixels: () => ({
    status: 413,
    field: 'file',
    en: `This photo is too large. Use one of at most ${MEGAPIXELS} megapixels.`,
    th: `รูปนี้ใหญ่เกินไป กรุณาใช้รูปไม่เกิน ${MEGAPIXELS} ล้านพิกเซล`,
  }),
  uploads_busy: () => ({
    status: 503,
    en: 'Many photos are being sent just now. Try again in a moment.',
    th: 'ขณะนี้มีการส่งรูปจำนวนมาก กรุณาลองใหม่อีกสักครู่',
  }),
  photo_unavailable: (field: string) => ({
    status: 422,
    field,
    en: 'This photo has expired or is not yours. Add it again.',
    th: 'รูปนี้หมดอายุแล้วหรือไม่ใช่รูปของคุณ กรุณาแนบใหม่',
  }),
});

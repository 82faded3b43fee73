import { defineRefusals } from '../common/refusal';
import { MAX_UNATTACHED_UPLOADS, MAX_UPLOAD_PIXELS } from '../services/uploads';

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
  too_many_uploads: () => ({
    status: 409,
    en: `Your unsent forms already hold ${MAX_UNATTACHED_UPLOADS} photos. Send or discard a draft, then try again.`,
    th: `มีรูปค้างอยู่ในแบบฟอร์มที่ยังไม่ได้ส่งครบ ${MAX_UNATTACHED_UPLOADS} รูปแล้ว กรุณาส่งหรือลบฉบับร่างก่อน แล้วลองใหม่`,
  }),
  upload_id_taken: () => ({
    status: 409,
    en: 'This photo’s id is already in use. Add the photo again.',
    th: 'รหัสของรูปนี้ถูกใช้ไปแล้ว กรุณาแนบรูปใหม่',
  }),
  photo_unavailable: (field: string) => ({
    status: 422,
    field,
    en: 'This photo has expired or is not yours. Add it again.',
    th: 'รูปนี้หมดอายุแล้วหรือไม่ใช่รูปของคุณ กรุณาแนบใหม่',
  }),
});

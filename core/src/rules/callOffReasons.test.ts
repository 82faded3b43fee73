import { expect, it } from 'vitest';
import { callOffReason, cancelReasonIn } from './callOffReasons';

it("words the market's own reasons for the reader, and leaves typed ones alone", () => {
  expect(cancelReasonIn(callOffReason('holiday'), 'th')).toBe('วันหยุดตลาด');
  expect(cancelReasonIn(callOffReason('holiday'), 'en')).toBe('Market holiday');
  expect(cancelReasonIn('สหกรณ์ขอยกเลิก', 'en')).toBe(
    'The cooperative asked for it',
  );
  expect(cancelReasonIn('ฝนตกหนัก', 'en')).toBe('ฝนตกหนัก');
});

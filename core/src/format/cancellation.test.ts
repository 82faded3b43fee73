import { expect, it } from 'vitest';
import { formatCancelReason, toCancelReason } from './cancellation';

it.each([
  ['holiday', null, 'th', 'วันหยุดตลาด'],
  ['holiday', null, 'en', 'Market holiday'],
  ['admin', 'สหกรณ์ขอยกเลิก', 'en', 'The cooperative asked for it'],
  ['seller', 'ฝนตกหนัก', 'en', 'ฝนตกหนัก'],
  ['admin', null, 'en', 'The market cancelled it'],
] as const)(
  'formats cause %s with reason %s in %s',
  (cancelCause, typedReason, language, expected) => {
    const cancelReason = toCancelReason(cancelCause, typedReason);
    expect(formatCancelReason({ cancelCause, cancelReason }, language)).toBe(
      expected,
    );
  },
);

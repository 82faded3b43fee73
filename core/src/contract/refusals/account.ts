import type { Language, Localized } from '../../language';
import type { DeletionHolds } from '../admin/account';
import { defineRefusals } from '../common/refusal';

const HOLD_NAMES: [keyof DeletionHolds, Localized][] = [
  ['standingBids', { en: 'standing bids', th: 'ราคาที่เสนอค้างอยู่' }],
  ['unfinishedOrders', { en: 'unfinished orders', th: 'คำสั่งซื้อที่ยังไม่เสร็จสิ้น' }],
  ['openDisputes', { en: 'open disputes', th: 'ปัญหาที่รอตัดสิน' }],
];

const nameHolds = (holds: DeletionHolds, language: Language): string =>
  HOLD_NAMES.filter(([kind]) => holds[kind] > 0)
    .map(([kind, name]) => `${name[language]} (${holds[kind]})`)
    .join(', ');

export const accountRefusals = defineRefusals({
  deletion_already_open: () => ({
    status: 409,
    en: 'Request already open',
    th: 'มีคำขอที่รอดำเนินการอยู่แล้ว',
  }),
  deletion_already_done: () => ({
    status: 409,
    en: 'This data has already been deleted',
    th: 'ข้อมูลนี้ถูกลบไปแล้ว',
  }),
  deletion_held: (holds: DeletionHolds) => ({
    status: 409,
    en: `Deletion must wait for: ${nameHolds(holds, 'en')}`,
    th: `ยังลบข้อมูลไม่ได้ เพราะมี${nameHolds(holds, 'th')}`,
    details: holds,
  }),
});

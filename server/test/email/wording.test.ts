import { expect, it } from 'vitest';
import { HEADLINES } from '../../src/members/email/outbox/headlines';
import { composeNoticeMail } from '../../src/members/email/outbox/noticeMail';

const LOT = {
  lotNumber: 142,
  goodsName: { en: 'Hom Mali rice', th: 'ข้าวหอมมะลิ' },
  cooperativeName: 'สหกรณ์ทุ่งกุลา',
  symbolCode: 'HM100',
  commodity: 'rice',
  weightBasis: 'dry',
};

const composeMail = (type, facts, language = 'en', role = 'buyer') =>
  composeNoticeMail({
    email: 'reader@example.com',
    role,
    language,
    type,
    facts: JSON.stringify({ ...LOT, ...facts }),
    createdAt: Date.parse('2027-02-01T03:30:00Z'),
  });

it('names the event, the lot, the order and the time in Bangkok', () => {
  expect(composeMail('won', { reference: 'KW-41' })).toEqual({
    to: 'reader@example.com',
    subject: 'Lot 142: You won',
    text: `You won
Lot 142 · Hom Mali rice · สหกรณ์ทุ่งกุลา
Order KW-41
1 Feb 2027, 10:30

Open Kwian for the details.

To stop these e-mails, turn off "Notices by e-mail" under Account.`,
  });
});

it('sends a Thai clerk to Kwian Co-op', () => {
  const { subject, text } = composeMail(
    'late',
    { reference: 'KW-41' },
    'th',
    'seller',
  );
  expect(subject).toBe('ล็อต 142: เลยกำหนดส่งมอบแล้ว');
  expect(text).toContain(
    'คำสั่งซื้อ KW-41\n1 ก.พ. 2570 10:30 น.\n\nดูรายละเอียดได้ในแอปเกวียน สหกรณ์',
  );
});

it('does not state the maximum that was passed', () => {
  const mail = composeMail('maximum_passed', {
    maxPriceTHB: 16_789,
    highBidTHB: 16_789,
  });
  expect(mail.subject).toBe('Lot 142: Your maximum was passed');
  expect(mail.text).not.toContain('789');
});

it("gives a type without a headline of its own its area's", () => {
  expect(composeMail('received', {}).subject).toBe(
    'Lot 142: There is news on an order',
  );
});

it('does not mail every start on a followed symbol', () => {
  expect(HEADLINES.has('starting')).toBe(false);
});

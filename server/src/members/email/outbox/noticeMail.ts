import assert from 'node:assert';
import { lotFactsSchema } from '@kwian/core/contract/notices/defineNotice';
import { formatLotName, formatLotNumber } from '@kwian/core/format/lotName';
import { formatBangkok } from '@kwian/core/format/time';
import type { Localized } from '@kwian/core/language';
import type { Mail } from '../../../platform/mail/mailer';
import type { SendableMail } from './dueMails';
import { HEADLINES } from './headlines';

const ORDER: Localized = { en: 'Order', th: 'คำสั่งซื้อ' };
const OPEN_APP: Localized = {
  en: 'Open Kwian for the details.',
  th: 'ดูรายละเอียดได้ในแอปเกวียน',
};
const OPEN_COOP_APP: Localized = {
  en: 'Open Kwian Co-op for the details.',
  th: 'ดูรายละเอียดได้ในแอปเกวียน สหกรณ์',
};
const OPT_OUT: Localized = {
  en: 'To stop these e-mails, turn off "Notices by e-mail" under Account.',
  th: 'หากไม่ต้องการรับอีเมลนี้ ปิด "แจ้งเตือนทางอีเมล" ได้ที่หน้าบัญชี',
};

type MailedNotice = Pick<
  SendableMail,
  'email' | 'role' | 'language' | 'type' | 'facts' | 'createdAt'
>;

/**
 * Says what happened, to which lot and order, and when. It states no price, quantity or
 * maximum: mail passes through other people's servers, and often lands in a shared inbox.
 */
export function composeNoticeMail(notice: MailedNotice): Mail {
  const { email, role, language, type, createdAt } = notice;
  const facts = JSON.parse(notice.facts) as { reference?: string };
  const lot = lotFactsSchema.safeParse(facts).data;
  const headline = HEADLINES.get(type)?.[language];
  assert(headline, `Notice type ${type} has no mail headline`);
  const summary = [
    headline,
    lot && formatLotName(lot, language),
    facts.reference && `${ORDER[language]} ${facts.reference}`,
    formatBangkok(createdAt, 'dateTime', language),
  ];
  return {
    to: email,
    subject: lot
      ? `${formatLotNumber(lot.lotNumber, language)}: ${headline}`
      : headline,
    text: [
      summary.filter(Boolean).join('\n'),
      (role === 'seller' ? OPEN_COOP_APP : OPEN_APP)[language],
      OPT_OUT[language],
    ].join('\n\n'),
  };
}

import { ROLES } from '@kwian/core/contract/common/route';
import {
  noticeSchema,
  type Notice,
} from '@kwian/core/contract/services/notifications';
import { LANGUAGES } from '@kwian/core/language';
import { wordNotice } from '../../src/presentation/notices/wordNotice';
import {
  createNotice,
  getCandidateValues,
  getFactSchemas,
} from '../support/createNotice';

const TYPES = noticeSchema.options.map(option => option.shape.type.value);

const createVariants = (type: Notice['type']) => [
  createNotice(type),
  ...getFactSchemas(type).flatMap(([name, schema]) =>
    getCandidateValues(schema)
      .filter(value => schema.safeParse(value).success)
      .map(value => createNotice(type, 'subject', { [name]: value })),
  ),
];

it.each(TYPES)('fills every placeholder of "%s" in both languages', type => {
  for (const language of LANGUAGES) {
    const texts = createVariants(type)
      .flatMap(notice => ROLES.map(role => wordNotice(notice, role, language)))
      .flatMap(({ title, body }) => [title, body]);
    for (const text of texts) {
      expect(text).not.toMatch(/\{\{|notices\.|undefined|\d{4}-\d\d/);
      expect(/[ก-ฮ]/.test(text)).toBe(language === 'th');
    }
  }
});

it('gives rubber in dry tonnes and per kilogram', () => {
  const latex = { commodity: 'rubber', weightBasis: 'dry', highBidTHB: 58_600 };
  const { body } = wordNotice(
    createNotice('outbid', 'subject', latex),
    'buyer',
    'en',
  );
  expect(body).toMatch(/rose to ฿58\.60\/dry kg.*20 dry t of your 30 dry t/);
});

it('names the lot and what a partly outbid buyer keeps', () => {
  expect(wordNotice(createNotice('outbid'), 'buyer', 'en').body).toBe(
    'Lot 101 · Hom Mali rice · Thung Kula Cooperative\n' +
      'The high bid rose to ฿16,000/t, leaving you 20 t of your 30 t.',
  );
});

it("omits the cooperative's name for its own staff", () => {
  expect(wordNotice(createNotice('disputed'), 'seller', 'en').body).toMatch(
    /^Lot 101 · Hom Mali rice\n/,
  );
});

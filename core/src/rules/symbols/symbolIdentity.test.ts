import { expect, it } from 'vitest';
import { definitionInput } from '../../contract/symbols/definitionInput';
import { suggestCode } from './symbolIdentity';

it.each([
  ['rice', 'milled', 'ไรซ์เบอร์รี่', 'ข้าวไรซ์เบอร์รี่', 'RICE-RB'],
  ['rice', 'paddy', 'ชั้น ๑', 'ข้าวหอมมะลิอินทรีย์', 'RICE-PADDY-HM-ORG-1'],
  ['rice', 'milled', 'กข43', 'ข้าวขาว กข43', 'RICE-RD43'],
  ['rice', 'paddy', 'Thung Kula Ronghai', 'ข้าวทุ่งกุลา', 'RICE-PADDY-THUNG-KULA'],
  ['other', 'fresh', 'คละ', 'หัวมันสำปะหลังสด', 'CROP-CASSAVA'],
  ['other', 'dried', 'A', 'ข้าวโพดเลี้ยงสัตว์', 'CROP-MAIZE-A'],
])(
  'suggests a telling code for %s, %s, of grade %s, named %s',
  (commodity, form, grade, th, code) => {
    const definition = definitionInput.parse({
      commodity,
      form,
      grade,
      name: { th },
      limits: [{ parameter: 'moisture', max: 14 }],
      packaging: [{ kind: 'bag', kg: 50 }],
      weightBasis: 'as_weighed',
      deliveryTerms: 'delivered',
    });
    expect(suggestCode(definition, () => false)).toBe(code);
  },
);

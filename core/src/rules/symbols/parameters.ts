import type { Localized } from '../../language';

interface Parameter {
  readonly name: Localized;
  /** One plain line for a reader who is new to the term. */
  readonly meaning: Localized;
  readonly unit: '%' | 'mm' | 'g' | '';
  /** The side that the trade usually limits. */
  readonly usualBound: 'min' | 'max' | 'range';
}

/** The quality parameters that the market knows by name. */
const PARAMETERS = {
  moisture: {
    name: { en: 'Moisture', th: 'ความชื้น' },
    meaning: {
      en: 'Water as a share of the weight. Drier goods keep longer.',
      th: 'สัดส่วนน้ำต่อน้ำหนัก ยิ่งแห้งยิ่งเก็บได้นาน',
    },
    unit: '%',
    usualBound: 'max',
  },
  purity: {
    name: { en: 'Purity', th: 'ความบริสุทธิ์' },
    meaning: {
      en: 'The share that is the named variety and no other.',
      th: 'สัดส่วนข้าวที่ตรงตามพันธุ์ ไม่มีพันธุ์อื่นปน',
    },
    unit: '%',
    usualBound: 'min',
  },
  whole_kernels: {
    name: { en: 'Whole kernels', th: 'ข้าวเต็มเมล็ด' },
    meaning: {
      en: 'Grains with no part broken off.',
      th: 'เมล็ดข้าวที่ไม่มีส่วนใดหัก',
    },
    unit: '%',
    usualBound: 'min',
  },
  brokens: {
    name: { en: 'Brokens', th: 'ข้าวหัก' },
    meaning: {
      en: 'Grains that broke in milling. Fewer is better.',
      th: 'เมล็ดที่หักระหว่างการสี ยิ่งน้อยยิ่งดี',
    },
    unit: '%',
    usualBound: 'max',
  },
  chalky: {
    name: { en: 'Chalky kernels', th: 'ข้าวท้องไข่' },
    meaning: {
      en: 'Grains with an opaque white patch, which break easily.',
      th: 'เมล็ดที่มีสีขาวขุ่นคล้ายชอล์ก หักง่าย',
    },
    unit: '%',
    usualBound: 'max',
  },
  yellow: {
    name: { en: 'Yellow kernels', th: 'เมล็ดเหลือง' },
    meaning: {
      en: 'Grains discoloured by heat or damp.',
      th: 'เมล็ดที่เปลี่ยนสีเพราะความร้อนหรือความชื้น',
    },
    unit: '%',
    usualBound: 'max',
  },
  grain_length: {
    name: { en: 'Grain length', th: 'ความยาวเมล็ด' },
    meaning: {
      en: 'The average length of a whole grain.',
      th: 'ความยาวเฉลี่ยของข้าวเต็มเมล็ด',
    },
    unit: 'mm',
    usualBound: 'min',
  },
  foreign_matter: {
    name: { en: 'Foreign matter', th: 'สิ่งเจือปน' },
    meaning: {
      en: 'Straw, soil and anything else that is not the crop.',
      th: 'ฟาง ดิน และสิ่งอื่นที่ไม่ใช่ตัวสินค้า',
    },
    unit: '%',
    usualBound: 'max',
  },
  drc: {
    name: { en: 'DRC', th: 'เนื้อยางแห้ง (DRC)' },
    meaning: {
      en: 'Dry rubber content: the share of the weight that is rubber once dried.',
      th: 'สัดส่วนน้ำหนักที่เหลือเป็นเนื้อยางเมื่อทำให้แห้ง',
    },
    unit: '%',
    usualBound: 'min',
  },
  total_solids: {
    name: { en: 'Total solids', th: 'ของแข็งทั้งหมด' },
    meaning: {
      en: 'All that is left once the water is gone, rubber or not.',
      th: 'ทุกอย่างที่เหลือเมื่อน้ำระเหยหมด ทั้งที่เป็นยางและไม่ใช่ยาง',
    },
    unit: '%',
    usualBound: 'min',
  },
  ammonia: {
    name: { en: 'Ammonia', th: 'แอมโมเนีย' },
    meaning: {
      en: 'The preservative that keeps latex liquid.',
      th: 'สารรักษาสภาพที่กันไม่ให้น้ำยางจับตัว',
    },
    unit: '%',
    usualBound: 'min',
  },
  dirt: {
    name: { en: 'Dirt', th: 'สิ่งสกปรก' },
    meaning: {
      en: 'Bark, sand and soil left on a sieve when the rubber is dissolved.',
      th: 'เปลือกไม้ ทราย และดินที่ค้างบนตะแกรงเมื่อละลายยาง',
    },
    unit: '%',
    usualBound: 'max',
  },
  ash: {
    name: { en: 'Ash', th: 'เถ้า' },
    meaning: {
      en: 'Minerals left after burning a sample. Much ash points to fillers.',
      th: 'แร่ธาตุที่เหลือหลังเผาตัวอย่าง ถ้าสูงแสดงว่ามีสารปลอมปน',
    },
    unit: '%',
    usualBound: 'max',
  },
  nitrogen: {
    name: { en: 'Nitrogen', th: 'ไนโตรเจน' },
    meaning: {
      en: 'Shows how much protein is left in the rubber.',
      th: 'บอกปริมาณโปรตีนที่เหลืออยู่ในยาง',
    },
    unit: '%',
    usualBound: 'max',
  },
  volatile_matter: {
    name: { en: 'Volatile matter', th: 'สิ่งระเหย' },
    meaning: {
      en: 'Weight lost on heating, mostly water.',
      th: 'น้ำหนักที่หายไปเมื่ออบ ส่วนใหญ่เป็นความชื้น',
    },
    unit: '%',
    usualBound: 'max',
  },
  pri: {
    name: { en: 'PRI', th: 'ดัชนีความอ่อนตัว (PRI)' },
    meaning: {
      en: 'Plasticity retention index: how well the rubber resists heat and ageing.',
      th: 'ความทนของยางต่อความร้อนและการเสื่อมสภาพ ยิ่งสูงยิ่งดี',
    },
    unit: '',
    usualBound: 'min',
  },
  po: {
    name: { en: 'Po', th: 'ความอ่อนตัวเริ่มแรก (Po)' },
    meaning: {
      en: 'Initial plasticity: how firm the raw rubber is. Higher is firmer.',
      th: 'ความแข็งของยางดิบก่อนอบทดสอบ ยิ่งสูงยางยิ่งแข็ง',
    },
    unit: '',
    usualBound: 'min',
  },
  blemished_bales: {
    name: { en: 'Blemished bales', th: 'ก้อนที่มีตำหนิ' },
    meaning: {
      en: 'Sampled bales with slight rust or dry mould.',
      th: 'ก้อนยางที่สุ่มตรวจแล้วพบราสนิมหรือราแห้งเล็กน้อย',
    },
    unit: '%',
    usualBound: 'max',
  },
  thickness: {
    name: { en: 'Thickness', th: 'ความหนา' },
    meaning: {
      en: 'The thickness of a sheet. Thin sheets dry evenly.',
      th: 'ความหนาของแผ่นยาง แผ่นบางจะแห้งสม่ำเสมอ',
    },
    unit: 'mm',
    usualBound: 'max',
  },
  sheet_weight: {
    name: { en: 'Sheet weight', th: 'น้ำหนักต่อแผ่น' },
    meaning: { en: 'The weight of one sheet.', th: 'น้ำหนักของยางหนึ่งแผ่น' },
    unit: 'g',
    usualBound: 'range',
  },
} as const satisfies Record<string, Parameter>;

export type ParameterKey = keyof typeof PARAMETERS;

const BY_KEY = new Map<string, Parameter>(Object.entries(PARAMETERS));

/** Undefined for a parameter that a cooperative named itself. */
export const knownParameter = (parameter: string): Parameter | undefined =>
  BY_KEY.get(parameter);

export const tellsWaterContent = ({
  parameter,
}: {
  parameter: string;
}): boolean => parameter === 'moisture' || parameter === 'drc';

export const parameterName = (parameter: string): Localized =>
  knownParameter(parameter)?.name ?? { en: parameter, th: parameter };

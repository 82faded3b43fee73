import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import type { CooperativeKey } from './cast';
import type { Goods } from './drawings';

/** What a cooperative usually has for sale under one symbol. */
export interface UsualLot extends Partial<SaleTerms> {
  cooperative: CooperativeKey;
  goods: Goods;
  volumeT: number;
  minPriceTHB: number;
  tickTHB: number;
  measured: Record<string, number>;
  note?: string;
}

export const LOTS = {
  'RICE-HM-A': {
    cooperative: 'rice',
    goods: 'milled',
    volumeT: 50,
    minPriceTHB: 30_500,
    tickTHB: 100,
    measured: {
      moisture: 13.2,
      purity: 94.5,
      brokens: 3.4,
      chalky: 2.1,
      grain_length: 7.2,
    },
    paymentDueDays: 7,
    note: 'Milled to order and packed in new 50 kg bags.',
  },
  'RUB-RSS-3': {
    cooperative: 'rubber',
    goods: 'smoked',
    volumeT: 40,
    minPriceTHB: 82_000,
    tickTHB: 50,
    measured: {},
    outbidRule: 'lowest',
    note: 'Smoked for four days and sorted sheet by sheet.',
  },
  'RICE-PADDY-WH': {
    cooperative: 'plains',
    goods: 'paddy',
    volumeT: 200,
    minPriceTHB: 6_300,
    tickTHB: 20,
    measured: { moisture: 14.8 },
  },
  'RUB-CUP': {
    cooperative: 'south',
    goods: 'lumps',
    volumeT: 25,
    minPriceTHB: 58_000,
    tickTHB: 50,
    measured: { drc: 62 },
    note: 'Drained for seven days on a concrete floor.',
  },
  'RICE-PADDY-HM': {
    cooperative: 'rice',
    goods: 'paddy',
    volumeT: 120,
    minPriceTHB: 14_700,
    tickTHB: 50,
    measured: { moisture: 14.5 },
    paymentDueDays: 0,
    deliveryRadiusKm: 150,
    moistureDeductionKgPerT: 15,
    note: 'Sun-dried, from 46 members’ fields.',
  },
  'RICE-GL-10': {
    cooperative: 'north',
    goods: 'milled',
    volumeT: 30,
    minPriceTHB: 23_000,
    tickTHB: 100,
    measured: { moisture: 13.5, whole_kernels: 61, brokens: 9.8 },
    note: 'ข้าวเหนียว กข6 สีใหม่ พร้อมส่ง',
  },
  'RUB-STR-20': {
    cooperative: 'south',
    goods: 'blocks',
    volumeT: 100,
    minPriceTHB: 66_000,
    tickTHB: 50,
    measured: {
      dirt: 0.09,
      volatile_matter: 0.45,
      ash: 0.52,
      nitrogen: 0.34,
      pri: 58,
      po: 36,
    },
  },
  'RICE-WH-B': {
    cooperative: 'plains',
    goods: 'milled',
    volumeT: 80,
    minPriceTHB: 12_600,
    tickTHB: 50,
    measured: { moisture: 13.4, whole_kernels: 64, brokens: 4.1 },
  },
  'RUB-USS': {
    cooperative: 'rubber',
    goods: 'unsmoked',
    volumeT: 15,
    minPriceTHB: 78_000,
    tickTHB: 50,
    measured: { moisture: 2.2, thickness: 2.8, sheet_weight: 1050 },
  },
  'RICE-PADDY-GL': {
    cooperative: 'north',
    goods: 'paddy',
    volumeT: 60,
    minPriceTHB: 11_200,
    tickTHB: 50,
    measured: { moisture: 15 },
  },
} satisfies Record<string, UsualLot>;

export type LotCode = keyof typeof LOTS;

export const LOT_CODES = Object.keys(LOTS) as LotCode[];

/** Every schedule runs in this one session, so that a day of history is a single round. */
export const MORNING_SESSION = { startTime: '10:00', durationMin: 60 };

export const DAILY_LOTS: readonly LotCode[] = ['RICE-HM-A', 'RUB-RSS-3'];

export const WEEKLY_LOTS = [
  { code: 'RICE-PADDY-HM', weekday: 2 },
  { code: 'RUB-STR-20', weekday: 4 },
] as const;

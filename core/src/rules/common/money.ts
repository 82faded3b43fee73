const KG_PER_TONNE = 1000;
const SATANG_PER_BAHT = 100;

export const tonnesToKg = (tonnes: number): number =>
  Math.round(tonnes * KG_PER_TONNE);

export const kgToTonnes = (kg: number): number => kg / KG_PER_TONNE;

export const bahtToSatang = (baht: number): number =>
  Math.round(baht * SATANG_PER_BAHT);

export const satangToBaht = (satang: number): number =>
  satang / SATANG_PER_BAHT;

/** Kilograms × baht per tonne counts tenths of a satang; halves round up. */
export const totalSatang = (qtyKg: number, priceTHB: number): number =>
  Math.floor((qtyKg * priceTHB + 5) / 10);

export const totalTHB = (qtyT: number, priceTHB: number): number =>
  satangToBaht(totalSatang(tonnesToKg(qtyT), priceTHB));

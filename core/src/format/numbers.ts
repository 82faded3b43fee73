const grouped = (fixed: string): string =>
  fixed.replace(/\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** "15,100" or "12.5": grouped, with only the decimals that the value has. */
export const formatNumber = (value: number, maxDecimals = 3): string =>
  grouped(String(Number(value.toFixed(maxDecimals))));

/** "฿15,100", with satang only where there are any: "฿756,192.98". */
export function formatBaht(baht: number): string {
  const amount = grouped(Math.abs(baht).toFixed(2)).replace(/\.00$/, '');
  return `${baht < 0 ? '-' : ''}฿${amount}`;
}

/** A price per tonne as rubber traders quote it: "฿61.25", or "฿61.255" when that is exact. */
export const formatBahtPerKg = (priceTHB: number): string =>
  `฿${grouped((priceTHB / 1000).toFixed(3)).replace(/0$/, '')}`;

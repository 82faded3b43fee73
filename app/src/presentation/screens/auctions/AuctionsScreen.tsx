export function AuctionsScreen(): null {
  return null;
}

export function LotsScreen(): null {
  return null;
}

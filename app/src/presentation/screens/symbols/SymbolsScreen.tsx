export function SymbolsScreen(): null {
  return null;
}

export function CoopHomeScreen(): null {
  return null;
}

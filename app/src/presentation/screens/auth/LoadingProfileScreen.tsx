export function LoadingProfileScreen(): null {
  return null;
}

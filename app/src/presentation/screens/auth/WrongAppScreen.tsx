export function WrongAppScreen(): null {
  return null;
}

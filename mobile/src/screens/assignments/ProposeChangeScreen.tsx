export function ProposeChangeScreen(): null {
  return null;
}

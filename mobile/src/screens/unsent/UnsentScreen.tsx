export function UnsentScreen(): null {
  return null;
}

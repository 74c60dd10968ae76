export function ChildFormScreen(): null {
  return null;
}

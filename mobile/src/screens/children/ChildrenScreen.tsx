export function ChildrenScreen(): null {
  return null;
}

export function ThreadsScreen(): null {
  return null;
}

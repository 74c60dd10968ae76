export function TrophiesScreen(): null {
  return null;
}

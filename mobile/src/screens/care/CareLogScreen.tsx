export function CareLogScreen(): null {
  return null;
}

export function TrophyMoment(): null {
  return null;
}

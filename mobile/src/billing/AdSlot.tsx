export function AdSlot(): null {
  return null;
}

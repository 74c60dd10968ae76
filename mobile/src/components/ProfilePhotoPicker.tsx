export function ProfilePhotoPicker(): null {
  return null;
}

export function PreferencesScreen(): null {
  return null;
}

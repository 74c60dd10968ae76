export function ownServerUrl(): string {
  return location.origin;
}

export function showAddress(path: string): void {
  history.replaceState(null, "", path);
}

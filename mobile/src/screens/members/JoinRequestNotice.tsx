export function JoinRequestNotice(): null {
  return null;
}

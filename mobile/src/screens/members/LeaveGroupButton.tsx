export function LeaveGroupButton(): null {
  return null;
}

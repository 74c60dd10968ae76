export function NotificationScreen(): null {
  return null;
}

export function NotificationRows(): null {
  return null;
}

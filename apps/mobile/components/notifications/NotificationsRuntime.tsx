export function NotificationsRuntime(): null {
  return null;
}

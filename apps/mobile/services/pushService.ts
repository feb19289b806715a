import type { Alert } from '@lanka/core/alerts/schema';
import type { Subscription } from '@lanka/core/alerts/subscription';

export interface PushService {
  /** The token is null where the phone checks for itself. */
  register(token: string | null, subscriptions: Subscription[]): Promise<void>;
  updateSubscriptions(list: Subscription[]): Promise<void>;
  unregister(): Promise<void>;
  /** Hands over the alerts that a refresh found. */
  receive(alerts: Alert[]): Promise<void>;
}

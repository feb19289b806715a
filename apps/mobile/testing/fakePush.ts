import type { Alert } from '@lanka/core/alerts/schema';
import { localPush } from '@/services/localPush';
import type { PushService } from '@/services/pushService';

/** The local service with a record of its calls, and a way to emit alerts without a refresh. */
export class FakePushService implements PushService {
  readonly calls: (keyof PushService)[] = [];

  register: PushService['register'] = (token, list) =>
    this.noted('register', localPush.register(token, list));
  updateSubscriptions: PushService['updateSubscriptions'] = (list) =>
    this.noted('updateSubscriptions', localPush.updateSubscriptions(list));
  unregister: PushService['unregister'] = () => this.noted('unregister', localPush.unregister());
  receive: PushService['receive'] = (alerts) => this.noted('receive', localPush.receive(alerts));

  emit(...alerts: Alert[]): Promise<void> {
    return localPush.receive(alerts);
  }

  private noted(call: keyof PushService, result: Promise<void>): Promise<void> {
    this.calls.push(call);
    return result;
  }
}

import type { Context, Feature } from '../context';
import type { AlertFeed, Delivery, Identify, Revision } from '../ports';

export interface Push extends Feature {
  delivery: Delivery;
  /** How many devices these revisions would tell. */
  countRecipients(revisions: Revision[]): Promise<number>;
}

export async function createPush(
  _context: Context,
  _uses: { identify: Identify; feed(): AlertFeed },
): Promise<Push> {
  return {
    delivery: { alertsRevised: async () => {}, noticeUnread: async () => {} },
    countRecipients: async () => 0,
  };
}

import websocket from '@fastify/websocket';
import { SECOND } from '@lanka/core/time';
import type { Context, Feature } from '../context';
import type { AlertFeed } from '../ports';

const MOST_CONNECTIONS = 50_000;
/** Keeps carriers from dropping an idle connection, and finds the phones that have gone. */
const PING_EVERY = 45 * SECOND;
const TRY_AGAIN_LATER = 1013;

/** `/live` tells open apps which alerts have changed: `{"ids": […]}`, empty for an unread notice. */
export function createLive(context: Context, feed: AlertFeed): Feature {
  return {
    async routes(api) {
      await api.register(websocket, { options: { maxPayload: 128 } });
      const { clients } = api.websocketServer;
      api.get(
        '/live',
        { websocket: true, config: { rateLimit: false }, schema: { hide: true } },
        (socket) => {
          if (clients.size > MOST_CONNECTIONS) socket.close(TRY_AGAIN_LATER);
        },
      );

      function tell(ids: string[]): void {
        const message = JSON.stringify({ ids });
        for (const socket of clients) socket.send(message);
      }
      feed.onChange((alerts) => tell(alerts.map(({ id }) => id)));
      context.changes.on('unread', () => context.changes.catchUp('sources').then(() => tell([])));
      const timer = setInterval(() => clients.forEach((socket) => socket.ping()), PING_EVERY);
      context.onClose(() => clearInterval(timer));
    },
  };
}

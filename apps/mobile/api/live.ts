import { MINUTE, SECOND } from '@lanka/core/time';
import { API_URL } from './client';

/**
 * Holds the live channel open, and calls back on each message and each connection, since changes
 * may have been missed. Waits are jittered, so that phones do not all return at once.
 */
export function followLive(onChange: () => void): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect(): void {
    socket = new WebSocket(`${API_URL.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onmessage = onChange;
    socket.onopen = () => {
      failures = 0;
      onChange();
    };
    socket.onclose = () => {
      const longest = Math.min(2 * SECOND * 2 ** failures++, MINUTE);
      timer = setTimeout(connect, longest * (0.5 + Math.random() / 2));
    };
  }

  connect();
  return () => {
    clearTimeout(timer);
    socket.onclose = null;
    socket.close();
  };
}

import { SECOND } from '@lanka/core/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The clock, read again at each interval and whenever the app comes forward. */
export function useNow(interval = 15 * SECOND): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, interval);
    const returning = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [interval]);
  return now;
}

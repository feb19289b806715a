import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

function open(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

/** Opens a web address in the browser. Addresses come from outside, so other schemes are refused. */
export async function openLink(url: string): Promise<boolean> {
  if (!/^https?:\/\//i.test(url)) return false;
  if (Platform.OS !== 'web') return open(url);
  // expo-linking would replace the app's own page.
  window.open(url, '_blank', 'noopener,noreferrer');
  return true;
}

/** Opens the dialler with the number filled in. False on a device that cannot call. */
export function dial(number: string): Promise<boolean> {
  return open(`tel:${number.replace(/[^\d+]/g, '')}`);
}

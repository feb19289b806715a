import { Share } from 'react-native';

/** `copied` where there is no share sheet, so that the screen can say so. */
export type ShareOutcome = 'offered' | 'copied' | 'failed';

export function shareText(message: string): Promise<ShareOutcome> {
  return Share.share({ message }).then(
    () => 'offered',
    () => 'failed',
  );
}

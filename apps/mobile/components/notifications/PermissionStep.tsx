import { useEffect } from 'react';

export function PermissionStep({ onDone }: { onDone: () => void }): null {
  useEffect(onDone, [onDone]);
  return null;
}

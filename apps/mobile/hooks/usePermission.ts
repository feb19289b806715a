import { useQuery } from '@tanstack/react-query';
import { notifier } from '@/services/notifier';
import type { Permission } from '@/services/notifier.types';
import { useLanguage } from './useLanguage';

/** The notification permission, read again whenever the app comes forward. */
export function usePermission(): { permission: Permission | undefined; ask(): Promise<void> } {
  const language = useLanguage();
  const { data, refetch } = useQuery({ queryKey: ['permission'], queryFn: notifier.permission });
  return {
    permission: data,
    ask: async () => void (await notifier.ask(language).finally(refetch)),
  };
}

import type { Language } from '@lanka/core/locales/language';
import { useAppSelector } from '@/redux/hooks';
import { selectLanguage } from '@/redux/profileSlice';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

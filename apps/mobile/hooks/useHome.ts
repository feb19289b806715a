import type { Home } from '@lanka/core/alerts/wording';
import { useMemo } from 'react';
import { useAppSelector } from '@/redux/hooks';
import { selectHomeDistrict, selectHomeDivision } from '@/redux/profileSlice';

export function useHome(): Home {
  const district = useAppSelector(selectHomeDistrict);
  const division = useAppSelector(selectHomeDivision);
  return useMemo(() => ({ district, division }), [district, division]);
}

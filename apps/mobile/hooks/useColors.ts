import { useColorScheme } from 'react-native';
import { PALETTE, type Colors } from '@/constants/theme';

/** The palette, for what takes no class: SVG, gradients and native controls. */
export function useColors(): Colors {
  return PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

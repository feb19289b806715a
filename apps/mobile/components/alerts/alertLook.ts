import type { Category, Severity } from '@lanka/core/alerts/schema';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  flood: 'water',
  landslide: 'triangle',
  reservoir_spill: 'layers',
  severe_weather: 'thunderstorm',
  curfew: 'hand-left',
};

export interface SeverityLook {
  solid: ColorName;
  onSolid: ColorName;
  soft: ColorName;
  /** Text on the soft ground or on a card. */
  ink: ColorName;
  icon: IconName;
}

/** An alert that has ended loses its colour. */
export const SEVERITY_LOOKS: Record<Severity | 'ended', SeverityLook> = {
  emergency: {
    solid: 'emergency',
    onSolid: 'onColor',
    soft: 'emergencySoft',
    ink: 'emergencyInk',
    icon: 'warning',
  },
  warning: {
    solid: 'warning',
    onSolid: 'onColor',
    soft: 'warningSoft',
    ink: 'warningInk',
    icon: 'alert-circle',
  },
  advisory: {
    solid: 'advisory',
    onSolid: 'onAdvisory',
    soft: 'advisorySoft',
    ink: 'advisoryInk',
    icon: 'information-circle',
  },
  ended: { solid: 'muted', onSolid: 'surface', soft: 'fill', ink: 'muted', icon: 'time' },
};

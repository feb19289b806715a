import { adviceText } from '../locales/alertAdvice';
import type { Language } from '../locales/language';
import type { Alert, Hazard, Severity } from './schema';

type Step = Parameters<ReturnType<typeof adviceText>>[0];
type Steps = Record<Severity, Step[]>;

function steps(advisory: Step[], warning = advisory, emergency = warning): Steps {
  return { advisory, warning, emergency };
}

const FLOOD = steps(
  ['watchWater', 'avoidFloodwater'],
  ['readyToLeaveLowGround', 'packBag', 'avoidFloodwater'],
  ['leaveLowGround', 'helpOthers', 'powerOff', 'avoidFloodwater'],
);

const STORM = steps(
  ['followUpdates', 'secureThings', 'stayAshore'],
  ['secureThings', 'packBag', 'watchForFloods', 'stayAshore'],
  ['avoidTravel', 'watchForFloods', 'avoidTrees', 'stayAshore'],
);

const ADVICE: Record<Hazard, Steps> = {
  landslide: steps(
    ['watchSlopes', 'leaveAtSigns'],
    ['readyToLeaveSlopes', 'packBag', 'watchSlopes', 'leaveAtSigns'],
    ['leaveSlopes', 'helpOthers', 'avoidHillRoads', 'stayAway'],
  ),
  flood: FLOOD,
  river_level: FLOOD,
  flood_outlook: steps(['watchWater', 'packBag', 'followUpdates']),
  spill: steps(
    ['avoidRiver', 'watchWater'],
    ['readyToLeaveLowGround', 'avoidRiver', 'avoidFloodwater'],
    ['leaveLowGround', 'avoidRiver', 'avoidFloodwater'],
  ),
  heavy_rain: steps(
    ['watchForFloods', 'avoidFloodwater'],
    ['watchForFloods', 'avoidFloodwater', 'avoidHillRoads', 'packBag'],
  ),
  lightning: steps(['goIndoors', 'avoidOpenGround', 'unplug']),
  strong_wind: steps(
    ['avoidTrees', 'secureThings'],
    ['avoidTrees', 'secureThings', 'stayAshore'],
    ['avoidTravel', 'avoidTrees', 'stayAshore'],
  ),
  heat: steps(['drinkWater', 'avoidExertion', 'checkOnOthers']),
  low_pressure: STORM,
  cyclone: STORM,
  tsunami: steps(['leaveCoast', 'moreWaves', 'stayAway']),
  weather: steps(
    ['followUpdates'],
    ['followUpdates', 'avoidTrees'],
    ['avoidTravel', 'followUpdates'],
  ),
  curfew: steps(['stayHome', 'askPolice']),
};

/** What to do for this hazard at this level, the most urgent step first. */
export function alertAdvice(
  { hazard, severity }: Pick<Alert, 'hazard' | 'severity'>,
  language: Language,
): string[] {
  return ADVICE[hazard][severity].map((step) => adviceText(language)(step));
}

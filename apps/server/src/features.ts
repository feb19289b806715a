import { createAlerts, type Alerts } from './alerts/feature';
import type { Context, Feature } from './context';
import { createDesk } from './desk/feature';
import { createLive } from './push/live';
import { gaugeSources } from './sources/gauges/sources';
import { readDocument } from './sources/notices/read';
import { noticeSources } from './sources/notices/sources';
import { reservoirSources } from './sources/reservoirs/sources';

/** Makes every feature and joins them. This is the only place where they meet. */
export function createFeatures(context: Context): { features: Feature[]; alerts: Alerts } {
  const alerts = createAlerts(context, readDocument);
  const { intake, editor, feed } = alerts;
  const sources = [
    ...noticeSources(context, intake),
    ...gaugeSources(context, intake),
    ...reservoirSources(intake),
  ];
  return {
    alerts,
    features: [
      { ...alerts, sources },
      createLive(context, feed),
      createDesk(context, editor, feed),
    ],
  };
}

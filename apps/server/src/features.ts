import { createAccounts } from './accounts/feature';
import { createAlerts, type Alerts } from './alerts/feature';
import type { Context, Feature } from './context';
import { createCricket } from './cricket/feature';
import { createDesk } from './desk/feature';
import { createFeeds } from './feeds/feature';
import { createPush } from './push/feature';
import { createRates } from './rates/feature';
import { gaugeSources } from './sources/gauges/sources';
import { readDocument } from './sources/notices/read';
import { noticeSources } from './sources/notices/sources';
import { reservoirSources } from './sources/reservoirs/sources';
import { createWeather } from './weather/feature';

/** Makes every feature and joins them. This is the only place where they meet. */
export async function createFeatures(
  context: Context,
): Promise<{ features: Feature[]; alerts: Alerts }> {
  const accounts = await createAccounts(context);
  const push = await createPush(context, { identify: accounts.identify, feed: () => alerts.feed });
  const alerts: Alerts = createAlerts(context, push.delivery, readDocument);
  const sources = [noticeSources, gaugeSources, reservoirSources].flatMap((make) =>
    make(context, alerts.intake),
  );

  const features: Feature[] = [
    { ...alerts, sources },
    push,
    accounts,
    await createWeather(context),
    await createRates(context),
    await createFeeds(context),
    await createCricket(context),
  ];
  const desk = createDesk(context, {
    editor: alerts.editor,
    feed: alerts.feed,
    countRecipients: push.countRecipients,
    features,
  });
  return { features: [...features, desk], alerts };
}

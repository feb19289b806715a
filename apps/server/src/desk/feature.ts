import type { Context, Feature } from '../context';
import type { AlertEditor, AlertFeed, Revision } from '../ports';

interface Uses {
  editor: AlertEditor;
  feed: AlertFeed;
  countRecipients(revisions: Revision[]): Promise<number>;
  /** The features whose `deskRoutes` it mounts. */
  features: Feature[];
}

export function createDesk(_context: Context, _uses: Uses): Feature {
  return {};
}

import type { DistrictId } from '../places/districts';
import type { Alert } from './schema';

/** What a publisher says of one hazard in one place, before the lifecycle gives it an id. */
export interface Draft extends Omit<
  Alert,
  'id' | 'title' | 'status' | 'revision' | 'raisedIn' | 'continues' | 'drill'
> {
  /**
   * What later statements must name to change this alert: `landslide:<district>`, `flood:<basin>`,
   * `flood:outlook`, `gauge:<station>`, `spill:<reservoir>` or `weather:<hazard>`.
   */
  subject: string;
  /** The river basin whose withdrawal also ends this alert. */
  basin?: string;
  /** A numbered follow-up keeps the id of the run before it, however late it comes. */
  followUp?: boolean;
  /** No place was printed, so the places of the notice that it extends win over `districts`. */
  placesInferred?: boolean;
  /** Given only where it cannot be built from the hazard, as at the desk. */
  title?: Alert['title'];
}

/** Cancels the alerts that were issued up to `at` and that match every field given. */
export interface Lifting {
  at: string;
  /** A reading never ends what a notice raised. */
  basis: Alert['basis'];
  /** A whole subject, or a kind of subject with its colon, such as `landslide:`. */
  subject?: string;
  basin?: string;
  /** Lifts these districts only, and leaves the alert standing in its others. */
  districts?: DistrictId[];
}

/**
 * All that one document says. Drafts apply first, and a lifting spares them: a landslide message
 * is its districts plus the lifting of `landslide:`.
 */
export interface Statement {
  drafts: Draft[];
  liftings: Lifting[];
}

/** What a reader makes of one document. */
export type Verdict =
  | ({ kind: 'alert' | 'withdrawal' } & Statement)
  | { kind: 'not an alert' }
  | { kind: 'unreadable'; reason: string; tsunami?: boolean };

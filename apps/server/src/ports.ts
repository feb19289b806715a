// The types through which features use each other. `features.ts` joins them.
import type { Alert } from '@lanka/core/alerts/schema';
import type { Draft, Statement, Verdict } from '@lanka/core/alerts/statement';

export interface Revision {
  alert: Alert;
  /** The revision before it. It may have ended, or have been first read after its end. */
  previous: Alert | null;
}

export interface Origin {
  url: string;
  /** When the publisher put it up, where the address or the listing says. */
  postedAt: number | null;
}

export interface FetchedDocument extends Origin {
  source: string;
  bytes: Uint8Array;
}

export type DocumentReader = (document: FetchedDocument) => Promise<Verdict>;

/** Where the alert sources hand in what they fetch. */
export interface Intake {
  /** Those of the addresses whose documents are kept already. */
  known(urls: string[]): Promise<Set<string>>;
  /** Keeps a document and applies what it says, in one transaction. */
  accept(document: FetchedDocument, verdict: Verdict): Promise<void>;
  /** Applies what readings say. */
  apply(source: string, statement: Statement): Promise<void>;
}

/** What the desk can do with alerts. */
export interface AlertEditor {
  /** Starts an alert, and ends the one that it replaces. */
  enter(draft: Omit<Draft, 'subject'>, replaces?: string): Promise<Revision[]>;
  cancel(id: string): Promise<Revision[]>;
  /** Takes down the banner of an unread notice. */
  dismissNotice(id: string): Promise<void>;
  /** Runs today's readers over the documents kept since then, oldest first. */
  readAgain(since: number): Promise<{ url: string; kind: Verdict['kind'] }[]>;
}

export interface AlertFeed {
  /** The latest revision from the database, or null. */
  find(id: string): Promise<Alert | null>;
  /** Calls back with the alerts that changed, once this process's `/alerts` shows them. */
  onChange(listener: (alerts: Alert[]) => void): void;
}

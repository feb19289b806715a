import type { DocumentReader } from '../../ports';

export const readDocument: DocumentReader = async () => ({ kind: 'not an alert' });

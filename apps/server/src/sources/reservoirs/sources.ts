import { HOUR, MINUTE } from '@lanka/core/time';
import type { Intake } from '../../ports';
import type { Source } from '../source';
import { readSheet } from './sheet';

const ID = 'irrigation-reservoirs';

export function reservoirSources(intake: Intake): Source[] {
  return [
    {
      id: ID,
      name: 'Irrigation Department reservoir sheet',
      topic: 'alerts',
      categories: ['reservoir_spill'],
      setting: 'RESERVOIRS_URL',
      defaultAddress:
        'https://docs.google.com/spreadsheets/d/e/2PACX-1vTcSGhi9RESl7CMCl1TQnrKe07Gx5Q696YiSB9jneIHqIP9lifpqSErgI3D5k9KtQXSdW5JpycIIr5e/pub?gid=1238978530&single=true&output=csv',
      otherHosts: ['.googleusercontent.com'],
      everyMs: 30 * MINUTE,
      staleAfterMs: 6 * HOUR,
      async poll(poll) {
        const sheet = await poll.fetchIfChanged(poll.address);
        if (!sheet) return;
        const { drafts, liftings } = readSheet(String(sheet.bytes), poll.address);
        // Only reservoirs that were spilling are lifted, or every poll would store seventy liftings.
        const spilling = (poll.memo ?? []) as string[];
        await intake.apply(ID, {
          drafts,
          liftings: liftings.filter(({ subject = '' }) => spilling.includes(subject)),
        });
        const still = spilling.filter(
          (subject) => !liftings.some((lifting) => lifting.subject === subject),
        );
        poll.memo = [...new Set([...still, ...drafts.map((draft) => draft.subject)])];
      },
    },
  ];
}

import { alertDetailSchema, alertSchema, categorySchema } from '@lanka/core/alerts/schema';
import { typedDistrictSchema } from '@lanka/core/places/districts';
import { z } from 'zod';
import type { Snapshot } from '../db/snapshot';
import { Refusal } from '../errors';
import { PUBLIC_READ, type Api } from '../http/api';
import { optionalQuery } from '../http/query';
import type { Board } from './board';

const listQuery = z.object({
  district: optionalQuery(typedDistrictSchema),
  category: optionalQuery(
    z
      .string()
      .toLowerCase()
      .overwrite((text) => text.replace(/[\s-]+/g, '_'))
      .pipe(categorySchema),
  ),
  past: optionalQuery(z.stringbool()),
});

export function alertRoutes(api: Api, board: Snapshot<Board>, now: () => number): void {
  api.shortcuts.set('/alerts', () => board.value.list({}, now()));
  api.get(
    '/alerts',
    {
      config: PUBLIC_READ,
      schema: {
        summary:
          'Live alerts and those that ended in the last 6 hours; with past, the last 30 days',
        querystring: listQuery,
        response: { 200: z.array(alertSchema) },
      },
    },
    (request, reply) => board.value.list(request.query, now()).send(request, reply),
  );

  api.get(
    '/alerts/:id',
    {
      config: PUBLIC_READ,
      schema: { params: z.object({ id: z.string() }), response: { 200: alertDetailSchema } },
    },
    (request, reply) => {
      const ready = board.value.detail(request.params.id, now());
      if (!ready)
        throw new Refusal(404, 'no_such_alert', 'No alert of the last 30 days has that id');
      ready.send(request, reply);
    },
  );
}

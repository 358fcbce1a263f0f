import type { Feature } from '../feature';

import * as calls from '@cordon/contract/incidents/calls';

import { action, route } from '../http/route';
import { readUpload } from '../photos/readUpload';
import { replyWithPhoto } from '../photos/storedPhotos';
import { found } from '../Refusal';
import { addIncidentPhoto, fileIncident } from './fileIncident';
import { listIncidents, readIncident } from './readIncidents';

export const incidents: Feature = {
  routes: [
    action(calls.fileIncident, (change, { body, member, params }) =>
      fileIncident(change, member, params.id, body),
    ),
    route(calls.addIncidentPhoto, async ({ params, request, transact }) => {
      const { fields, photo } = await readUpload(request, calls.addIncidentPhoto);
      await transact((change) => addIncidentPhoto(change, params.id, fields.id, photo));
      return {};
    }),
    route(calls.listIncidents, ({ db, member, params, query }) =>
      listIncidents(db, member, params.id, query),
    ),
    route(calls.getIncident, ({ db, member, params }) => readIncident(db, member, params.id)),
    route(calls.getIncidentPhoto, async ({ db, member, params, reply }) => {
      const { incidentId, photoId } = found(
        await db
          .selectFrom('incidentPhotos')
          .selectAll()
          .where('id', '=', params.id)
          .executeTakeFirst(),
      );
      await readIncident(db, member, incidentId);
      return replyWithPhoto(db, reply, photoId);
    }),
  ],
};

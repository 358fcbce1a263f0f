import type { Feature } from '../feature';

import * as calls from '@cordon/contract/credentials/calls';

import { route } from '../http/route';
import { readUpload } from '../photos/readUpload';
import { replyWithPhoto } from '../photos/storedPhotos';
import { credentialsOf, presentCredential } from './credentialsOf';
import { monitorCredentials } from './monitorCredentials';
import { submitCredential } from './submitCredential';

export const credentials: Feature = {
  routes: [
    route(calls.submitCredential, async ({ member, request, transact }) => {
      const { fields, photo } = await readUpload(request, calls.submitCredential);
      return presentCredential(
        await transact((change) => submitCredential(change, member.id, fields, photo)),
      );
    }),
    route(calls.getDocument, async ({ db, member, params, reply }) => {
      const own = await credentialsOf(db, member.id);
      return replyWithPhoto(db, reply, own.find(({ id }) => id === params.id)?.photoId);
    }),
  ],
  sweeps: [monitorCredentials],
};

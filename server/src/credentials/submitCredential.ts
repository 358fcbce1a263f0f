import type { CredentialFields } from '@cordon/contract/credentials/calls';
import type { Change } from '../database/change';
import type { PreparedPhoto } from '../photos/preparePhoto';
import type { CredentialRow } from './tables';

import { lapseOf } from '@cordon/contract/credentials/expiry';

import { lockUnsuspendedMember } from '../accounts/members';
import { storePhoto } from '../photos/storedPhotos';
import { invalidField, Refusal } from '../Refusal';
import { lockPlacesOf } from '../staffing/recheckPlaces';
import { recordCredential } from './changeCredential';

const MAX_AWAITING_REVIEW = 30;

export async function submitCredential(
  change: Change,
  memberId: string,
  fields: CredentialFields,
  photo: PreparedPhoto,
): Promise<CredentialRow> {
  const holder = await lockUnsuspendedMember(change, memberId);
  if (holder.role !== 'contractor') {
    throw new Refusal('forbidden', 'Only contractors hold credentials.');
  }
  const lapsesAt = lapseOf(fields.expiresAt, holder.timeZone);
  if (lapsesAt <= change.now) {
    throw invalidField('expiresAt', 'This date has passed. Add a credential that is still valid.');
  }
  const details = {
    ...fields,
    jurisdiction: fields.jurisdiction || null,
    otherLabel: (fields.type === 'other' && fields.otherLabel) || null,
  };

  const waiting = await change.db
    .selectFrom('credentials')
    .innerJoin('photos', 'photos.id', 'credentials.photoId')
    .selectAll('credentials')
    .select((row) => row.and({ ...details, digest: photo.digest }).as('isSame'))
    .where((where) => where.and({ memberId, status: 'submitted' }))
    .execute();
  // Sent again because the first answer was lost.
  const repeated = waiting.find(({ isSame }) => isSame);
  if (repeated) {
    return repeated;
  }
  if (waiting.length >= MAX_AWAITING_REVIEW) {
    throw new Refusal(
      'invalid',
      `At most ${MAX_AWAITING_REVIEW} credentials can wait for review at once.`,
    );
  }

  const photoId = await storePhoto(change, memberId, photo);
  const credential = await change.db
    .insertInto('credentials')
    .values({ ...details, createdAt: change.now, lapsesAt, memberId, photoId, status: 'submitted' })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordCredential(
    change,
    { credential, held: await lockPlacesOf(change, memberId), holder },
    'submitted',
  );
  return credential;
}

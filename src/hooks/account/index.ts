import type { CredentialFields } from '@cordon/contract/credentials/calls';
import type { Photo } from '@/device/photos';
import type { Read } from '../useRead';
import type { Write, WriteOf } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/account';
import { ownItems } from '@/store/outbox';

import { useRead } from '../useRead';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

export function useOnboard(): WriteOf<typeof service.onboard> {
  return useWrite(service.onboard, { inlineErrors: true, refresh: [keys.account()] });
}

export function useEditProfile(): WriteOf<typeof service.editProfile> {
  return useWrite(service.editProfile, {
    done: 'Profile saved.',
    inlineErrors: true,
    refresh: [keys.account()],
  });
}

export function useDeletionCheck(): Read<{ obstacles: string[] }> {
  return useRead(keys.work('deletion'), service.checkDeletion);
}

export function useDeleteAccount(): Write<void> {
  const { outbox, session, store } = useRuntime();
  return useWrite(async (http) => {
    const unsent = ownItems(store.getState());
    await service.deleteAccount(http);
    unsent.forEach(({ id }) => outbox.discard(id));
    await session.end();
  });
}

export function useSubmitCredential(
  onProgress: (fraction: number) => void,
): Write<unknown, { document: Photo } & CredentialFields> {
  return useWrite(
    (http, { document: photo, ...fields }): Promise<unknown> =>
      service.submitCredential(http, fields, { onProgress, photo }),
    { done: 'Sent for review.', inlineErrors: true, refresh: [keys.account()] },
  );
}

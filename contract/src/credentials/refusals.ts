import type { RefusalTable } from '../refusalTable';

export const credentialRefusals = {
  photo_too_large: [413, 'This photo is over the limit of 25 MB.'],
  unreadable_photo: [415, 'This file is not a photo that we can read. Send a JPEG or PNG.'],
} as const satisfies RefusalTable;

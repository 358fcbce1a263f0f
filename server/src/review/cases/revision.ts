import { z } from 'zod';

import { Refusal } from '../../Refusal';

/** Each form carries the revision that its page showed, so nobody decides on an older view. */
export const withRevision = z.object({ revision: z.string() });

export function requireRevision(form: z.output<typeof withRevision>, current: number): void {
  if (form.revision !== String(current)) {
    throw new Refusal('already_decided');
  }
}

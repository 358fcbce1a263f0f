import { toInstant } from '@cordon/contract/time';

import { serve } from './serve';

// Hand in your `processor` and `push` adapters here.
await serve({ clock: { now: () => toInstant(Date.now()) } });

import { z } from 'zod';

import { defineCall } from './call';

export const getHealth = defineCall({
  summary: 'Answers 200 while the server can reach its database',
  method: 'GET',
  path: '/health',
  access: 'anyone',
  response: z.object({ status: z.literal('ok') }),
});

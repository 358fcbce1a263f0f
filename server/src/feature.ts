import type { FastifyInstance } from 'fastify';
import type { Sweep } from './background/sweep';
import type { Task } from './background/task';
import type { Context } from './context';
import type { Route } from './http/route';

/** What one area of the product adds to the server. */
export interface Feature {
  /** Anything served besides the JSON calls, in a Fastify scope of its own. */
  pages?(scope: FastifyInstance, context: Context): Promise<void>;
  routes?: Route[];
  sweeps?: Sweep[];
  tasks?: Task<never>[];
}

import type { Context } from '../context';

/** Acts on whatever is due at the clock's time, and resolves to how many things it settled. */
export interface Sweep {
  /** Milliseconds between passes. A second, when left out. */
  every?: number;
  name: string;
  run(context: Context): Promise<number>;
}

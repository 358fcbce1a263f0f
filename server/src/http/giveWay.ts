// An alert needs a few turns of the event loop, and each lasts as long as the other work in it.
const TURN_MILLISECONDS = 2;
const MAX_STEPS_A_TURN = 64;

const waiting: { resume(): void; since: number }[] = [];
let steps = 0;
let turnEnds: number | undefined;

/** Waits, in order, for a turn of the event loop that has time left. Alerts never call it. */
export function giveWay(): Promise<void> {
  if (steps < MAX_STEPS_A_TURN) {
    steps += 1;
    setImmediate(step);
  }
  return new Promise((resume) => waiting.push({ resume, since: performance.now() }));
}

/** How far behind the work that gives way is, in milliseconds. */
export function backlog(): number {
  return waiting[0] ? performance.now() - waiting[0].since : 0;
}

// What one step resumes runs before the next step does, so the clock counts it.
function step(): void {
  if (turnEnds === undefined) {
    turnEnds = performance.now() + TURN_MILLISECONDS;
    setImmediate(() => (turnEnds = undefined));
  }
  if (performance.now() < turnEnds) {
    waiting.shift()?.resume();
  }
  if (waiting.length >= steps) {
    setImmediate(step);
  } else {
    steps -= 1;
  }
}

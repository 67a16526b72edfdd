import { subtractMilliseconds } from '../../apps/api/src/lib/time';
import type { ServerContext } from '../../apps/api/src/types/context';

/** One action of a demo user, taken `ageMs` before the seed runs. */
export type SeedStep = { ageMs: number; run: (context: ServerContext) => Promise<unknown> };

/** Returns a context whose clock is `ageMs` behind. */
export function backdateContext(context: ServerContext, ageMs: number): ServerContext {
  return { ...context, clock: { getDate: () => subtractMilliseconds(context.clock.getDate(), ageMs) } };
}

/** Runs the oldest step first, because posts, files and activities are listed in id order. */
export async function runSeedSteps(context: ServerContext, steps: SeedStep[]): Promise<void> {
  for (const { ageMs, run } of steps.toSorted((first, second) => second.ageMs - first.ageMs)) {
    await run(backdateContext(context, ageMs));
  }
}

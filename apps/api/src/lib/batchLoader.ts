import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function whose calls within one event-loop turn share one call of `loadValues`, which must return one
 * result per key, in order. Nothing is cached: a load starts only after every call that it answers.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<(Value | undefined)[]>,
): (key: Key) => Promise<Value | undefined> {
  const pendingKeys: Key[] = [];
  let pendingValues: Promise<(Value | undefined)[]> | undefined;

  async function loadPendingKeys(): Promise<(Value | undefined)[]> {
    await setImmediate();
    pendingValues = undefined;
    return loadValues(pendingKeys.splice(0));
  }

  return async (key) => {
    const index = pendingKeys.push(key) - 1;
    pendingValues ??= loadPendingKeys();
    return (await pendingValues)[index];
  };
}

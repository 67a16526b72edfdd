/** An immutable value that React reads with `useSyncExternalStore`. */
export type ReadableStore<State> = { getState(): State; subscribe(listener: () => void): () => void };

export type Store<State> = ReadableStore<State> & { setState(state: State): void };

export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,

    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

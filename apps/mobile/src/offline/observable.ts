export interface Observable<State> {
  getState(): State;
  /** Merges patch into a new state object, and notifies listeners if any value changed. */
  setState(patch: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,

    setState(patch) {
      const keys = Object.keys(patch) as (keyof State)[];
      if (keys.every((key) => patch[key] === state[key])) return;
      state = { ...state, ...patch };
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

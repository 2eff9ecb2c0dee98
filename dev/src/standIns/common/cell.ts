/** A value that the controls set and the stand-ins watch. */
export type Cell<Value> = {
  get: () => Value;
  set: (value: Value) => void;
  /** Tells the listener each later value. Returns its stop. */
  subscribe: (listener: (value: Value) => void) => () => void;
};

export function createCell<Value>(initial: Value): Cell<Value> {
  const listeners = new Set<(value: Value) => void>();
  let current = initial;

  return {
    get: () => current,
    set(value) {
      current = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

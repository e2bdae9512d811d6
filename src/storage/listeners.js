/** `subscribe(listener)` gives a function that stops it, and `notify(...values)` calls them all. */
export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: (...values) => listeners.forEach((listener) => listener(...values)),
  };
}

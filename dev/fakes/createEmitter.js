/** Returns `emit`, and `subscribe` in the form of the services' `on…` functions. */
export function createEmitter() {
  const handlers = new Set();
  return {
    emit(value) {
      handlers.forEach((handler) => handler(value));
    },
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

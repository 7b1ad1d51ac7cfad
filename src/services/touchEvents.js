/** Tells background work that a finger has landed on a speaker control. */
export function createTouchEvents() {
  const listeners = new Set();

  return {
    emitTouch: () => listeners.forEach(listener => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

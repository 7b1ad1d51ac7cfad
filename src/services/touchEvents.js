/** Reports `{ targetId, isPressed }` when a finger lands on a speaker control or leaves it. */
export function createTouchEvents() {
  const listeners = new Set();

  return {
    emitTouch: touch => listeners.forEach(listener => listener(touch)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

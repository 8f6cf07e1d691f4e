/** Returns one function that calls each of `cleanups`. */
export function combineCleanups(...cleanups) {
  return () => cleanups.forEach((cleanup) => cleanup());
}

/**
 * Keeps `start(value)` running for the value that `selectValue` picks from `store`: starts it for
 * a truthy value, and calls the function that it returned when the value changes.
 */
export function runForValue(store, selectValue, start) {
  let currentValue;
  let stopCurrent;

  function applyState() {
    const value = selectValue(store.getState());
    if (value === currentValue) return;
    currentValue = value;
    stopCurrent?.();
    stopCurrent = value ? start(value) : undefined;
  }

  applyState();
  return combineCleanups(store.subscribe(applyState), () => stopCurrent?.());
}

/** Returns a rejection handler for background work that the next trigger repeats anyway. */
export function logFailure(operationName) {
  return (error) => console.warn(`${operationName} failed: ${error.message}`);
}

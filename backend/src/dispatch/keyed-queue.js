/** Returns a queue that runs tasks with the same key in order, and others concurrently. */
export function createKeyedQueue() {
  const lastResultsByKey = new Map();
  return {
    run(key, task) {
      const result = Promise.allSettled([lastResultsByKey.get(key)]).then(task);
      lastResultsByKey.set(key, result);
      return result;
    }
  };
}

/** Resolves after every promise that waits for no timer and no I/O. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** In-memory stand-ins resolve in microtasks, which have all run before a timer fires. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Lets a busy state render before the caller starts work that blocks the thread. */
export function yieldToRenderer() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

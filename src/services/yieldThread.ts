/** Resolves in a later task, so that waiting input and rendering run first. */
export function yieldThread(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

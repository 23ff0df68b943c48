const TIME_SLICE_MS = 12;

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The operation was aborted by its signal');
  }
}

/** Lets touches and rendering run. Android suspends timers, and so this, in the background. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a function to await in each iteration of a long loop. It throws once `signal` is
 * aborted, and yields whenever the loop has run for a time slice.
 */
export function createCheckpoint(signal: AbortSignal | undefined): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  };
}

/** Calls `react` when the signal aborts, or at once if it has. Gives a function that stops listening. */
export function onAbort(signal, react) {
  if (signal.aborted) react();
  else signal.addEventListener("abort", react);
  return () => signal.removeEventListener("abort", react);
}

/** Runs `work` with a signal of its own, which aborts when `parent` does or the work ends. */
export async function withChildSignal(parent, work) {
  const child = new AbortController();
  const stopListening = onAbort(parent, () => child.abort());
  try {
    return await work(child.signal);
  } finally {
    stopListening();
    child.abort();
  }
}

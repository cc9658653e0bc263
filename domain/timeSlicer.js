const SLICE_DURATION_MS = 12;

/** Returns a function to await inside long loops. It yields to the event loop once per SLICE_DURATION_MS. */
export function createTimeSlicer() {
  let sliceStartMs = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}

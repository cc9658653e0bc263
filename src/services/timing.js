export const DEFAULT_TIMING = {
  jsonTimeoutMs: 15_000,
  uploadIdleTimeoutMs: 30_000,
  retryDelaysMs: [2000, 4000, 8000, 16_000, 30_000],
};

/** Resolves to the promise's value, or to undefined if it rejects or takes longer than `timeoutMs`. */
export function settleWithin(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, () => resolve()).finally(() => clearTimeout(timer));
  });
}

// ARKit never gives up relocalizing by itself.
const ALIGNMENT_TIMEOUT_MS = 45_000;

/** Starts the scanner on the saved world map. Resolves to true once it has relocalized, and to false otherwise. */
export function alignToWorldMap(scanner, signal) {
  return new Promise((resolve) => {
    let hasBeenRelocalizing = false;
    const timer = setTimeout(() => endAlignment(false), ALIGNMENT_TIMEOUT_MS);
    const unsubscribe = scanner.subscribe({
      onStatus({ trackingState }) {
        // "normal" without a preceding "relocalizing" means that the map was not loaded.
        hasBeenRelocalizing ||= trackingState === "relocalizing";
        if (trackingState === "normal") endAlignment(hasBeenRelocalizing);
      },
      onError: () => endAlignment(false),
    });

    function endAlignment(isAligned) {
      clearTimeout(timer);
      unsubscribe();
      resolve(isAligned);
    }

    signal.addEventListener("abort", () => endAlignment(false));
    scanner.startSession(true).catch(() => endAlignment(false));
  });
}

const toTypedArray = (TypedArray, bytes) =>
  new TypedArray(bytes.buffer, bytes.byteOffset, bytes.byteLength / TypedArray.BYTES_PER_ELEMENT);

const decodeChunk = ({ id, transform, vertices, indices }) => ({
  id,
  transform,
  vertices: toTypedArray(Float32Array, vertices),
  indices: toTypedArray(Uint32Array, indices),
});

/**
 * Adapts the RoomScanner native module, whose buffers arrive as Uint8Array.
 * @returns {import("./interfaces.js").Scanner}
 */
export const createScannerAdapter = (nativeModule) => ({
  getSupport: () => (nativeModule.isSupported() ? "supported" : "noLidar"),

  subscribe({ onStatus, onError }) {
    const subscriptions = [
      nativeModule.addListener("onRoomScannerStatus", onStatus),
      nativeModule.addListener("onRoomScannerError", ({ code }) => onError(code)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async takeChanges(maxChunkCount) {
    const { roomJson = null, chunks, removedChunkIds, hasMore } = await nativeModule.takeChanges(maxChunkCount);
    return { roomJson, chunks: chunks.map(decodeChunk), removedChunkIds, hasMore };
  },

  startSession: (useWorldMap) => nativeModule.startSession(useWorldMap),
  startCapture: () => nativeModule.startCapture(),
  enableMesh: () => nativeModule.enableMesh(),
  setPaused: (isPaused) => nativeModule.setPaused(isPaused),
  saveWorldMap: () => nativeModule.saveWorldMap(),
  finishCapture: () => nativeModule.finishCapture(),
  stopSession: () => nativeModule.stopSession(),
});

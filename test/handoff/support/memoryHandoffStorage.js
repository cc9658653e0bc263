/** Handoff storage in a map. Call number n, counted from 1, throws `getError(n)` if that is an error. */
export function createMemoryHandoffStorage(getError) {
  const files = new Map();
  const callTimesMs = [];

  const recordCall =
    (handleCall) =>
    async (...args) => {
      const error = getError(callTimesMs.push(Date.now()));
      if (error) throw error;
      return handleCall(...args);
    };

  const createHandoffClient = (manifest) => ({
    openHandoff: recordCall(() => ({
      receivedKeys: manifest.files.map(({ key }) => key).filter((key) => files.has(`${manifest.id}/${key}`)),
    })),
    putFile: recordCall((key, sealedFile) => files.set(`${manifest.id}/${key}`, sealedFile)),
    commitHandoff: recordCall(() => ({ id: manifest.id, committedAt: new Date().toISOString() })),
  });

  return { files, callTimesMs, createHandoffClient };
}

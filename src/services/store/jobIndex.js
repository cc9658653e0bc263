import { sortByRecency } from "../../../domain/jobs/record.js";

// Ordered by how soon after launch each group of jobs is needed.
const FILTERS_BY_CACHE = {
  "autosave-pointers": (record) => record.areas.some((area) => area.autosave),
  "upload-queue": (record) => record.handoff !== null || record.outbox.length > 0,
  "job-list": () => true,
};

/** Unencrypted lists of job ids that set the order of loading at launch. Losing them loses no data. */
export function createJobIndex(cache, userId) {
  const writtenValues = new Map();
  const getKey = (cacheName) => `${userId}/${cacheName}`;

  return {
    /** Returns `storedJobIds` with interrupted scans first, then unsent work, then the most recently used. */
    async sortByPriority(storedJobIds) {
      const values = await Promise.all(
        Object.keys(FILTERS_BY_CACHE).map((name) => cache.getItem(getKey(name)).catch(() => null)),
      );
      const indexedIds = values.flatMap((value) => value?.split(",") ?? []).filter((id) => storedJobIds.includes(id));
      return [...new Set([...indexedIds, ...storedJobIds])];
    },

    updateIndex(records) {
      for (const [cacheName, isIncluded] of Object.entries(FILTERS_BY_CACHE)) {
        const value = sortByRecency(records.filter(isIncluded))
          .map((record) => record.job.id)
          .join(",");
        if (value === writtenValues.get(cacheName)) continue;
        writtenValues.set(cacheName, value);
        cache.setItem(getKey(cacheName), value).catch(() => writtenValues.delete(cacheName));
      }
    },
  };
}

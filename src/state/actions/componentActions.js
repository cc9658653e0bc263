import { applyPatches, listSimilarPatches, revertPatches } from "../../../domain/components/bulk.js";
import { addCutOut, saveComponent, setComponentExcluded } from "../../../domain/components/edit.js";
import { findComponent } from "../../../domain/components/measure.js";

/** @typedef {{ record: object, changedCount: number, undoChanges: () => Promise<void> }} BulkResult */

export function createComponentActions({ jobStore, createId }, getUnitSystem) {
  const { updateRecord } = jobStore;

  /** Saves `prepare` and the patches in one write. Undo reverts only the patches. @returns {Promise<BulkResult>} */
  async function saveWithPatches(jobId, prepare, listPatches) {
    let before;
    let patches;
    const record = await updateRecord(jobId, (current) => {
      before = prepare(current);
      patches = listPatches(before);
      return applyPatches(before, patches);
    });
    const undoChanges = () => updateRecord(jobId, (current) => revertPatches(current, before, record));
    return { record, changedCount: patches.length, undoChanges };
  }

  return {
    /** @param {"area" | "building" | null} [similarScope] */
    saveComponent: (jobId, componentId, edit, similarScope) =>
      saveWithPatches(
        jobId,
        (record) => saveComponent(record, componentId, edit, getUnitSystem()),
        (record) =>
          similarScope
            ? listSimilarPatches(record, findComponent(record.areas, componentId).component, similarScope)
            : [],
      ),

    applyComponentPatches: (jobId, patches) =>
      saveWithPatches(
        jobId,
        (record) => record,
        () => patches,
      ),

    setComponentExcluded: (jobId, componentId, isExcluded) =>
      updateRecord(jobId, (record) => setComponentExcluded(record, componentId, isExcluded, getUnitSystem())),

    async addCutOut(jobId, wallId, fields) {
      const id = createId();
      await updateRecord(jobId, (record) => addCutOut(record, wallId, { id, ...fields }, getUnitSystem()));
      return id;
    },
  };
}

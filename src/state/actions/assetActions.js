import { deleteAsset, saveAsset } from "../../../domain/assets/assets.js";

export const createAssetActions = ({ jobStore, createId }) => ({
  /** `photoBytes` replaces the asset's photo. `componentId` is the object to link it to. */
  async saveAsset(jobId, fields, { photoBytes, componentId } = {}) {
    const id = fields.id ?? createId();
    await jobStore.updateRecord(jobId, async (record, sealFile) => {
      const ratingPhotoPath = photoBytes ? (await sealFile(photoBytes)).path : fields.ratingPhotoPath;
      return saveAsset(record, { ...fields, id, ratingPhotoPath }, componentId);
    });
    return id;
  },

  deleteAsset: (jobId, asset) => jobStore.updateRecord(jobId, (record) => deleteAsset(record, asset)),

  readSealedFile: jobStore.readSealedFile,
});

import { readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { createTestPhone, FILE_DAMAGE, injectWriteFaults } from "../support/testPhone.js";

async function preparePhone() {
  const phone = await createTestPhone();
  const jobId = await phone.createParkedBuilding(["Kitchen"]);
  const listJobFiles = (pattern) =>
    readdirSync(phone.resolveAccountPath(`jobs/${jobId}`))
      .filter((name) => pattern.test(name))
      .map((name) => phone.resolveAccountPath(`jobs/${jobId}/${name}`));
  return { phone, jobId, listJobFiles, areaId: phone.getRecord(jobId).areas[0].id };
}

test("a job keeps its newest version and the one before", async () => {
  expect((await preparePhone()).listJobFiles(/^record/)).toHaveLength(2);
});

test("a damaged newest version falls back to the one before", async () => {
  const { phone, jobId, listJobFiles } = await preparePhone();
  FILE_DAMAGE.corrupted(listJobFiles(/^record/)[1]);
  await phone.launchApp();
  expect(phone.getRecord(jobId).areas).toMatchObject([{ name: "Kitchen", status: "scanning" }]);
});

test("a job with no intact version is shown as unreadable, and its files are kept", async () => {
  const { phone, listJobFiles } = await preparePhone();
  listJobFiles(/^record/).forEach((filePath) => FILE_DAMAGE.corrupted(filePath));
  const filesBefore = listJobFiles(/./);
  await phone.launchApp();
  expect(phone.getState().unreadableJobCount).toBe(1);
  expect(listJobFiles(/./)).toEqual(filesBefore);
});

test("a failed write is not shown as saved", async () => {
  const { phone, jobId, areaId } = await preparePhone();
  injectWriteFaults(phone, ["the disk is full"]);
  await expect(phone.getActions().reopenArea(jobId, areaId)).rejects.toMatchObject({ name: "WriteError" });
  expect(phone.getRecord(jobId).areas[0].status).toBe("parked");
});

test("a discarded area's files are deleted", async () => {
  const { phone, jobId, areaId, listJobFiles } = await preparePhone();
  await phone.getActions().discardArea(jobId, areaId);
  await phone.launchApp();
  expect(listJobFiles(/sealed$/)).toEqual([]);
});

test("jobs load when the cache is garbled", async () => {
  const { phone, jobId } = await preparePhone();
  for (const key of phone.cacheItems.keys()) phone.cacheItems.set(key, "{garbled");
  await phone.launchApp();
  expect(Object.keys(phone.getState().records)).toEqual([jobId]);
});

describe("the account's key", () => {
  test("is not replaced when a store arrives without it", async () => {
    const { phone } = await preparePhone();
    const keyName = [...phone.keychainItems.keys()].find((name) => name.startsWith("account-key"));
    phone.keychainItems.delete(keyName);
    await phone.launchApp();
    expect([phone.getSession().phase, phone.keychainItems.has(keyName)]).toEqual(["keyMissing", false]);
  });

  test("opens the store on Retry after the keychain was locked", async () => {
    const { phone, jobId } = await preparePhone();
    phone.isKeychainLocked = true;
    await phone.launchApp();
    expect(phone.getSession().phase).toBe("keyUnreadable");
    phone.isKeychainLocked = false;
    await phone.getSession().restoreSession();
    expect(phone.getRecord(jobId).areas).toHaveLength(1);
  });
});

test("a session left in the keychain by an earlier installation is dropped", async () => {
  const { phone } = await preparePhone();
  phone.listStoredFiles().forEach((filePath) => FILE_DAMAGE.deleted(filePath));
  await phone.launchApp();
  expect(phone.getSession().phase).toBe("signedOut");
});

test("clearing local data deletes the jobs and keeps the app lock on", async () => {
  const { phone } = await preparePhone();
  await phone.getActions().savePreferences({ isAppLockEnabled: true });
  await phone.getSession().clearLocalData();
  expect(phone.listStoredFiles().filter((filePath) => filePath.includes("/jobs/"))).toEqual([]);
  expect(phone.getState().preferences.isAppLockEnabled).toBe(true);
});

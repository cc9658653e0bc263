import { MissingKeyError } from "../errors.js";

export const getAccountDirectory = (userId) => `accounts/${userId}`;

/** Returns the account's key. A key is generated only when the account has no store that it would fail to open. */
export async function loadAccountKey({ keychain, files, cipher }, userId) {
  const itemName = `account-key.${userId}`;
  const storedKey = await keychain.getItem(itemName);
  if (storedKey) return storedKey;
  if ((await files.listNames(getAccountDirectory(userId))).length > 0) {
    throw new MissingKeyError(`The store of user ${userId} exists, but keychain item ${itemName} does not`);
  }
  const key = await cipher.generateKey();
  await keychain.setItem(itemName, key);
  return key;
}

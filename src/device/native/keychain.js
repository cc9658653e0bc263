import * as SecureStore from "expo-secure-store";

/** @type {import("../interfaces.js").Keychain} */
export const keychain = {
  getItem: (name) => SecureStore.getItemAsync(name),
  setItem: (name, value) => SecureStore.setItemAsync(name, value),
  removeItem: (name) => SecureStore.deleteItemAsync(name),
};

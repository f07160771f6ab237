import * as SecureStore from "expo-secure-store";
import type { Vault } from "./device";

const KEY = "session";

/** The Keychain on iOS and the Keystore on Android. */
export const secureVault: Vault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (secret) =>
    SecureStore.setItemAsync(KEY, secret, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  erase: () => SecureStore.deleteItemAsync(KEY),
};

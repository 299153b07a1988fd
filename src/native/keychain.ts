import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Keychain } from './device';

// By default an item cannot be read while the phone is locked, and a call could not be answered there.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase's keys hold colons and brackets, which the secure store refuses. */
const encode = (key: string) => key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);

export const keychain: Keychain = {
  getItem: (key) => getItemAsync(encode(key), OPTIONS),
  setItem: (key, value) => setItemAsync(encode(key), value, OPTIONS),
  removeItem: (key) => deleteItemAsync(encode(key), OPTIONS),
};

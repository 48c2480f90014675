const WHEN_UNLOCKED = 5;

/** Stands in for the native half of expo-secure-store, after its SecureStoreModule.swift. */
export const keychain = {
  items: new Map(),
  state: "unlocked" as "unlocked" | "locked" | "not unlocked since restart",

  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_UNLOCKED,

  async getValueWithKeyAsync(key) {
    const item = keychain.items.get(key);
    if (item) requireAccess(item.level);
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, { keychainAccessible = WHEN_UNLOCKED }) {
    // An update changes the value alone: the level stays as it was first written.
    const level = keychain.items.get(key)?.level ?? keychainAccessible;
    requireAccess(level);
    keychain.items.set(key, { value, level });
  },
  async deleteValueWithKeyAsync(key) {
    keychain.items.delete(key);
  },
};

function requireAccess(level) {
  const isOpen = keychain.state === "unlocked" || (keychain.state === "locked" && level !== WHEN_UNLOCKED);
  if (!isOpen) throw new Error("User interaction is not allowed.");
}

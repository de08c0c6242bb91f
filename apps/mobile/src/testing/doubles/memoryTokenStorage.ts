export function createMemoryTokenStorage() {
  const storage = {
    value: null as string | null,
    /** While true, every method rejects, as the keychain of a locked iPhone does. */
    isLocked: false,

    async read() {
      assertUnlocked();
      return storage.value;
    },
    async write(value: string) {
      assertUnlocked();
      storage.value = value;
    },
    async clear() {
      assertUnlocked();
      storage.value = null;
    },
  };

  function assertUnlocked() {
    if (storage.isLocked) throw new Error("User interaction is not allowed");
  }

  return storage;
}

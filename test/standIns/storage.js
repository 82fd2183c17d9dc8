export const createFakeStorage = () => {
  const storage = {
    values: new Map(),
    shouldFailReads: false,
    shouldFailWrites: false,

    readValue: async key => {
      if (storage.shouldFailReads) {
        throw new Error(`Simulated read failure for key ${key}.`);
      }
      return storage.values.get(key) ?? null;
    },

    writeValue: async (key, text) => {
      if (storage.shouldFailWrites) {
        throw new Error(`Simulated write failure for key ${key}.`);
      }
      storage.values.set(key, text);
    },
  };
  return storage;
};

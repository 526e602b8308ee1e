/** A KeyValueStorage for code that runs in plain Node, where MMKV does not load. */
export function createMemoryStorage() {
  const records = new Map<string, string>();
  return {
    getString: (key: string) => records.get(key),
    set: (key: string, value: string) => records.set(key, value),
    remove: (key: string) => records.delete(key),
    getAllKeys: () => [...records.keys()],
  };
}

import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** AsyncStorage's interface on IndexedDB. Its own web build uses localStorage, which holds 5 MB. */
export function createIndexedDbStorage() {
  const store = createStore('nextmost', 'storage');
  return {
    getAllKeys: () => keys(store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}

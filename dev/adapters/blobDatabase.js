const DATABASE_NAME = 'nabra';
const STORE_NAME = 'files';

/** Opens an IndexedDB store of `{ path, blob }` records. */
export async function openBlobDatabase() {
  const database = await new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  function runTransaction(createRequest) {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getAll: () => runTransaction(store => store.getAll()),
    put: record => runTransaction(store => store.put(record)),
    delete: path => runTransaction(store => store.delete(path)),
  };
}

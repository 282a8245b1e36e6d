const STORE_NAME = 'blobs';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export function openBlobStore() {
  const openRequest = indexedDB.open('daymark-files');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = waitForResult(openRequest);

  async function runRequest<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>) {
    return waitForResult(createRequest((await database).transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)));
  }

  return {
    getBlob: (key: string) => runRequest<Blob | undefined>((store) => store.get(key)),
    putBlob: (key: string, blob: Blob) => runRequest((store) => store.put(blob, key)),
    deleteBlob: (key: string) => runRequest((store) => store.delete(key)),
  };
}

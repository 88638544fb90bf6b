// A browser has no documents folder, and localStorage is too small for pictures.
const DATABASE = 'share-cards'
const STORE = 'files'

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE)
    request.onupgradeneeded = () => request.result.createObjectStore(STORE)
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })
}

/** Settles with the transaction rather than the request: a full disk shows only at the commit. */
async function transact(mode, makeRequest) {
  const database = await openDatabase()
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE, mode)
    const request = makeRequest(transaction.objectStore(STORE))
    transaction.oncomplete = () => resolve(request.result)
    transaction.onabort = () => reject(transaction.error)
  }).finally(() => database.close())
}

export async function writePictureFile(fileUri, imageUri) {
  await transact('readwrite', (files) => files.put(imageUri, fileUri))
}

export async function findPictureFile(fileUri) {
  return (await transact('readonly', (files) => files.get(fileUri))) ?? null
}

export async function deletePictureFile(fileUri) {
  await transact('readwrite', (files) => files.delete(fileUri))
}

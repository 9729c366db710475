import { createStore, delMany, get, promisifyRequest, set, type UseStore } from 'idb-keyval';

const objectUrls = new Map<string, string>();
let store: UseStore | undefined;

/** Opens IndexedDB on first use: a phone also evaluates this module, and has none. */
function getStore(): UseStore {
  return (store ??= createStore('daytake', 'files'));
}

export function findBlob(path: string): Promise<Blob | undefined> {
  return get<Blob>(path, getStore());
}

export async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`No file at path ${path}.`);
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, getStore());
  objectUrls.delete(path);
}

export async function getObjectUrl(path: string): Promise<string> {
  const url = objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
  objectUrls.set(path, url);
  return url;
}

/** Returns `path` if it is a file, and every path below it. */
export async function listPaths(path: string): Promise<string[]> {
  const prefixRange = IDBKeyRange.bound(path, `${path}/\uffff`);
  const keys = await getStore()('readonly', (files) =>
    promisifyRequest(files.getAllKeys(prefixRange)),
  );
  return keys
    .map(String)
    .filter((candidate) => candidate === path || candidate.startsWith(`${path}/`));
}

export async function removePaths(paths: string[]): Promise<void> {
  await delMany(paths, getStore());
  for (const path of paths) objectUrls.delete(path);
}

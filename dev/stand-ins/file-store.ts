import type { FileStore } from '@/services/file-store';

import {
  findBlob,
  getObjectUrl,
  listPaths,
  readBlob,
  removePaths,
  writeBlob,
} from './browser-files';

export function createFileStoreStandIn(): FileStore {
  return {
    readText: async (path) => (await findBlob(path))?.text() ?? null,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    importFile: copyUrlToPath,
    downloadFile: copyUrlToPath,
    getUri: getObjectUrl,
    getSize: async (path) => (await findBlob(path))?.size ?? null,
    getFormPart: async (path, mimeType) =>
      new File([await readBlob(path)], path.replace(/.*\//, ''), { type: mimeType }),
    async listDirectory(path) {
      const paths = await listPaths(path);
      return [...new Set(paths.map((entry) => entry.slice(path.length + 1).replace(/\/.*/, '')))];
    },
    remove: async (path) => removePaths(await listPaths(path)),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}

async function copyUrlToPath(url: string, path: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download failed with status ${response.status}.`);
  await writeBlob(path, await response.blob());
}

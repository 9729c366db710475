import type { FileStore } from '@/services/file-store';

export interface FakeFileStore extends FileStore {
  /** Content by path. An imported or downloaded file's content is its source. */
  files: Map<string, string>;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, string>();
  const listPaths = (path: string) =>
    [...files.keys()].filter((entry) => entry === path || entry.startsWith(`${path}/`));

  return {
    files,
    readText: async (path) => files.get(path) ?? null,
    writeText: async (path, text) => void files.set(path, text),
    importFile: async (sourceUri, path) => void files.set(path, sourceUri),
    downloadFile: async (url, path) => void files.set(path, url),
    getUri: async (path) => `file:///documents/${path}`,
    getSize: async (path) => files.get(path)?.length ?? null,
    getFormPart: async (path, type) => new Blob([files.get(path) ?? ''], { type }),
    listDirectory: async (path) => [
      ...new Set(listPaths(path).map((entry) => entry.slice(path.length + 1).replace(/\/.*/, ''))),
    ],
    remove: async (path) => listPaths(path).forEach((entry) => files.delete(entry)),
    getFreeBytes: async () => 10e9,
  };
}

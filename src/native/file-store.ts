import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/file-store';

import { createParentDirectory, getDocumentFile, moveToDocuments } from './document-files';

export function createNativeFileStore(): FileStore {
  return {
    async readText(path) {
      const file = getDocumentFile(path);
      return file.exists ? file.text() : null;
    },
    async writeText(path, text) {
      // A full disk then fails the temporary file and leaves the previous content whole.
      const temporaryFile = getDocumentFile(`${path}.tmp`);
      createParentDirectory(temporaryFile);
      temporaryFile.write(text);
      temporaryFile.moveSync(getDocumentFile(path), { overwrite: true });
    },
    importFile: moveToDocuments,
    async downloadFile(url, path) {
      const temporaryFile = getDocumentFile(`${path}.tmp`);
      createParentDirectory(temporaryFile);
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
      await moveToDocuments(temporaryFile.uri, path);
    },
    getUri: async (path) => getDocumentFile(path).uri,
    async getSize(path) {
      const file = getDocumentFile(path);
      return file.exists ? file.size : null;
    },
    async getFormPart(path, mimeType) {
      // React Native's FormData streams the file that such a descriptor names.
      const { uri, name } = getDocumentFile(path);
      return { uri, name, type: mimeType } as unknown as Blob;
    },
    async listDirectory(path) {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async remove(path) {
      const file = getDocumentFile(path);
      const { exists, isDirectory } = Paths.info(file.uri);
      if (exists) (isDirectory ? new Directory(Paths.document, path) : file).delete();
    },
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}

import { File, Paths } from 'expo-file-system';

/** Returns the file behind a `FileStore` path. */
export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export async function moveToDocuments(source: string, path: string): Promise<void> {
  const destination = getDocumentFile(path);
  createParentDirectory(destination);
  // The camera and, on Android, the video editor return bare paths.
  const sourceUri = source.startsWith('/') ? `file://${source}` : source;
  await new File(sourceUri).move(destination, { overwrite: true });
}

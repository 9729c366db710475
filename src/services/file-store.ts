/** The app's private files. Paths are relative, because the container moves between launches. */
export interface FileStore {
  /** Returns null if there is no such file. */
  readText(path: string): Promise<string | null>;
  /** Replaces the file in one step, and creates missing directories. */
  writeText(path: string, text: string): Promise<void>;
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  downloadFile(url: string, path: string): Promise<void>;
  /** Returns a URI for players and images, valid until the app restarts. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null if there is no such file. */
  getSize(path: string): Promise<number | null>;
  /** Returns the file as a value for `FormData.append`. */
  getFormPart(path: string, mimeType: string): Promise<Blob>;
  /** Returns the names directly inside the directory; none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a whole directory, if it exists. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

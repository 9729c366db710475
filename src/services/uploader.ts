export interface UploadOptions {
  /** From `FileStore.getUri`. */
  fileUri: string;
  url: string;
  contentType: string;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

export interface Uploader {
  /** Sends the file with PUT and returns the HTTP status. Rejects if no response arrives. */
  uploadFile(options: UploadOptions): Promise<number>;
}

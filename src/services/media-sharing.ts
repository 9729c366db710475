/** Hands a video to the system. `fileUri` is from `FileStore.getUri`. */
export interface MediaSharing {
  /** Asks for permission if necessary. */
  saveToGallery(fileUri: string): Promise<'saved' | 'denied'>;
  /** Opens the system's share sheet. The system does not report whether the user shared. */
  shareVideo(fileUri: string): Promise<void>;
}

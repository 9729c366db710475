export interface Conversion {
  sourcePath: string;
  outputPath: string;
}

/** Reads and writes `FileStore` paths. Sources are never modified. */
export interface VideoEditor {
  /** Writes an MP4. It can be some frames longer than requested: measure it with `getDuration`. */
  trimVideo(options: Conversion & { startMs: number; endMs: number }): Promise<void>;
  /** Writes an MP4. Memory use grows with the number of `sourcePaths`. */
  mergeVideos(options: { sourcePaths: string[]; outputPath: string }): Promise<void>;
  /** Writes an M4A. */
  extractAudio(options: Conversion): Promise<void>;
  /** Writes an upright JPEG that is at most `maxHeight` pixels high. */
  getFrame(options: Conversion & { timeMs: number; maxHeight: number }): Promise<void>;
  /** Returns milliseconds. Rejects if the file is not playable. */
  getDuration(path: string): Promise<number>;
}

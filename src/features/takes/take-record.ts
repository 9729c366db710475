import { z } from 'zod';

const timeSchema = z.int().nonnegative();
const rangeSchema = z.object({ startMs: timeSchema, endMs: timeSchema });

export const captionStyleSchema = z.enum(['clean', 'bold', 'boxed']);

/** What the creator can change in Review. Times refer to the recording. */
const editSchema = z.object({
  words: z.array(rangeSchema.extend({ text: z.string(), filler: z.boolean() })),
  autoEditOn: z.boolean(),
  /** Cuts of Auto-edit that the creator put back. */
  restoredCuts: z.array(rangeSchema),
  captionsOn: z.boolean(),
  captionStyle: captionStyleSchema,
  coverTimeMs: timeSchema,
});

/** The stored format. A change of shape needs a new `version` and a migration from this one. */
const recordSchema = editSchema.extend({
  version: z.literal(1),
  promptId: z.string().nullable(),
  question: z.string(),
  createdAt: z.iso.datetime(),
  durationMs: timeSchema,
  /** "recorded": the audio is yet to be sent. "processing": its request ended without a result. */
  status: z.enum(['recorded', 'processing', 'ready', 'failed']),
  silences: z.array(rangeSchema),
  /** Waveform heights from 0 to 100, one per 100 ms. */
  levels: z.array(z.number()),
  /** The time of the frame in the cover image, or null while there is no image. */
  coverImageTimeMs: timeSchema.nullable(),
  hasUnsentEdits: z.boolean(),
});

export type TakeEdit = z.infer<typeof editSchema>;
export type TakeRecord = z.infer<typeof recordSchema>;

/** A take whose video is on this phone. Paths are `FileStore` paths. */
export interface LocalTake extends TakeRecord {
  id: string;
  directory: string;
  videoPath: string;
}

/** The first frames are often dark while the camera adjusts its exposure. */
const DEFAULT_COVER_TIME_MS = 1000;

export function createRecord(
  fields: Pick<TakeRecord, 'createdAt' | 'durationMs'> & Partial<TakeRecord>,
): TakeRecord {
  return {
    version: 1,
    promptId: null,
    question: '',
    status: 'recorded',
    words: [],
    silences: [],
    levels: [],
    autoEditOn: false,
    restoredCuts: [],
    captionsOn: true,
    captionStyle: 'bold',
    coverTimeMs: DEFAULT_COVER_TIME_MS,
    coverImageTimeMs: null,
    hasUnsentEdits: false,
    ...fields,
  };
}

/** Returns null if `text` is not a valid record. */
export function parseRecord(text: string): TakeRecord | null {
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Throws rather than return a record that `parseRecord` would refuse. */
export function serializeRecord(record: TakeRecord): string {
  return JSON.stringify(recordSchema.parse(record));
}

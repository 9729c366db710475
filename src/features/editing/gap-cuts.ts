import type { Range, Word } from '@/api/generated/types.gen';

import { clipRanges, getLengthMs } from './ranges';

/** A silence at least this long is shortened to `RETAINED_PAUSE_MS`. */
const MIN_PAUSE_MS = 700;
const RETAINED_PAUSE_MS = 250;
/** Silences exclude a word's soft onset and tail, which last up to this long. */
const MAX_WORD_EDGE_MS = 250;

export interface Cut extends Range {
  /** The text of each filler inside the cut. Empty for a pause. */
  fillers: string[];
}

/** A silence, or a filler if it has `text`. */
type Span = Range & { text?: string };

export interface Speech {
  words: readonly Word[];
  silences: readonly Range[];
  durationMs: number;
}

/** Returns the cuts inside `gap`, a range of the recording without a word that must be kept. */
export function findGapCuts(gap: Range, { words, silences, durationMs }: Speech): Cut[] {
  // A filler that overlaps a retained word cannot be cut whole, so it stays.
  const fillers = words.filter(
    (word) => word.filler && word.startMs >= gap.startMs && word.endMs <= gap.endMs,
  );
  const spans = clipRanges<Span>([...fillers, ...silences], gap);
  spans.sort((first, second) => first.startMs - second.startMs);
  return groupSpans(spans).flatMap((group) => createCut(group, durationMs) ?? []);
}

/** Groups each filler with the fillers and silences that adjoin it. */
function groupSpans(spans: Span[]): Span[][] {
  const groups: Span[][] = [];
  for (const span of spans) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const isAdjoining =
      previous &&
      (isFiller(previous) || isFiller(span)) &&
      span.startMs - previous.endMs <= MAX_WORD_EDGE_MS;
    if (group && isAdjoining) group.push(span);
    else groups.push([span]);
  }
  return groups;
}

/** Cuts all of `group` except `RETAINED_PAUSE_MS` of the silence at its two ends. */
function createCut(group: Span[], durationMs: number): Cut | null {
  const first = group[0];
  const last = group.at(-1);
  if (!first || !last) return null;
  const fillers = group.flatMap((span) => span.text ?? []);
  if (fillers.length === 0 && getLengthMs(first) < MIN_PAUSE_MS) return null;

  // At either end of the recording, the whole pause stays on the side of the speech.
  const isAtStart = first.startMs < RETAINED_PAUSE_MS / 2;
  const isAtEnd = durationMs - last.endMs < RETAINED_PAUSE_MS / 2;
  const silenceBeforeMs = isFiller(first) || isAtStart ? 0 : getLengthMs(first);
  const silenceAfterMs = isFiller(last) || isAtEnd ? 0 : getLengthMs(last);

  const halfPauseMs = Math.min(silenceAfterMs, RETAINED_PAUSE_MS / 2);
  const retainedBeforeMs = Math.min(silenceBeforeMs, RETAINED_PAUSE_MS - halfPauseMs);
  const retainedAfterMs = Math.min(silenceAfterMs, RETAINED_PAUSE_MS - retainedBeforeMs);
  return {
    startMs: first.startMs + retainedBeforeMs,
    endMs: last.endMs - retainedAfterMs,
    fillers,
  };
}

function isFiller(span: Span): boolean {
  return span.text !== undefined;
}

"""Groups speech into the recognizer's inputs, leaving out the middle of each long pause."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from itertools import accumulate, pairwise

import numpy as np

from daytake.speech.acoustics import Samples, Signal
from daytake.speech.detection import split_at_quiet_points
from daytake.speech.transcript import Range, Word

MAX_CHUNK_MS = 13_000
PADDING_MS = 450


@dataclass(frozen=True)
class Chunk:
    """Ranges of the signal that are concatenated and recognized as one utterance."""

    spans: list[Range]

    def get_samples(self, signal: Signal) -> Samples:
        return np.concatenate([signal.get_samples(span) for span in self.spans])

    def map_to_signal(self, word: Word) -> Word:
        """Convert the times of `word` from the concatenated audio to the signal.

        A word that crosses a joint is clipped to the span that holds most of it.
        """
        joints_ms = [0, *accumulate(span.duration_ms for span in self.spans)]
        overlaps = [
            Range(max(word.start_ms, start_ms), min(word.end_ms, end_ms))
            for start_ms, end_ms in pairwise(joints_ms)
        ]
        overlap = max(overlaps, key=lambda candidate: candidate.duration_ms)
        index = overlaps.index(overlap)
        offset_ms = self.spans[index].start_ms - joints_ms[index]
        return replace(
            word, start_ms=overlap.start_ms + offset_ms, end_ms=overlap.end_ms + offset_ms
        )


def create_chunks(signal: Signal, speech_ranges: Iterable[Range]) -> Iterator[Chunk]:
    """Yield each chunk as soon as `speech_ranges` has advanced past it."""
    spans: list[Range] = []
    for span in _create_spans(signal, speech_ranges):
        spans.append(span)
        while sum(item.duration_ms for item in spans) > MAX_CHUNK_MS:
            split_index = _choose_split_index(spans)
            yield Chunk(spans[:split_index])
            spans = spans[split_index:]
    if spans:
        yield Chunk(spans)


def _create_spans(signal: Signal, speech_ranges: Iterable[Range]) -> Iterator[Range]:
    for span in _pad_ranges(speech_ranges, signal.duration_ms):
        yield from split_at_quiet_points(signal, span, MAX_CHUNK_MS)


def _pad_ranges(ranges: Iterable[Range], duration_ms: int) -> Iterator[Range]:
    """Pad both ends of each range. Neighbours whose padding would overlap meet halfway."""
    previous: Range | None = None
    for current in ranges:
        start_ms = max(current.start_ms - PADDING_MS, 0)
        if previous:
            middle_ms = (previous.end_ms + current.start_ms) // 20 * 10
            yield Range(previous.start_ms, min(previous.end_ms + PADDING_MS, middle_ms))
            start_ms = max(start_ms, middle_ms)
        previous = Range(start_ms, current.end_ms)
    if previous:
        yield Range(previous.start_ms, min(previous.end_ms + PADDING_MS, duration_ms))


def _choose_split_index(spans: list[Range]) -> int:
    """Prefer a long pause, which is likely a sentence end, and then a long first part."""

    def score_split(index: int) -> float:
        pause_ms = min(spans[index].start_ms - spans[index - 1].end_ms, 500)
        return pause_ms + sum(span.duration_ms for span in spans[:index]) / 20

    return max(range(1, len(spans)), key=score_split)

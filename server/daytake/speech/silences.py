"""Finds dead air. A gap between words is not proof of silence, so the signal decides."""

from dataclasses import replace

import numpy as np

from daytake.speech.acoustics import FRAME_MS, FrameMask, Samples, Signal, find_ranges, get_frames
from daytake.speech.transcript import Range, Word

MIN_SILENCE_MS = 200
# A word's soft onset or tail, such as a final "s", can lie this far outside its aligned range.
MAX_EDGE_MS = 250
EDGE_MARGIN_DB = 6
MAX_EDGE_DROP_DB = 42
# A sound this close to the speech level is kept even if it is not speech: a laugh or a clap.
MAX_SOUND_DROP_DB = 10
MIN_SOUND_MS = 100
# Only frames this far below the speech level are trimmed from a word, and only in a long run.
MIN_TRIM_DROP_DB = 25
MIN_TRIM_MS = 100


def trim_words(signal: Signal, words: list[Word]) -> list[Word]:
    """Remove the silence that the aligner attached to the start or end of a word."""
    if not words:
        return []
    speech_level_db = signal.measure_speech_level_db(words)
    is_silent = ~_find_audible_frames(signal, speech_level_db)
    is_silent &= signal.energy_db < speech_level_db - MIN_TRIM_DROP_DB
    trimmed_words = []
    for word in words:
        start_ms, end_ms = word.start_ms, word.end_ms
        for run in find_ranges(is_silent[get_frames(word)]):
            is_at_start, is_at_end = run.start_ms == 0, word.start_ms + run.end_ms == word.end_ms
            if run.duration_ms >= MIN_TRIM_MS and is_at_start != is_at_end:
                start_ms += run.duration_ms if is_at_start else 0
                end_ms -= run.duration_ms if is_at_end else 0
        trimmed_words.append(replace(word, start_ms=start_ms, end_ms=end_ms))
    return trimmed_words


def find_silences(signal: Signal, words: list[Word], speech_ranges: list[Range]) -> list[Range]:
    """Return the ranges that can be removed. Without `words` there are none."""
    if not words:
        return []
    speech_level_db = signal.measure_speech_level_db(words)
    is_word = _create_mask(signal, words)
    kept_ranges = [
        *_find_word_edges(signal, is_word, speech_level_db),
        *_find_other_sounds(signal, speech_ranges, speech_level_db),
    ]
    is_kept = is_word | _create_mask(signal, kept_ranges)
    return [span for span in find_ranges(~is_kept) if span.duration_ms >= MIN_SILENCE_MS]


def _find_word_edges(signal: Signal, is_word: FrameMask, speech_level_db: float) -> list[Range]:
    """Return the audible frames that adjoin a word on either side of each gap."""
    is_audible = _find_audible_frames(signal, speech_level_db)
    edges = []
    for gap in find_ranges(~is_word):
        frames = is_audible[get_frames(gap)]
        if gap.start_ms > 0:
            edges.append(Range(gap.start_ms, gap.start_ms + _measure_edge_ms(frames)))
        if gap.end_ms < signal.duration_ms:
            edges.append(Range(gap.end_ms - _measure_edge_ms(frames[::-1]), gap.end_ms))
    return edges


def _measure_edge_ms(is_audible: FrameMask) -> int:
    """Return how long the sound at the start lasts, bridging the 50 ms closure of a "t" or "k"."""
    edge_ms = 0
    for sound in find_ranges(is_audible[: MAX_EDGE_MS // FRAME_MS]):
        if sound.start_ms - edge_ms > 50:
            break
        edge_ms = sound.end_ms
    return edge_ms


def _find_other_sounds(
    signal: Signal, speech_ranges: list[Range], speech_level_db: float
) -> list[Range]:
    """Return speech that the recognizer missed, and sounds that are about as loud as speech."""
    floor_db = _measure_floor_db(signal.energy_db)
    is_above_noise = signal.energy_db > floor_db + max(6, 0.3 * (speech_level_db - floor_db))
    is_loud = signal.energy_db > speech_level_db - MAX_SOUND_DROP_DB
    is_sound = is_above_noise & (is_loud | _create_mask(signal, speech_ranges))
    return [span for span in find_ranges(is_sound) if span.duration_ms >= MIN_SOUND_MS]


def _find_audible_frames(signal: Signal, speech_level_db: float) -> FrameMask:
    is_audible = signal.energy_db > _measure_floor_db(signal.energy_db) + EDGE_MARGIN_DB
    is_audible |= signal.treble_db > _measure_floor_db(signal.treble_db) + EDGE_MARGIN_DB
    return is_audible & (signal.energy_db > speech_level_db - MAX_EDGE_DROP_DB)


def _measure_floor_db(energy_db: Samples) -> float:
    """Return the noise level. The lower bound disregards digital silence from a noise gate."""
    return max(float(np.percentile(energy_db, 10)), float(energy_db.max()) - 60)


def _create_mask(signal: Signal, spans: list[Range] | list[Word]) -> FrameMask:
    mask = np.zeros(len(signal.energy_db), bool)
    for span in spans:
        mask[get_frames(span)] = True
    return mask

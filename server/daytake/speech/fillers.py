"""Decides which words are filler sounds. A false filler cuts real speech, so precision is first."""

from dataclasses import replace

import numpy as np

from daytake.speech.acoustics import FRAME_MS, Signal, get_frames, measure_voicing
from daytake.speech.transcript import Range, Word

FILLERS = frozenset({"uh", "um", "uhh", "umm", "uhm", "er", "erm"})
MIN_VOICING = 0.5
MIN_VOICED_MS = 100
MAX_LEVEL_DROP_DB = 15


def is_filler_text(text: str) -> bool:
    """Only a whole word counts: not "umbrella", "uh-huh" or the acronym "ER"."""
    word = text.strip(",.?!…-\"'")
    return word.lower() in FILLERS and not word.isupper()


def flag_fillers(signal: Signal, words: list[Word]) -> list[Word]:
    """Flag the fillers that are audible, and drop those that the recognizer imagined."""
    if not words:
        return []
    speech_level_db = signal.measure_speech_level_db(words)
    return [
        replace(word, filler=is_filler_text(word.text))
        for word in words
        if not is_filler_text(word.text) or _has_vowel(signal, word, speech_level_db)
    ]


def _has_vowel(signal: Signal, word: Word, speech_level_db: float) -> bool:
    voicing = measure_voicing(signal.get_samples(Range(word.start_ms, word.end_ms)))
    is_loud = signal.energy_db[get_frames(word)] > speech_level_db - MAX_LEVEL_DROP_DB
    return np.count_nonzero((voicing > MIN_VOICING) & is_loud) * FRAME_MS >= MIN_VOICED_MS

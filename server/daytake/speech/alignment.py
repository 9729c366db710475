"""Picks the text that best fits the audio and times its words, with pocketsphinx.

The recognizer sometimes skips speech or continues after it has ended. An acoustic model that must
account for every frame rejects both.
"""

import math
import re
import threading
from collections.abc import Mapping
from itertools import accumulate, pairwise

import numpy as np
from pocketsphinx import Decoder

from daytake.speech.acoustics import FRAME_MS, Samples
from daytake.speech.pronunciation import guess_phones, spell_out
from daytake.speech.transcript import Word

SpokenText = tuple[str, ...]
Transition = tuple[int, int, float] | tuple[int, int, float, str]

# Stands for a word without Latin letters or digits: "spoken noise" in the acoustic model.
UNKNOWN_WORD, UNKNOWN_PHONES = "_unknown", "+SPN+"
NON_WORDS = {"<s>", "</s>", "<sil>", "(NULL)", "[NOISE]", "[SPEECH]"}
PRONUNCIATION_NUMBER = re.compile(r"\(\d+\)$")
# The weight of the recognizer's log probabilities relative to the acoustic model's.
RECOGNIZER_WEIGHT = 25
# Pruning halves the time but can lose every complete path, so the second pass has none.
BEAM_WIDTHS = (1e-100, 0.0)


class Aligner:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._decoder = Decoder(
            lm=None,
            maxhmmpf=-1,
            bestpath=False,
            # Scoring fewer Gaussians and frames shortens the time for which the GIL is held.
            topn=2,
            ds=2,
            # The language weight, which scales the probabilities of a pause and of a noise.
            lw=10.0,
            silprob=0.03,
            fillprob=1e-5,
            loglevel="FATAL",
        )
        self._decoder.add_word(UNKNOWN_WORD, UNKNOWN_PHONES, update=False)

    def align_best_text(self, samples: Samples, text_scores: Mapping[str, float]) -> list[Word]:
        """Return the words of one text, timed relative to `samples`, or none if no text fits."""
        texts = {_get_spoken_text(text): text for text in text_scores}
        transitions = _create_transitions({key: text_scores[text] for key, text in texts.items()})
        audio = (samples * 32767).astype(np.int16).tobytes()
        for beam_width in BEAM_WIDTHS:
            with self._lock:
                spoken_words = self._decode(audio, transitions, beam_width)
            if text := texts.get(tuple(word.text for word in spoken_words)):
                return _restore_written_words(text, spoken_words)
        return []

    def _decode(self, audio: bytes, transitions: list[Transition], beam_width: float) -> list[Word]:
        decoder = self._decoder
        for word in {transition[3] for transition in transitions if len(transition) == 4}:
            if decoder.lookup_word(word) is None:
                decoder.add_word(word, guess_phones(word, decoder.lookup_word), update=False)
        for name in ("beam", "wbeam", "pbeam"):
            decoder.config[name] = beam_width
        final_state = transitions[-1][1]
        decoder.add_fsg("texts", decoder.create_fsg("texts", 0, final_state, transitions))
        decoder.activate_search("texts")
        decoder.start_utt()
        decoder.process_raw(audio, full_utt=True)
        decoder.end_utt()
        return [
            Word(
                PRONUNCIATION_NUMBER.sub("", segment.word),
                segment.start_frame * FRAME_MS,
                (segment.end_frame + 1) * FRAME_MS,
            )
            for segment in decoder.seg() or []
            if segment.word not in NON_WORDS
        ]


def _create_transitions(scores: Mapping[SpokenText, float]) -> list[Transition]:
    """Build a prefix tree of the texts, each with a weighted exit to the final state."""
    states: dict[SpokenText, int] = {(): 0}
    transitions: list[Transition] = []
    for text in scores:
        for index, word in enumerate(text):
            if text[: index + 1] not in states:
                states[text[: index + 1]] = len(states)
                transitions.append((states[text[:index]], len(states) - 1, 1.0, word))
    best_score = max(scores.values())
    return transitions + [
        (states[text], len(states), math.exp(RECOGNIZER_WEIGHT * (score - best_score)))
        for text, score in scores.items()
    ]


def _get_spoken_form(written_word: str) -> list[str]:
    return spell_out(written_word) or [UNKNOWN_WORD]


def _get_spoken_text(text: str) -> SpokenText:
    return tuple(word for written_word in text.split() for word in _get_spoken_form(written_word))


def _restore_written_words(text: str, spoken_words: list[Word]) -> list[Word]:
    written_words = text.split()
    boundaries = [0, *accumulate(len(_get_spoken_form(word)) for word in written_words)]
    return [
        Word(written_word, spoken_words[start].start_ms, spoken_words[end - 1].end_ms)
        for written_word, (start, end) in zip(written_words, pairwise(boundaries), strict=True)
    ]

"""Finds when each word of a known text is spoken, with pocketsphinx's acoustic model."""

from itertools import accumulate, pairwise

import numpy as np
from pocketsphinx import Decoder

from daytake.speech.acoustics import FRAME_MS, Samples
from daytake.speech.pronunciation import guess_phones, spell_out
from daytake.speech.transcript import Range, Word

# Stands for a word without Latin letters or digits: "spoken noise" in the acoustic model.
UNKNOWN_WORD, UNKNOWN_PHONES = "_unknown", "+SPN+"
NON_WORDS = {"<s>", "</s>", "<sil>", "(NULL)", "[NOISE]", "[SPEECH]"}


class Aligner:
    """Holds a decoder, so only one thread may use an instance at a time."""

    def __init__(self) -> None:
        # With pruning, a third of noisy utterances reach no final state.
        self._decoder = Decoder(
            lm=None, beam=0, wbeam=0, pbeam=0, maxhmmpf=-1, bestpath=False, loglevel="FATAL"
        )
        self._decoder.add_word(UNKNOWN_WORD, UNKNOWN_PHONES, update=False)

    def align_words(self, samples: Samples, texts: list[str]) -> list[Word]:
        """Return `texts` with times relative to `samples`, or nothing if they cannot fit in it."""
        spoken_forms = [spell_out(text) or [UNKNOWN_WORD] for text in texts]
        ranges = self._find_ranges(samples, [word for form in spoken_forms for word in form])
        if not ranges:
            return []
        boundaries = pairwise([0, *accumulate(len(form) for form in spoken_forms)])
        return [
            Word(text, ranges[start].start_ms, ranges[end - 1].end_ms)
            for text, (start, end) in zip(texts, boundaries, strict=True)
        ]

    def _find_ranges(self, samples: Samples, spoken_words: list[str]) -> list[Range]:
        decoder = self._decoder
        for word in spoken_words:
            if decoder.lookup_word(word) is None:
                decoder.add_word(word, guess_phones(word, decoder.lookup_word), update=False)
        transitions = [(index, index + 1, 1.0, word) for index, word in enumerate(spoken_words)]
        decoder.add_fsg("text", decoder.create_fsg("text", 0, len(spoken_words), transitions))
        decoder.activate_search("text")
        decoder.start_utt()
        decoder.process_raw((samples * 32767).astype(np.int16).tobytes(), full_utt=True)
        decoder.end_utt()
        ranges = [
            Range(segment.start_frame * FRAME_MS, (segment.end_frame + 1) * FRAME_MS)
            for segment in decoder.seg() or []
            if segment.word not in NON_WORDS
        ]
        return ranges if len(ranges) == len(spoken_words) else []

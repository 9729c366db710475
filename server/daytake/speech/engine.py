"""The pipeline: detect speech, recognize its text, align the words, then find the silences."""

import threading
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from itertools import tee
from pathlib import Path

from django.conf import settings
from moonshine_voice import get_assets_path

from daytake.speech.acoustics import Samples, Signal, normalize_peak
from daytake.speech.alignment import Aligner
from daytake.speech.beam_search import search_beam
from daytake.speech.chunks import Chunk, create_chunks
from daytake.speech.detection import MIN_SPEECH_MS, SpeechDetector
from daytake.speech.fillers import flag_fillers
from daytake.speech.moonshine import MoonshineModel
from daytake.speech.rescoring import LanguageModel, rescore_texts
from daytake.speech.silences import find_silences, trim_words
from daytake.speech.spelling import normalize_spelling
from daytake.speech.transcript import Transcript, Word
from daytake.speech.vocabulary import WordBias, create_term_bias

CHUNK_PEAK = 0.4

# The speech detector's state is process-wide, so a process transcribes one recording at a time.
_transcription_lock = threading.Lock()


class SpeechEngine:
    def __init__(self, model_directory: Path, thread_count: int) -> None:
        self._thread_count = thread_count
        self._detector = SpeechDetector(model_directory)
        self._model = MoonshineModel(model_directory)
        self.language_model = LanguageModel()
        self._aligner = Aligner()

    def transcribe_audio(
        self, samples: Samples, expected_phrases: Iterable[str] = ()
    ) -> Transcript:
        """Transcribe 16 kHz mono `samples`, preferring the spelling of `expected_phrases`."""
        signal = Signal(samples)
        if signal.duration_ms < MIN_SPEECH_MS:
            return Transcript(words=[], silences=[], levels=[])
        term_bias = create_term_bias(expected_phrases, self.language_model.get_log_probability)
        pending_ranges, speech_ranges = tee(self._detector.detect_speech(signal))
        with _transcription_lock, ThreadPoolExecutor(self._thread_count) as executor:
            words_by_chunk = executor.map(
                lambda chunk: self._transcribe_chunk(signal, chunk, term_bias),
                create_chunks(signal, pending_ranges),
            )
            words = [word for chunk_words in words_by_chunk for word in chunk_words]
        words = flag_fillers(signal, trim_words(signal, words))
        words = normalize_spelling(words, term_bias.words)
        silences = find_silences(signal, words, list(speech_ranges))
        return Transcript(words=words, silences=silences, levels=signal.calculate_levels())

    def _transcribe_chunk(self, signal: Signal, chunk: Chunk, term_bias: WordBias) -> list[Word]:
        samples = normalize_peak(chunk.get_samples(signal), CHUNK_PEAK)
        text_scores = search_beam(self._model, samples, term_bias)
        text_scores = rescore_texts(text_scores, self.language_model)
        words = self._aligner.align_best_text(samples, text_scores) if text_scores else []
        return [chunk.map_to_signal(word) for word in words]


@cache
def get_engine() -> SpeechEngine:
    """Load the models once per process."""
    directory = settings.SPEECH_MODEL_DIRECTORY or get_assets_path() / "tiny-en"
    return SpeechEngine(Path(directory), settings.SPEECH_THREAD_COUNT)
